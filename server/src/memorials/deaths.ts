import { DEATH_CONFIRMATIONS } from '@kapitaso/contract/limits';
import { manilaDate } from '@kapitaso/contract/manila';
import type { DeathReport, DeathStanding } from '@kapitaso/contract/memorials';

import type { Caller } from '../accounts/callers';
import { logLifeEvent } from '../activity/logging';
import { emptyEntriesOfType } from '../activity/queries';
import type { Context } from '../context';
import { isResend, requireCreator, requireVisible, withLockedDog } from '../dogs/guards';
import { publicText } from '../dogs/privacy';
import { setMilestone, type DogState } from '../dogs/queries';
import { selectFollowerIds } from '../follows/queries';
import { raiseAlert } from '../notifications/alerts';
import { announceDog } from '../realtime/announce';
import { Refusal } from '../refusal';
import {
  clearToldStories,
  insertDeathReport,
  selectCountedReports,
  selectDeathReport,
  setDeathReportsAside,
  type DeathReportRow,
} from './deathQueries';
import { requirePastDate } from './memorials';
import { upsertMemorial } from './queries';
import { insertRemembrance } from './remembranceQueries';

async function keepAsRemembrances(
  tx: Context,
  dogId: string,
  reports: DeathReportRow[],
): Promise<void> {
  for (const report of reports) await insertRemembrance(tx.db, { ...report, text: report.story });
  await clearToldStories(tx.db, dogId);
}

/** The first story becomes the memorial's, with the first date that anybody gave. */
async function openMemorial(
  tx: Context,
  caller: Caller,
  dog: DogState,
  reports: DeathReportRow[],
): Promise<void> {
  const [first, ...others] = reports;
  // Only a ban that came during this very request leaves the caller's own report uncounted.
  if (!first) throw new Refusal('banned');
  const at = tx.clock.now();
  const passedOn = reports.find((report) => report.passedOn)?.passedOn ?? null;

  await upsertMemorial(tx.db, { ...first, passedOn }, manilaDate(at));
  await keepAsRemembrances(tx, dog.id, others);
  await logLifeEvent(tx, dog, 'deceased', { at });
  await setMilestone(tx.db, dog.id, 'died', at);

  const followers = (await selectFollowerIds(tx.db, dog.id)).filter((id) => id !== caller.id);
  await raiseAlert(tx, followers, dog.id, { kind: 'deceased', name: dog.name });
}

async function fileDeathReport(
  tx: Context,
  caller: Caller,
  dog: DogState,
  input: DeathReport,
): Promise<DeathReportRow> {
  requireVisible(dog);
  if (dog.kind === 'missingPet') requireCreator(dog, caller);
  requirePastDate(tx, input.passedOn);

  const report = {
    id: input.clientId,
    dogId: dog.id,
    createdBy: caller.id,
    story: publicText(dog, input.story),
    passedOn: input.passedOn ?? null,
    at: tx.clock.now().toISOString(),
  };
  if (!(await insertDeathReport(tx.db, report))) throw new Refusal('idTaken');
  return report;
}

export function reportDeath(
  ctx: Context,
  caller: Caller,
  dogId: string,
  input: DeathReport,
): Promise<DeathStanding> {
  return withLockedDog(ctx, dogId, async (tx, dog) => {
    if (isResend(await selectDeathReport(tx.db, input.clientId), dogId, caller)) {
      return {
        status: dog.status,
        confirmations: (await selectCountedReports(tx.db, dogId)).length,
      };
    }

    const report = await fileDeathReport(tx, caller, dog, input);
    const counted = await selectCountedReports(tx.db, dogId);
    const isConfirmed = dog.createdBy === caller.id || counted.length >= DEATH_CONFIRMATIONS;

    if (dog.status === 'deceased') {
      // A story that was on its way while others confirmed the death is still told, once a person.
      if (!counted.some(({ id }) => id === report.id)) throw new Refusal('dogDeceased');
      await keepAsRemembrances(tx, dogId, [report]);
    } else if (isConfirmed) {
      await openMemorial(tx, caller, dog, counted);
    }
    await announceDog(tx, dog);
    return { status: isConfirmed ? 'deceased' : dog.status, confirmations: counted.length };
  });
}

/** Brings a dog back with all that it had. The count of people who reported its death starts again. */
export async function revive(
  tx: Context,
  dogId: string,
  reports: 'undone' | 'overruled',
): Promise<void> {
  await setMilestone(tx.db, dogId, 'died', null);
  await emptyEntriesOfType(tx.db, dogId, 'deceased', tx.clock.now());
  await setDeathReportsAside(tx.db, dogId, reports);
}

export function undoDeath(ctx: Context, caller: Caller, dogId: string): Promise<void> {
  return withLockedDog(ctx, dogId, async (tx, dog) => {
    requireCreator(requireVisible(dog), caller);
    if (dog.status !== 'deceased') return;
    await revive(tx, dogId, 'undone');
    await announceDog(tx, dog);
  });
}
