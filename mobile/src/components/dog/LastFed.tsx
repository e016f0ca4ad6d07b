import { DAY_MS } from '@kapitaso/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '@/components/ui/Fact';
import { useNow, useTimeWords } from '@/hooks/useTimeWords';

/** "Fed 2 h ago", as good news only while it is. */
export function LastFed({ at }: { at: string | null }): ReactElement {
  const { t } = useTranslation();
  const { ago } = useTimeWords();
  const now = useNow();
  const text = at ? t('dog.fed', { ago: ago(at) }) : t('dog.notFed');
  const recent = at !== null && now.getTime() - Date.parse(at) < DAY_MS;
  return recent ? (
    <Fact icon="checkmark-circle" colour="good" text={text} />
  ) : (
    <Fact icon="time-outline" text={text} />
  );
}
