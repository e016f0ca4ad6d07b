import type { QueueItem } from '@kapitaso/contract/moderation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/dog/StatusPill';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { IconButton } from '@/components/ui/IconButton';
import { PhotoTiles } from '@/components/ui/PhotoTiles';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/design/theme';
import type { Ruling } from '@/hooks/moderation/useModeration';
import { placeName } from '@/i18n/placeWords';

import { ReportDetails } from './ReportDetails';

const BUTTONS = {
  dismiss: { look: 'secondary', icon: 'checkmark' },
  restore: { look: 'good', icon: 'arrow-undo' },
  hide: { look: 'missing', icon: 'eye-off' },
} as const;

interface QueueCardProps {
  item: QueueItem;
  /** The ruling that is on its way to the server, if any. */
  underWay: Ruling | undefined;
  onRule: (ruling: Ruling) => void;
  onPhotos: (photos: string[], startAt: number) => void;
}

export function QueueCard({
  item: { dog, reports },
  underWay,
  onRule,
  onPhotos,
}: QueueCardProps): ReactElement {
  const { t } = useTranslation();
  const { id: dogId, status } = dog;
  const words = [dog.description, dog.marks, dog.latestNote].filter(Boolean).join('\n');
  const actions = [
    reports.length > 0 && 'dismiss',
    (status === 'hidden' || status === 'deceased') && 'restore',
    status !== 'hidden' && 'hide',
  ] as const;

  return (
    <Card role="article">
      <Column
        gap="sm"
        pad="md"
        style={{ borderBottomWidth: 1, borderBottomColor: usePalette().border }}
      >
        <Row gap="md">
          <PhotoTiles
            photos={dog.photoKeys.slice(0, 1)}
            guarded
            onOpen={() => onPhotos(dog.photoKeys, 0)}
          />
          <Column fill gap="xs" align="flex-start">
            <StatusPill status={status} />
            <Text variant="subheading">{dog.name ?? t('dog.unnamed')}</Text>
            <Text variant="caption" colour="muted">
              {placeName(dog)}
            </Text>
          </Column>
          {status !== 'hidden' && (
            <IconButton
              look="tinted"
              icon="chevron-forward"
              label={t('profile.title')}
              onPress={() => router.push(`/dogs/${dogId}`)}
            />
          )}
        </Row>
        {words ? <Text colour="muted">{words}</Text> : null}
        {reports.length > 0 && (
          <Fact
            icon="flag"
            colour="text"
            text={t('moderation.reports', { count: reports.length })}
          />
        )}
      </Column>
      {reports.map((report) => (
        <ReportDetails
          key={report.id}
          report={report}
          onPhotos={onPhotos}
          onRule={(action) => onRule({ dogId, reportId: report.id, action })}
        />
      ))}
      <Row wrap pad="md">
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <Button
              key={action}
              small
              fill
              {...BUTTONS[action]}
              label={t(`moderation.actions.${action}`)}
              busy={underWay?.dogId === dogId && underWay.action === action}
              onPress={() => onRule({ dogId, action })}
            />
          ))}
      </Row>
    </Card>
  );
}
