import type { PostRuling, Report } from '@kapitaso/contract/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REASON_ICONS } from '@/components/reports/ReasonChoices';
import { Button } from '@/components/ui/Button';
import { PhotoTiles } from '@/components/ui/PhotoTiles';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { corner } from '@/design/tokens';
import { useTimeWords } from '@/hooks/useTimeWords';

interface ReportDetailsProps {
  report: Report;
  onRule: (action: PostRuling['action']) => void;
  onPhotos: (photos: string[], startAt: number) => void;
}

export function ReportDetails({
  report: { reason, note, at, post },
  onRule,
  onPhotos,
}: ReportDetailsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ago } = useTimeWords();
  return (
    <Column gap="sm" pad="md" style={styles.report}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Pill
          tone={reason === 'abuse' || reason === 'fraud' ? 'missing' : 'accent'}
          icon={REASON_ICONS[reason]}
          label={t(`reports.reasons.${reason}`)}
        />
        <Text variant="caption" colour="muted">
          {ago(at)}
        </Text>
      </Row>
      {note ? <Text selectable>{note}</Text> : null}
      {post && (
        <Column gap="sm" pad="md" style={styles.post}>
          <Text variant="overline" colour="muted">
            {t(`moderation.posts.${post.kind}`)}
          </Text>
          {post.text ? <Text selectable>{post.text}</Text> : null}
          <PhotoTiles
            photos={post.photoKeys}
            guarded
            onOpen={(index) => onPhotos(post.photoKeys, index)}
          />
          <Row wrap>
            <Button
              small
              fill
              look="destructive"
              label={t('moderation.actions.remove')}
              onPress={() => onRule('remove')}
            />
            <Button
              small
              fill
              look="destructive"
              label={t('moderation.actions.ban')}
              onPress={() => onRule('ban')}
            />
          </Row>
        </Column>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  report: { borderBottomWidth: 1, borderBottomColor: colours.border },
  post: {
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.page,
  },
}));
