import type { Profile } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';

import { MissingProfile } from '@/components/missing/MissingProfile';
import { SightingSheets } from '@/components/missing/sighting/SightingSheets';
import type { MaybePending } from '@/domain/outbox/pending';

import { StrayProfile } from './StrayProfile';

export function DogProfile({ dog }: { dog: MaybePending<Profile> }): ReactElement {
  return (
    <>
      {dog.kind === 'stray' ? <StrayProfile dog={dog} /> : <MissingProfile dog={dog} />}
      <SightingSheets dog={dog} />
    </>
  );
}
