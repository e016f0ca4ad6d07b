import { takeTurnsOn, type Db } from '../db/database';
import { SetupError } from '../settings';
import {
  parseBoundary,
  readLines,
  SKIP_REASONS,
  type Boundary,
  type SkipReason,
} from './boundaryFile';
import {
  deleteReplacedBoundaries,
  deleteShrunkenBoundaries,
  insertBoundaries,
  replanBoundaryQueries,
  selectLastBoundaryId,
} from './boundaryQueries';

type Say = (line: string) => void;

interface Tally {
  codes: Set<string>;
  skipped: Map<SkipReason, { count: number; firstLines: number[] }>;
}

const BATCH_SIZE = 500;
const LINES_NAMED = 5;

const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

async function insertFile(tx: Db, path: string, say: Say): Promise<Tally> {
  const { codes, skipped }: Tally = { codes: new Set(), skipped: new Map() };
  const batch: Boundary[] = [];
  let lineNumber = 0;
  let tenthsSaid = 0;

  for await (const { line, share } of readLines(path)) {
    lineNumber++;
    if (line.trim() === '') continue;
    const parsed = parseBoundary(line);
    if (typeof parsed === 'string') {
      const skips = skipped.get(parsed) ?? { count: 0, firstLines: [] };
      if (skips.count++ < LINES_NAMED) skips.firstLines.push(lineNumber);
      skipped.set(parsed, skips);
      continue;
    }
    codes.add(parsed.code);
    if (batch.push(parsed) < BATCH_SIZE) continue;
    await insertBoundaries(tx, batch.splice(0));
    const tenths = Math.floor(share * 10);
    if (tenths > tenthsSaid) say(`${tenths * 10}%: ${counted(codes.size, 'barangay')}`);
    tenthsSaid = tenths;
  }
  await insertBoundaries(tx, batch);
  return { codes, skipped };
}

/**
 * Replaces the boundaries of the barangays in a file and leaves the others alone. It is one
 * transaction, so a running server sees the old boundaries until all the new ones are in.
 */
export async function importBoundaries(db: Db, path: string, say: Say): Promise<void> {
  const imported = await db.transaction(async (tx) => {
    await takeTurnsOn(tx, 'import-boundaries');
    const lastOldId = await selectLastBoundaryId(tx);
    const { codes, skipped } = await insertFile(tx, path, say);

    for (const [reason, { count, firstLines }] of skipped) {
      const lines = firstLines.join(', ') + (count > LINES_NAMED ? ', …' : '');
      say(`Skipped ${counted(count, 'line')} (${lines}): ${SKIP_REASONS[reason]}.`);
    }
    if (codes.size === 0) {
      throw new SetupError(
        `${path} holds no usable boundary, so nothing was changed. It must be UTF-8 text with one GeoJSON feature a line: see docs/places.md.`,
      );
    }

    await replanBoundaryQueries(tx);
    // A skipped line may have been one island of a barangay whose others were read.
    const kept = skipped.size > 0 ? await deleteShrunkenBoundaries(tx, lastOldId) : [];
    for (const code of kept) codes.delete(code);
    if (kept.length > 0) {
      say(
        `Kept the earlier boundary of ${counted(kept.length, 'barangay')} with fewer parts here: the rest may be on skipped lines.`,
      );
    }
    await deleteReplacedBoundaries(tx, lastOldId, [...codes]);
    return codes.size;
  });
  say(`Imported ${counted(imported, 'barangay')}.`);
}
