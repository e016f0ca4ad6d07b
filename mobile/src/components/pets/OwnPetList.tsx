import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { OtherReports } from '@/components/missing/owner/OtherReports';
import { AddRow } from '@/components/ui/AddRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fact } from '@/components/ui/Fact';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { MoodContext } from '@/design/theme';
import { space } from '@/design/tokens';
import { useOwnPets } from '@/stores/private/pets';

import { OwnPetCard } from './OwnPetCard';

const openEditor = (): void => router.navigate('/pets/new');

export function OwnPetList(): ReactElement {
  const { t } = useTranslation();
  const pets = useOwnPets();
  const living = pets.filter(({ farewell }) => !farewell);
  const remembered = pets.filter(({ farewell }) => farewell);

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, gap: space.md, padding: space.lg }}>
      <OtherReports />
      {living.length === 0 ? (
        <EmptyState
          picture="pets"
          title={t('pets.emptyTitle')}
          body={t('pets.emptyBody')}
          action={{
            icon: 'add',
            label: t(pets.length === 0 ? 'pets.addFirst' : 'pets.add'),
            onPress: openEditor,
          }}
        />
      ) : (
        <>
          {living.map((pet) => (
            <OwnPetCard key={pet.id} pet={pet} />
          ))}
          <AddRow label={t('pets.add')} onPress={openEditor} />
          <Fact icon="lock-closed" text={t('pets.privacy')} />
        </>
      )}
      {remembered.length > 0 && (
        <MoodContext value="alaala">
          <RowGroup>
            <ListRow
              icon="flame"
              tone="accent"
              title={t('pets.remembered')}
              subtitle={remembered.map(({ name }) => name).join(', ')}
              onPress={() => router.navigate('/alaala')}
            />
          </RowGroup>
        </MoodContext>
      )}
    </ScrollView>
  );
}
