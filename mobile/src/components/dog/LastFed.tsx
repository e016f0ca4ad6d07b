import { DAY_MS } from '@kapitaso/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '@/components/ui/Fact';
import { useServerNow, useTimeWords } from '@/hooks/useTimeWords';

/** "Fed 2 h ago", and whether that is still good news. */
export function useLastFed(at: string | null): { text: string; recent: boolean } {
  const { t } = useTranslation();
  const { ago } = useTimeWords();
  const now = useServerNow();
  return {
    text: at ? t('dog.fed', { ago: ago(at) }) : t('dog.notFed'),
    recent: at !== null && now.getTime() - Date.parse(at) < DAY_MS,
  };
}

export function LastFed({ at }: { at: string | null }): ReactElement {
  const { text, recent } = useLastFed(at);
  return recent ? (
    <Fact icon="checkmark-circle" colour="good" text={text} />
  ) : (
    <Fact icon="time-outline" text={text} />
  );
}
