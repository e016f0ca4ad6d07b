import type { Profile } from '@kapitaso/contract/dogs';
import { POLL_RULES } from '@kapitaso/contract/limits';
import type { Poll } from '@kapitaso/contract/polls';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Photo } from '@/components/ui/Photo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { corner, size } from '@/design/tokens';
import { tickByTouch } from '@/platform/haptics';

import { BallotFooter } from './BallotFooter';
import { OptionRow } from './OptionRow';
import { PollBanner } from './PollBanner';
import { SuggestionSheet } from './SuggestionSheet';

const PORTRAIT = { width: size.thumbnail, height: size.thumbnail, borderRadius: corner.pill };

export function Ballot({ dog, poll }: { dog: Profile; poll: Poll }): ReactElement {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<string | null>(null);
  const [suggesting, setSuggesting] = useState(false);
  const { options, myVote, mySuggestion } = poll;
  const hasNames = options.length > 0;
  const suggest = {
    icon: 'add',
    label: t('poll.suggest.title'),
    onPress: () => setSuggesting(true),
  } as const;

  function pick(name: string): void {
    tickByTouch();
    setPicked(name);
  }

  return (
    <Screen
      title={t('poll.title')}
      backTo={`/dogs/${dog.id}`}
      footer={
        hasNames ? (
          <BallotFooter dog={dog} poll={poll} picked={picked} />
        ) : (
          <Button look="accent" {...suggest} />
        )
      }
    >
      <PollBanner
        poll={poll}
        picture={<Photo photo={dog.photoKeys[0]} size="card" style={PORTRAIT} />}
      />
      {hasNames ? (
        <>
          <Column
            gap="sm"
            role={myVote ? 'list' : 'radiogroup'}
            aria-label={t('poll.names')}
            tabIndex={myVote ? 0 : undefined}
          >
            {options.map((option) => (
              <OptionRow
                key={option.name}
                poll={poll}
                option={option}
                choice={
                  myVote
                    ? undefined
                    : { picked: picked === option.name, onPick: () => pick(option.name) }
                }
              />
            ))}
          </Column>
          {!mySuggestion && options.length < POLL_RULES.options && (
            <Button look="secondary" {...suggest} />
          )}
          <Text variant="caption" colour="muted" centred>
            {t('poll.rules', { goal: POLL_RULES.winningVotes })}
          </Text>
        </>
      ) : (
        <EmptyState picture="pets" title={t('poll.noNames')} body={t('poll.noNamesBody')} />
      )}
      {suggesting && (
        <SuggestionSheet dogId={dog.id} poll={poll} onClose={() => setSuggesting(false)} />
      )}
    </Screen>
  );
}
