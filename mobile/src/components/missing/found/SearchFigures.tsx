import type { Profile } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/ui/StatTiles';
import { homecomingOf } from '@/domain/missingReports';

export interface FoundPet {
  dog: Profile;
  foundAt: string;
}

export function SearchFigures({ dog, foundAt }: FoundPet): ReactElement {
  const { t } = useTranslation();
  const { away, sightings, barangays } = homecomingOf(dog, foundAt);
  const figures = [
    { icon: 'time', tone: 'accent', ...away },
    { icon: 'eye', tone: 'primary', unit: 'sightings', count: sightings },
    { icon: 'footsteps', tone: 'good', unit: 'barangays', count: barangays },
  ] as const;
  return (
    <StatTiles
      stats={figures.map(({ unit, count, ...look }) => ({
        ...look,
        value: String(count),
        label: t(`missing.found.${unit}`, { count }),
      }))}
    />
  );
}
