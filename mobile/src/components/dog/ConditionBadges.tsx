import type { Condition } from '@kapitaso/contract/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import type { Tone } from '@/design/tokens';

const BADGES: Record<Condition, { icon: IconName; tone: Tone }> = {
  injured: { icon: 'bandage', tone: 'accent' },
  thin: { icon: 'bowl', tone: 'accent' },
  mange: { icon: 'medkit', tone: 'accent' },
  pregnant: { icon: 'heart', tone: 'primary' },
  nursing: { icon: 'heart', tone: 'primary' },
  collared: { icon: 'pricetag', tone: 'primary' },
};

export function ConditionBadges({ conditions }: { conditions: Condition[] }): ReactElement | null {
  const { t } = useTranslation();
  if (conditions.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {conditions.map((condition) => (
        <Pill key={condition} {...BADGES[condition]} label={t(`dog.conditions.${condition}`)} />
      ))}
    </Row>
  );
}
