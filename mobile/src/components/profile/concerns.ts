import { router } from 'expo-router';
import type { TFunction } from 'i18next';

import type { Choice } from '@/components/ui/MenuSheet';

export const reportChoice = (t: TFunction, dogId: string): Choice => ({
  icon: 'flag',
  tone: 'missing',
  title: t('profile.report'),
  onPress: () => router.push(`/dogs/${dogId}/report`),
});

export const deathChoice = (t: TFunction, dogId: string): Choice => ({
  icon: 'flame',
  tone: 'neutral',
  title: t('profile.markDeceased'),
  onPress: () => router.push(`/dogs/${dogId}/farewell`),
});
