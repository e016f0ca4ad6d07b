import { useTranslation } from 'react-i18next';

import { lifeWords, type LifeWords } from '@/i18n/lifeWords';

import { useTimeWords } from './useTimeWords';

export function useLifeWords(): LifeWords {
  return lifeWords(useTranslation().t, useTimeWords().date);
}
