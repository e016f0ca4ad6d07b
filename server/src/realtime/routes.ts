import { z } from 'zod';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { Refusal } from '../refusal';
import { Audience } from './audience';
import { unpack } from './broadcasts';
import { attend, CLOSE } from './connection';

export function realtimeRoutes(app: Api, ctx: Context): void {
  const audience = new Audience(ctx);
  const socketsByIp = new Map<string, number>();

  function countSocket(ip: string, step: 1 | -1): number {
    const count = (socketsByIp.get(ip) ?? 0) + step;
    if (count > 0) socketsByIp.set(ip, count);
    else socketsByIp.delete(ip);
    return count;
  }

  const logFailure = (err: unknown): void =>
    ctx.log.warn({ err }, 'A live event was not delivered');
  ctx.listener.on('live_events', (payload) => {
    for (const broadcast of unpack(payload)) audience.deliver(broadcast).catch(logFailure);
  });
  // Events were missed meanwhile. A client refetches when it reconnects, which makes up for them.
  ctx.listener.on('restored', () => {
    for (const socket of app.websocketServer.clients) socket.close(CLOSE.serviceRestart);
  });

  app.route({
    method: 'GET',
    url: '/ws',
    config: { access: 'public' },
    schema: { summary: 'The WebSocket of live events', response: { 101: z.void() } },
    handler() {
      throw new Refusal('invalid', 'Open this address as a WebSocket.');
    },
    wsHandler(socket, { ip, socket: connection }) {
      audience.admit(socket, connection);
      socket.on('close', () => countSocket(ip, -1));
      if (countSocket(ip, 1) <= ctx.limits.ipSockets) attend(socket, audience, ctx);
      else socket.close(CLOSE.tryAgainLater, 'Too many sockets from this address');
    },
  });
}
