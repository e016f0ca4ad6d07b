import type { Profile } from '@kapitaso/contract/dogs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { deathChoice, reportChoice } from '@/components/profile/concerns';
import type { MenuChoice } from '@/components/ui/MenuSheet';
import { useOwnPet } from '@/stores/private/pets';

export function useMissingMenu(
  { id, mine, status, ownerPetId }: Profile,
  open: (overlay: 'care' | 'update' | 'withdraw') => void,
): MenuChoice[] {
  const { t } = useTranslation();
  const pet = useOwnPet(ownerPetId);
  const isHome = status === 'found';
  const ownerChoices: MenuChoice[] = [
    isHome && {
      icon: 'megaphone',
      title: t('missing.update.post'),
      onPress: () => open('update'),
    },
    isHome &&
      pet?.farewell === null && {
        icon: 'search',
        title: t('missing.reportAgain'),
        onPress: () => router.push(`/pets/${pet.id}/missing`),
      },
    {
      icon: 'create',
      title: t('missing.correct.title'),
      onPress: () => router.push(`/dogs/${id}/correct`),
    },
    deathChoice(t, id),
    {
      icon: 'trash',
      tone: 'missing',
      title: t('missing.withdraw.action'),
      onPress: () => open('withdraw'),
    },
  ];
  return [
    ...(mine ? ownerChoices : []),
    !mine &&
      status === 'missing' && {
        icon: 'bowl',
        title: t('activity.logCare'),
        onPress: () => open('care'),
      },
    reportChoice(t, id),
  ];
}
