import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useTimeWords } from '@/hooks/useTimeWords';

export function LastSeen({ at, place }: { at: string; place: string }): ReactElement {
  const { t } = useTranslation();
  const { ago, dayAndClock } = useTimeWords();
  return (
    <Notice tone="missing" icon="eye" title={t('dog.lastSeen', { ago: ago(at) })} text={place}>
      <Text variant="caption" colour="muted">
        {dayAndClock(at)}
      </Text>
    </Notice>
  );
}
