import { POLL_RULES } from '@kapitaso/contract/limits';
import type { Poll } from '@kapitaso/contract/polls';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column, Row, type StackProps } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/design/theme';
import { leaderOf, timeLeft } from '@/domain/naming';
import { useServerNow } from '@/hooks/useTimeWords';

import { VoteBar } from './VoteBar';

export function MangoCard(props: Omit<StackProps, 'style'>): ReactElement {
  const { accent, accentSoft } = usePalette();
  return (
    <Card
      gap="md"
      pad="lg"
      style={{ backgroundColor: accentSoft, borderColor: accent }}
      {...props}
    />
  );
}

function RaceToWin({ poll }: { poll: Poll }): ReactElement {
  const { t } = useTranslation();
  const { name, votes = 0 } = leaderOf(poll) ?? {};
  const goal = POLL_RULES.winningVotes;
  const standing = name ? t('poll.leading', { name }) : t('poll.noVotes');
  const progress = t('poll.progress', { votes, goal });
  return (
    <Column
      accessible
      gap="xs"
      role="progressbar"
      aria-label={standing}
      aria-valuemin={0}
      aria-valuemax={goal}
      aria-valuenow={votes}
      aria-valuetext={progress}
    >
      <Row align="flex-end">
        <Text variant="badge" fill>
          {standing}
        </Text>
        <Text variant="caption">{progress}</Text>
      </Row>
      <VoteBar share={votes / goal} track="card" />
    </Column>
  );
}

interface PollBannerProps {
  poll: Poll;
  picture: ReactNode;
  children?: ReactNode;
}

/** An open poll at a glance: the question, the time left and how near the leader is to winning. */
export function PollBanner({ poll, picture, children }: PollBannerProps): ReactElement {
  const { t } = useTranslation();
  const left = timeLeft(poll, useServerNow());
  return (
    <MangoCard>
      <Row gap="md">
        {picture}
        <Column fill gap="xs">
          <Text role="heading" variant="subheading">
            {t('poll.question')}
          </Text>
          <Fact
            icon="hourglass"
            colour="accentText"
            text={left ? t(`poll.left.${left.unit}`, { count: left.count }) : t('poll.closing')}
          />
        </Column>
      </Row>
      {poll.options.length > 0 && <RaceToWin poll={poll} />}
      {children}
    </MangoCard>
  );
}
