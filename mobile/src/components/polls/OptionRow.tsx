import type { Poll } from '@kapitaso/contract/polls';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { leaderOf, votesCast, type PollOption } from '@/domain/naming';

import { VoteBar } from './VoteBar';

const BADGES = {
  winner: { tone: 'accent', icon: 'ribbon' },
  yourVote: { tone: 'good', icon: 'checkmark' },
  yourIdea: { tone: 'neutral' },
} as const;

interface OptionRowProps {
  poll: Poll;
  option: PollOption;
  /** Given while the reader can still vote. */
  choice?: { picked: boolean; onPick: () => void };
}

export function OptionRow({ poll, option: { name, votes }, choice }: OptionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const badges = (
    [
      name === poll.winner && 'winner',
      name === poll.myVote ? 'yourVote' : name === poll.mySuggestion && 'yourIdea',
    ] as const
  ).filter((badge) => badge !== false);
  const tally = t('poll.votes', { count: votes });
  const label = [name, tally, ...badges.map((badge) => t(`poll.${badge}`))].join(', ');
  const leads = name === (poll.winner ?? leaderOf(poll)?.name);

  const standing = (
    <Column fill gap="sm">
      <Row>
        <Row wrap fill style={{ minHeight: space.xl, rowGap: space.xs }}>
          <Text variant="subheading">{name}</Text>
          {badges.map((badge) => (
            <Pill key={badge} {...BADGES[badge]} label={t(`poll.${badge}`)} />
          ))}
        </Row>
        <Text variant="label" colour={leads ? 'text' : 'muted'}>
          {tally}
        </Text>
      </Row>
      <VoteBar share={votes && votes / votesCast(poll)} colour={leads ? 'accent' : 'outline'} />
    </Column>
  );

  if (!choice) {
    return (
      <View accessible role="listitem" aria-label={label} style={styles.row}>
        {standing}
      </View>
    );
  }
  const { picked, onPick } = choice;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={picked}
      onPress={onPick}
      style={[styles.row, picked && styles.picked]}
    >
      <Icon
        name={picked ? 'radio-button-on' : 'radio-button-off'}
        colour={picked ? 'primary' : 'outline'}
      />
      {standing}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  picked: { borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}` },
}));
