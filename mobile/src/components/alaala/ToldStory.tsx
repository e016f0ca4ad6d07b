import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/design/tokens';

import { Passage } from './Passage';

type ToldStoryProps = { story: string } & (
  { onEdit: () => void } | { by: string | null; onOptions: () => void }
);

export function ToldStory({ story, ...teller }: ToldStoryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Passage title={t('alaala.story.title')}>
      <Column gap="xs" style={{ paddingHorizontal: space.xl }}>
        <Text variant="prose" selectable style={{ lineHeight: 27 }}>
          {story}
        </Text>
        {'onEdit' in teller ? (
          <Button
            small
            look="quiet"
            icon="create-outline"
            label={t('alaala.story.edit')}
            onPress={teller.onEdit}
          />
        ) : (
          <Row>
            <Text colour="muted" fill>
              {t('alaala.story.by', { author: teller.by ?? t('common.communityMember') })}
            </Text>
            <IconButton
              icon="ellipsis-horizontal"
              label={t('alaala.story.options')}
              onPress={teller.onOptions}
            />
          </Row>
        )}
      </Column>
    </Passage>
  );
}
