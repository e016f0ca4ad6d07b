import { useTranslation } from 'react-i18next';

import { useTimeWords } from '@/hooks/useTimeWords';
import { lifeWords, type LifeWords } from '@/i18n/lifeWords';

export function useLifeWords(): LifeWords {
  return lifeWords(useTranslation().t, useTimeWords().date);
}
