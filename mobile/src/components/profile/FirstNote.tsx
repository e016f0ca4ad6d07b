import type { Profile } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/design/theme';
import { corner } from '@/design/tokens';
import { useTimeWords } from '@/hooks/useTimeWords';

export function FirstNote({ note }: { note: NonNullable<Profile['firstNote']> }): ReactElement {
  const { t } = useTranslation();
  const { date } = useTimeWords();
  return (
    <Column
      gap="xs"
      pad="lg"
      style={{ borderRadius: corner.card, backgroundColor: usePalette().primarySoft }}
    >
      <Text variant="overline" colour="primary">
        {t('profile.firstNote')}
      </Text>
      <Text variant="prose" selectable>{`“${note.text}”`}</Text>
      <Text
        variant="caption"
        colour="muted"
      >{`${note.by ?? t('common.communityMember')} · ${date(note.at)}`}</Text>
    </Column>
  );
}
