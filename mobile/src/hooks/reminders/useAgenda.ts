import { useMemo } from 'react';

import { agendaOf, type AgendaItem } from '@/domain/reminders/reminder';
import { useNow } from '@/hooks/useTimeWords';
import { useRemindersStore } from '@/stores/private/reminders';

/** A pet's reminders as they stand, kept current as time passes. */
export function useAgenda(petId: string): AgendaItem[] {
  const all = useRemindersStore(({ reminders }) => reminders);
  const now = useNow();
  return useMemo(() => {
    const own = all.filter((reminder) => reminder.petId === petId);
    return agendaOf(own, now);
  }, [all, petId, now]);
}
