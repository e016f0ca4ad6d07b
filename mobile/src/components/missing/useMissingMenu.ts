import type { Profile } from '@kapitaso/contract/dogs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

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
      icon: 'megaphone-outline',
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
      icon: 'create-outline',
      title: t('missing.correct.title'),
      onPress: () => router.push(`/dogs/${id}/correct`),
    },
    {
      icon: 'flame-outline',
      title: t('profile.markDeceased'),
      onPress: () => router.push(`/dogs/${id}/farewell`),
    },
    {
      icon: 'trash-outline',
      tone: 'missing',
      title: t('missing.withdraw.action'),
      onPress: () => open('withdraw'),
    },
  ];
  return [
    ...(mine ? ownerChoices : []),
    !mine &&
      status === 'missing' && {
        icon: 'restaurant',
        title: t('activity.logCare'),
        onPress: () => open('care'),
      },
    {
      icon: 'flag-outline',
      tone: 'missing',
      title: t('profile.report'),
      onPress: () => router.push(`/dogs/${id}/report`),
    },
  ];
}
