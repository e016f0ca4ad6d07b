import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Stack';
import { nameMatches } from '@/domain/memorials';
import { useLifeWords } from '@/hooks/alaala/useLifeWords';
import { useOwnPets } from '@/stores/private/pets';

import { ListHeading } from './ListHeading';
import { MemorialCard } from './MemorialCard';

export function RememberedPets({ search }: { search: string }): ReactElement | null {
  const { t } = useTranslation();
  const { ofPet } = useLifeWords();
  const cards = useOwnPets().flatMap((pet) =>
    pet.farewell && nameMatches(pet.name, search) ? (
      <MemorialCard
        key={pet.id}
        epitaph={ofPet(pet, pet.farewell)}
        story={pet.farewell.story}
        onPress={() => router.navigate(`/pets/${pet.id}/memorial`)}
      />
    ) : (
      []
    ),
  );
  if (cards.length === 0) return null;
  return (
    <Column role="region" aria-label={t('alaala.yourPets')}>
      <ListHeading title={t('alaala.yourPets')} />
      {cards}
    </Column>
  );
}
