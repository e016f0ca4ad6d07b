import type { Profile } from '@kapitaso/contract/dogs';
import type { Poll } from '@kapitaso/contract/polls';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { MaybePending } from '@/domain/outbox/pending';

import { PollBanner } from './PollBanner';
import { Rosette } from './Rosette';

function nextStep({ options, myVote }: Poll): 'suggest.title' | 'standings' | 'voteNow' {
  if (options.length === 0) return 'suggest.title';
  return myVote ? 'standings' : 'voteNow';
}

/** What a stray's profile says of its naming. Nothing, if the tagger gave the name. */
export function PollCard({ dog }: { dog: MaybePending<Profile> }): ReactElement | null {
  const { t } = useTranslation();
  const { poll } = dog;
  const openPoll = (): void => router.navigate(`/dogs/${dog.id}/poll`);

  if (poll?.status === 'open') {
    return (
      <PollBanner poll={poll} picture={<Rosette icon="pricetag" />}>
        <Button small look="accent" label={t(`poll.${nextStep(poll)}`)} onPress={openPoll} />
      </PollBanner>
    );
  }
  if (poll?.winner) {
    return (
      <Card>
        <ListRow
          icon="ribbon"
          tone="accent"
          title={t('poll.namedByNeighbours')}
          subtitle={t('poll.forGood')}
          onPress={openPoll}
        />
      </Card>
    );
  }
  if (!dog.pending || dog.name) return null;
  return (
    <Card>
      <ListRow
        icon="pricetag"
        tone="accent"
        title={t('poll.absent.unsent.title')}
        subtitle={t('poll.absent.unsent.body')}
      />
    </Card>
  );
}
