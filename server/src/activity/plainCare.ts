import type { Context } from '../context';
import { DatabaseUnavailable } from '../db/pool';
import { shareWrites } from '../db/sharedWrites';
import { insertEntries, type EntryWrite, type InsertedEntry } from './queries';

/** Undefined, with nothing written, where the entry needs the full checks. */
export type CareWriter = (write: EntryWrite) => Promise<InsertedEntry | undefined>;

/** Statements under way at once. A dog keeps to one lane, so they never meet at its lock. */
const LANES = 2;

export function createCareWriter(ctx: Context): CareWriter {
  async function writeAll(writes: EntryWrite[]): Promise<(InsertedEntry | undefined)[]> {
    try {
      return await insertEntries(ctx.db, writes, ctx.clock.now());
    } catch (error) {
      if (error instanceof DatabaseUnavailable) throw error;
      // One entry, such as that of an account deleted just now, must not fail the others.
      ctx.log.warn({ err: error }, 'Care logs could not be written together, and go one by one');
      return [];
    }
  }
  const lanes = Array.from({ length: LANES }, () => shareWrites(writeAll));
  return async (write) => lanes[parseInt(write.dog.id.slice(-2), 16) % LANES]?.(write);
}
