import type { Profile } from '@kapitaso/contract/dogs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TickRow } from '@/components/missing/TickRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { toggleSearchStep, useSearchSteps } from '@/stores/searchSteps';

const STEPS = ['streets', 'pound', 'barangay', 'groups', 'posters'] as const;

export function SearchChecklist({ dog }: { dog: Profile }): ReactElement {
  const { t } = useTranslation();
  const done = useSearchSteps((state) => state.done[dog.id]) ?? [];
  // Once there are sightings, they are what the owner has come for.
  const [unfolded, setUnfolded] = useState(dog.sightings === 0 && done.length < STEPS.length);
  return (
    <RowGroup>
      <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)}>
        <ListRow
          icon="footsteps"
          tone="accent"
          title={t('missing.steps.title')}
          subtitle={t('missing.steps.progress', { done: done.length, total: STEPS.length })}
          trailing={
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} colour="muted" />
          }
        />
      </Touchable>
      {unfolded &&
        STEPS.map((step) => (
          <TickRow
            key={step}
            title={t(`missing.steps.${step}.title`)}
            subtitle={t(`missing.steps.${step}.body`)}
            ticked={done.includes(step)}
            onPress={() => toggleSearchStep(dog.id, step)}
          />
        ))}
    </RowGroup>
  );
}
