import { MINUTE_MS, SECOND_MS } from '@kapitaso/contract/limits';

import { shift } from '../clock';
import type { Context } from '../context';

/** How long a process has to send what it claimed, before it is taken for dead. */
export const LEASE_MS = MINUTE_MS;

const LONGEST_WAIT_MS = 5 * MINUTE_MS;

/** Tries to send something out. Resolves to null if it went, else to when to try again. */
export async function attempt(
  ctx: Context,
  attempts: number,
  send: () => Promise<void>,
): Promise<Date | null> {
  try {
    await send();
    return null;
  } catch (error) {
    ctx.log.warn({ err: error, attempts }, 'Sending failed, and will be tried again');
    return shift(ctx.clock.now(), Math.min(2 ** attempts * SECOND_MS, LONGEST_WAIT_MS));
  }
}
