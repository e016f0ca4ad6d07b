import type { Activity, NewActivity } from '@kapitaso/contract/activity';
import type { Dog } from '@kapitaso/contract/dogs';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { pinOf, type Place } from '@/domain/place';
import type { Entry } from '@/domain/timeline';
import { postWithThanks } from '@/hooks/outbox/posting';
import { newId } from '@/platform/ids';
import { editNote } from '@/services/activity';
import { refreshDog } from '@/services/cache/dogs';
import { rememberEdit } from '@/services/cache/entries';
import { retractEntry } from '@/services/outbox/takeBack';

export type NewEntry = Pick<NewActivity, 'type' | 'note' | 'photoKeys' | 'conditions'> & {
  place?: Place;
};

interface EntryActions {
  log: (entry: NewEntry) => void;
  retract: (activityId: string) => void;
}

export function useEntryActions(dog: Pick<Dog, 'id' | 'name'>): EntryActions {
  const { t } = useTranslation();
  const about = { dogId: dog.id, dogName: dog.name };

  const retract = (activityId: string): void => retractEntry(activityId, about);

  function log({ place, ...entry }: NewEntry): void {
    const body = {
      ...entry,
      ...(place && pinOf(place)),
      clientId: newId(),
      at: new Date().toISOString(),
    };
    postWithThanks(
      { ...about, kind: 'activity', body, barangay: place?.barangay },
      {
        message: t(`activity.logged.${entry.type}`),
        action: { label: t('common.undo'), onPress: () => retract(body.clientId) },
      },
    );
  }

  return { log, retract };
}

export function useNoteEdit({
  id,
  dogId,
}: Entry): UseMutationResult<Activity, Error, string | null> {
  return useMutation({
    mutationFn: (note) => editNote(id, note),
    onSuccess: (edited) => {
      rememberEdit(edited);
      void refreshDog(dogId);
    },
  });
}
