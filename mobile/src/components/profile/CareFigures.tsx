import type { Profile } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/ui/StatTiles';

const FIGURES = [
  { figure: 'feedings', icon: 'bowl', tone: 'good' },
  { figure: 'vetVisits', icon: 'medkit', tone: 'primary' },
  { figure: 'carers', icon: 'people', tone: 'accent' },
] as const;

export function CareFigures({ life }: Pick<Profile, 'life'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StatTiles
      stats={FIGURES.map(({ figure, ...look }) => ({
        ...look,
        value: String(life[figure]),
        label: t(`profile.${figure}`, { count: life[figure] }),
      }))}
    />
  );
}
