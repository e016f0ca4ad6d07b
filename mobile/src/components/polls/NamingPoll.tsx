import type { Profile } from '@kapitaso/contract/dogs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/frame/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MaybePending } from '@/domain/outbox/pending';

import { Ballot } from './Ballot';
import { PollResult } from './PollResult';

const PICTURES = { named: 'allClear', unsent: 'offline', stopped: 'remembrance' } as const;

function whyNoPoll({ name, pending }: MaybePending<Profile>): keyof typeof PICTURES {
  if (name) return 'named';
  return pending ? 'unsent' : 'stopped';
}

export function NamingPoll({ dog }: { dog: MaybePending<Profile> }): ReactElement {
  const { t } = useTranslation();
  const { poll } = dog;
  if (poll?.winner) return <PollResult dog={dog} poll={poll} name={poll.winner} />;
  if (poll?.status === 'open') return <Ballot dog={dog} poll={poll} />;

  const reason = whyNoPoll(dog);
  const profile = `/dogs/${dog.id}`;
  return (
    <Screen title={t('poll.title')} backTo={profile}>
      <EmptyState
        picture={PICTURES[reason]}
        title={t(`poll.absent.${reason}.title`, { name: dog.name ?? '' })}
        body={t(`poll.absent.${reason}.body`)}
        action={{
          look: 'secondary',
          label: t('poll.toProfile'),
          onPress: () => router.dismissTo(profile),
        }}
      />
    </Screen>
  );
}
