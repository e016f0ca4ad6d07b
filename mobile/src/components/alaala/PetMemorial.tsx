import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeletePetDialog } from '@/components/pets/DeletePetDialog';
import { Dialog } from '@/components/ui/Dialog';
import { Fact } from '@/components/ui/Fact';
import type { MenuChoice } from '@/components/ui/MenuSheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/design/tokens';
import type { PetFarewell, PrivatePet } from '@/domain/pets';
import { useLifeWords } from '@/hooks/alaala/useLifeWords';
import { undoPassing, updatePet } from '@/stores/private/pets';

import { Shrine } from './Shrine';
import { ShrineFrame } from './ShrineFrame';
import { StorySheet } from './StorySheet';
import { ToldStory } from './ToldStory';

interface PetMemorialProps {
  pet: PrivatePet;
  farewell: PetFarewell;
}

export function PetMemorial({ pet, farewell }: PetMemorialProps): ReactElement {
  const { t } = useTranslation();
  const { ofPet } = useLifeWords();
  const { bottom } = useSafeAreaInsets();
  const [open, setOpen] = useState<'edit' | 'undo' | 'delete' | null>(null);
  const close = (): void => setOpen(null);
  const { id, name } = pet;
  const { at, ...told } = farewell;

  const menu: MenuChoice[] = [
    { icon: 'pencil', title: t('pets.editTitle'), onPress: () => router.push(`/pets/${id}/edit`) },
    { icon: 'arrow-undo', title: t('alaala.undo.choice'), onPress: () => setOpen('undo') },
    {
      icon: 'trash',
      tone: 'missing',
      title: t('pets.delete'),
      onPress: () => setOpen('delete'),
    },
  ];

  return (
    <>
      <ShrineFrame name={name} menu={menu}>
        {(onScroll) => (
          <ScrollView
            onScroll={onScroll}
            scrollEventThrottle={32}
            contentContainerStyle={{ paddingBottom: bottom + space.xl }}
          >
            <Shrine epitaph={ofPet(pet, farewell)} lit>
              <Text variant="subheading" colour="onPhoto">
                {t('alaala.candle.forPet', { name })}
              </Text>
              <Fact icon="lock-closed" colour="accent" text={t('alaala.onDevice')} />
            </Shrine>
            <ToldStory story={told.story} onEdit={() => setOpen('edit')} />
          </ScrollView>
        )}
      </ShrineFrame>
      {open === 'edit' && (
        <StorySheet
          id={id}
          told={told}
          save={(story) => updatePet(id, { farewell: { ...story, at } })}
          onClose={close}
        />
      )}
      {open === 'undo' && (
        <Dialog
          title={t('alaala.undo.title')}
          body={t('alaala.undo.pet', { name })}
          actions={[{ label: t('alaala.undo.confirm'), onPress: () => undoPassing(pet) }]}
          onClose={close}
        />
      )}
      {open === 'delete' && <DeletePetDialog pet={pet} leaveTo="/alaala" onClose={close} />}
    </>
  );
}
