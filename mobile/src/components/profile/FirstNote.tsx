import type { Profile } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTimeWords } from '@/hooks/useTimeWords';

export function FirstNote({ note }: { note: NonNullable<Profile['firstNote']> }): ReactElement {
  const { t } = useTranslation();
  const { date } = useTimeWords();
  return (
    <Card gap="xs" pad="lg">
      <Text variant="overline" colour="primary">
        {t('profile.firstNote')}
      </Text>
      <Text variant="prose" selectable>{`“${note.text}”`}</Text>
      <Text
        variant="caption"
        colour="muted"
      >{`${note.by ?? t('common.communityMember')} · ${date(note.at)}`}</Text>
    </Card>
  );
}
