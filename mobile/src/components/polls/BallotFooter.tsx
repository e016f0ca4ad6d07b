import type { Profile } from '@kapitaso/contract/dogs';
import type { Poll } from '@kapitaso/contract/polls';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Unreachable } from '@/domain/failures';
import { usePollMove } from '@/hooks/dogs/usePollMove';
import { useShareDog } from '@/hooks/dogs/useShareDog';
import { placeName } from '@/i18n/placeWords';
import { useIsOnline } from '@/stores/connection';

interface BallotFooterProps {
  dog: Profile;
  poll: Poll;
  picked: string | null;
}

/** A vote is final, so picking a name casts nothing: this button, which repeats the name, does. */
export function BallotFooter({ dog, poll, picked }: BallotFooterProps): ReactElement {
  const { t } = useTranslation();
  const online = useIsOnline();
  const vote = usePollMove('vote', dog.id, poll.id);
  const share = useShareDog(dog.id, t('profile.shareUnnamed', { place: placeName(dog) }));

  if (poll.myVote) {
    return (
      <>
        <Column role="status" align="center">
          <Fact
            icon="checkmark-circle"
            colour="good"
            text={t('poll.voted', { name: poll.myVote })}
          />
        </Column>
        <Button look="secondary" icon="share-social" label={t('poll.invite')} onPress={share} />
      </>
    );
  }
  return (
    <>
      {!(vote.error instanceof Unreachable) && <FailureNotice error={vote.error} />}
      {online ? (
        <Text variant="caption" colour="muted" centred>
          {t('poll.final')}
        </Text>
      ) : (
        <Notice role="alert" tone="missing" icon="cloud-offline" text={t('poll.needsConnection')} />
      )}
      <Button
        look="accent"
        label={picked ? t('poll.voteFor', { name: picked }) : t('poll.pick')}
        disabled={!picked}
        busy={vote.isPending}
        onPress={() => picked && vote.mutate(picked)}
      />
    </>
  );
}
