import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithPet } from '@/components/pets/WithPet';
import { findReminder } from '@/stores/private/reminders';

const ReminderEditor = deferred('ReminderEditor');

export default function ReminderRoute(): ReactElement {
  const { t } = useTranslation();
  const { reminderId } = useLocalSearchParams<{ reminderId?: string }>();
  // Read once, so that deleting it does not change the screen while it closes.
  const [saved] = useState(() => findReminder(reminderId));
  return (
    <WithPet title={t('reminders.title')}>
      {(pet) =>
        pet.farewell || (reminderId && saved?.petId !== pet.id) ? (
          <Redirect href={`/pets/${pet.id}`} />
        ) : (
          <ReminderEditor pet={pet} saved={saved} />
        )
      }
    </WithPet>
  );
}
