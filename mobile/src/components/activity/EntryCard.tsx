import {
  LOGGED_ACTIVITY_TYPES,
  type ActivityType,
  type DogKind,
} from '@kapitaso/contract/vocabulary';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionBadges } from '@/components/dog/ConditionBadges';
import { PendingPill } from '@/components/dog/StatusPill';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { PhotoTiles } from '@/components/ui/PhotoTiles';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size, type Tone } from '@/design/tokens';
import type { Entry } from '@/domain/timeline';
import { useTimeWords } from '@/hooks/useTimeWords';

const LOOKS: Record<ActivityType, { icon: IconName; tone: Tone }> = {
  tagNote: { icon: 'chatbubble-ellipses', tone: 'primary' },
  feeding: { icon: 'bowl', tone: 'good' },
  vetVisit: { icon: 'medkit', tone: 'good' },
  sighting: { icon: 'eye', tone: 'primary' },
  named: { icon: 'ribbon', tone: 'accent' },
  found: { icon: 'home', tone: 'good' },
  deceased: { icon: 'flame', tone: 'neutral' },
};

function titleOf(
  { type, first, barangay, note, withMe }: Entry,
  kind: DogKind,
  t: TFunction,
): string {
  if (withMe) return t('activity.withMe');
  if (type === 'named' && note) return t('activity.namedAs', { name: note });
  if (type === 'tagNote' && kind === 'missingPet') return t('activity.ownerUpdate');
  if (barangay && type === 'sighting') return t('activity.seenIn', { barangay });
  if (barangay && type === 'tagNote' && (first || !note))
    return t('activity.taggedIn', { barangay });
  return t(`activity.types.${type}`);
}

interface EntryCardProps {
  entry: Entry;
  dogKind: DogKind;
  onOptions: () => void;
  onPhoto: (index: number) => void;
}

export function EntryCard({ entry, dogKind, onOptions, onPhoto }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useTimeWords();
  const hasAuthor = LOGGED_ACTIVITY_TYPES.some((type) => type === entry.type);
  const author =
    hasAuthor && dogKind === 'stray' && !entry.pending && (entry.by ?? t('common.communityMember'));

  return (
    <Card role="article" gap="sm" pad="md">
      <Row gap="md" style={{ minHeight: size.touch }}>
        <IconTile {...LOOKS[entry.type]} {...(entry.first && { icon: 'paw' })} />
        <Column fill>
          <Text variant="strong">{titleOf(entry, dogKind, t)}</Text>
          <Text variant="caption" colour="muted">
            {[author, clock(entry.at), entry.edited && t('activity.edited')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
        {entry.pending ? (
          <PendingPill />
        ) : (
          hasAuthor && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('activity.entryOptions')}
              onPress={onOptions}
            />
          )
        )}
      </Row>
      {hasAuthor && entry.note ? <Text selectable>{entry.note}</Text> : null}
      <ConditionBadges conditions={entry.conditions} />
      <PhotoTiles photos={entry.photoKeys} guarded={entry.withMe} onOpen={onPhoto} />
      {entry.withMe && <Fact icon="lock-closed" text={t('activity.private')} />}
    </Card>
  );
}
