import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

import { blame } from '@kapitaso/server/settings';

interface ReservedPort {
  port: number;
  release(): Promise<void>;
}

/** Holds a port, so that its number is known, and a clash is found, before anything slow starts. */
export async function reservePort(
  port: number,
  host: string,
  setting: string,
): Promise<ReservedPort> {
  const holder = createServer((socket) => socket.destroy())
    .listen(port, host)
    .unref();
  await once(holder, 'listening').catch(blame(setting));
  return {
    port: (holder.address() as AddressInfo).port,
    async release() {
      await once(holder.close(), 'close');
    },
  };
}

/** The address at which a phone on the same network reaches this computer. */
export function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}
