import type { Profile } from '@kapitaso/contract/dogs';
import type { Memorial, Remembrance } from '@kapitaso/contract/memorials';
import { foldText } from '@kapitaso/contract/text';

import type { OutboxItem } from './outbox/items';
import type { MaybePending } from './outbox/pending';

export interface MemorialScope {
  barangay?: string;
  q?: string;
  today?: boolean;
}

/** For a dog or for one's own pet. */
export const farewellDraftKey = (id: string): string => `farewell:${id}`;

export function nameMatches(name: string | null, typed: string): boolean {
  return foldText(name ?? '').includes(foldText(typed));
}

export const memorialId = ({ dog }: Memorial): string => dog.id;

/** Starts a new paragraph with a prompt, for the writer to finish. */
export function withOpening(story: string, opening: string): string {
  return `${story.trimEnd()}\n\n${opening} `.trimStart();
}

/** What the memorial form has to offer this person. */
export function farewellStep(
  { kind, status, mine, deathReports }: Pick<Profile, 'kind' | 'status' | 'mine' | 'deathReports'>,
  hasDraft: boolean,
): 'write' | 'wait' | 'ownerOnly' | 'memorial' {
  const mayTell = mine || kind === 'stray';
  // A story begun before the memorial opened can still be sent, and joins it.
  if (status === 'deceased')
    return mayTell && hasDraft && !deathReports.mine ? 'write' : 'memorial';
  if (!mayTell) return 'ownerOnly';
  return deathReports.mine && !mine ? 'wait' : 'write';
}

/** Newest first, led by those that are waiting to be sent. */
export function remembrancesWithPending(
  dogId: string,
  sent: Remembrance[],
  outbox: OutboxItem[],
): MaybePending<Remembrance>[] {
  const pending = outbox
    .filter((item) => item.kind === 'remembrance')
    .filter((item) => item.dogId === dogId && !sent.some(({ id }) => id === item.id))
    .map(({ id, body, queuedAt }) => ({
      id,
      text: body.text,
      at: queuedAt,
      by: null,
      mine: true,
      pending: true,
    }));
  return [...pending.reverse(), ...sent];
}
