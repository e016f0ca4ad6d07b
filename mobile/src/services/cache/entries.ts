import type { Activity } from '@kapitaso/contract/activity';
import type { Profile } from '@kapitaso/contract/dogs';

import { dogWithEntry } from '@/domain/outbox/pending';
import { itemsOf, leadWith, type Pages } from '@/domain/pages';
import { passesFilter, TIMELINE_FILTERS } from '@/domain/timeline';

import { amendLists, amendReplies } from './amend';
import { replies } from './client';
import { amendDog } from './dogs';
import { keys } from './keys';

// A write's own reply is shown at once, since on patchy data the refetch after it may fail.

export function rememberNewEntry(entry: Activity): void {
  const { dogId } = entry;
  for (const filter of TIMELINE_FILTERS.filter((one) => passesFilter(entry, one))) {
    const queryKey = keys.activity(dogId, filter);
    if (entry.first && !replies.getQueryData(queryKey))
      replies.setQueryData(queryKey, {
        pages: [{ items: [], next: null }],
        pageParams: [undefined],
      });
    amendLists(queryKey, leadWith(entry));
  }
  amendDog(dogId, (dog) => dogWithEntry(dog, entry));
}

function amendEntry(
  dogId: string,
  entryId: string,
  change: (entry: Activity) => Activity | null,
): void {
  const before = replies
    .getQueriesData<Pages<Activity>>({ queryKey: keys.activities(dogId) })
    .flatMap(([, list]) => itemsOf(list, ({ id }) => id))
    .find(({ id }) => id === entryId);
  if (!before) return;
  const after = change(before);
  const text = after?.note ?? null;

  amendLists<Activity>(keys.activities(dogId), (entries) =>
    entries.flatMap((entry) => (entry.id === entryId ? (after ?? []) : entry)),
  );
  if (before.note)
    amendDog(dogId, (dog) => (dog.latestNote === before.note ? { ...dog, latestNote: text } : dog));
  amendReplies<Profile>(keys.profile(dogId), (dog) =>
    dog.firstNote?.text === before.note
      ? { ...dog, firstNote: text ? { ...dog.firstNote, text } : null }
      : dog,
  );
}

export function rememberEdit(edited: Activity): void {
  amendEntry(edited.dogId, edited.id, () => edited);
}

/** The entry made by tagging loses only its note. */
export function rememberDeletion(dogId: string, entryId: string): void {
  amendEntry(dogId, entryId, (entry) => (entry.first ? { ...entry, note: null } : null));
}
