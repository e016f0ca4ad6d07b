import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/design/tokens';

import { Passage } from './Passage';

/** A story of a line or two is centred, like words on a stone. */
const EPITAPH_LENGTH = 120;

type ToldStoryProps = { story: string } & (
  { onEdit: () => void } | { by: string | null; onOptions: () => void }
);

export function ToldStory({ story, ...teller }: ToldStoryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Passage title={t('alaala.story.title')}>
      <Column gap="xs" style={{ paddingHorizontal: space.xl }}>
        <Text
          variant="prose"
          selectable
          centred={story.length < EPITAPH_LENGTH}
          style={{ lineHeight: 27 }}
        >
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
          <Row style={{ gap: 0 }}>
            <Text colour="muted" centred fill style={{ paddingLeft: size.touch }}>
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
