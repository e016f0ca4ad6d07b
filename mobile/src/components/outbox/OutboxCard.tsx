import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { corner, size } from '@/design/tokens';
import { photosOf, typedTextOf, type OutboxItem } from '@/domain/outbox/items';
import { useMendingRoute } from '@/hooks/outbox/useMendingRoute';
import { useOutboxActions } from '@/hooks/outbox/useOutboxActions';
import { usePhotoIntake } from '@/hooks/photos/usePhotoIntake';
import { useTimeWords } from '@/hooks/useTimeWords';
import { refusalText } from '@/i18n/errorText';
import { copyText } from '@/platform/sharing';
import { showToast } from '@/platform/toast';

function kindOf(item: OutboxItem, t: TFunction): string {
  if (item.kind === 'activity') return t(`activity.types.${item.body.type}`);
  return t(`outbox.kinds.${item.kind === 'dog' ? (item.body.kind ?? 'stray') : item.kind}`);
}

export function OutboxCard({
  item,
  refused,
}: {
  item: OutboxItem;
  refused?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { dayAndClock } = useTimeWords();
  const { discard, replacePhoto } = useOutboxActions();
  const intake = usePhotoIntake(null);
  const [discarding, setDiscarding] = useState(false);
  const { objection } = item;
  const text = typedTextOf(item);
  const refusedPhoto = objection?.photo;
  const signInHelps = objection?.code === 'signInRequired' || objection?.code === 'dailyTagLimit';
  const mendAt = useMendingRoute(item.id);

  async function replace(old: string): Promise<void> {
    const [photo] = await intake.take('gallery', 1);
    if (photo) replacePhoto(item.id, old, photo);
  }

  return (
    <Card role="article" gap="md" pad="md">
      <Row gap="md">
        <Photo
          photo={refusedPhoto ?? photosOf(item)[0]}
          size="thumb"
          style={{ width: size.button, height: size.button, borderRadius: corner.tile }}
        />
        <Column fill>
          <Text variant="strong">{`${kindOf(item, t)} · ${item.dogName ?? t('dog.unnamed')}`}</Text>
          <Text variant="caption" colour="muted">
            {dayAndClock(item.queuedAt)}
          </Text>
        </Column>
        <IconButton
          icon="trash-outline"
          label={t('outbox.discard')}
          onPress={() => setDiscarding(true)}
        />
      </Row>
      {text ? <Text selectable>{text}</Text> : null}
      {objection && (
        <Notice
          tone={signInHelps ? 'accent' : 'missing'}
          icon="alert-circle"
          text={
            intake.problem
              ? t(`photos.problems.${intake.problem}`, { most: 1 })
              : refusalText(objection)
          }
        />
      )}
      {signInHelps && (
        <Button small label={t('outbox.signIn')} onPress={() => router.push('/sign-in')} />
      )}
      {refusedPhoto ? (
        <Button
          small
          icon="images"
          label={t('outbox.replacePhoto')}
          busy={intake.busy}
          onPress={() => replace(refusedPhoto)}
        />
      ) : null}
      {mendAt !== null && (
        <Button
          small
          icon="create-outline"
          label={t('outbox.editAgain')}
          onPress={() => router.replace(mendAt)}
        />
      )}
      {refused && text ? (
        <Button
          small
          look="secondary"
          icon="copy-outline"
          label={t('outbox.copy')}
          onPress={() => copyText(text).then(() => showToast({ message: t('outbox.copied') }))}
        />
      ) : null}
      {discarding && (
        <Dialog
          title={t('outbox.discardTitle')}
          body={t('outbox.discardBody')}
          actions={[{ look: 'missing', label: t('outbox.discard'), onPress: () => discard(item) }]}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}
