import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ColoursField, MarksField, SexField } from '@/components/form/DogFields';
import { MomentField } from '@/components/form/MomentField';
import { PhotosField } from '@/components/form/PhotosField';
import { TextField } from '@/components/form/TextField';
import { UnsavedDraft } from '@/components/form/UnsavedDraft';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { PET_LIMITS, petDraftOf, petDraftSchema } from '@/domain/forms/petDraft';
import type { PetDetails, PrivatePet } from '@/domain/pets';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useNow } from '@/hooks/useTimeWords';
import { NEW_PET_DRAFT } from '@/stores/private/pets';

interface PetEditorProps {
  /** Left out for a new pet. */
  pet?: PrivatePet;
  onSave: (details: PetDetails) => void;
}

export function PetEditor({ pet, onSave }: PetEditorProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const scroller = useRef<ScrollView>(null);
  const draftKey = pet ? `pet:${pet.id}` : NEW_PET_DRAFT;
  const { control, submitOnce, reset } = useDraftForm(draftKey, petDraftSchema, petDraftOf(pet));

  const submit = (): Promise<unknown> =>
    // A text field brings itself into view by taking the focus; the birthday cannot.
    submitOnce(onSave, (errors) => errors.birthday && scroller.current?.scrollTo({ y: 0 }))();

  return (
    <Screen
      title={t(pet ? 'pets.editTitle' : 'pets.add')}
      backTo={pet ? `/pets/${pet.id}` : '/pets'}
      scrollRef={scroller}
      footer={<Button icon="checkmark" label={t('pets.save')} onPress={submit} />}
    >
      <UnsavedDraft draftKey={draftKey} onDiscard={() => reset(petDraftOf(pet))} />
      <PhotosField
        control={control}
        name="photos"
        optional
        draftKey={draftKey}
        most={1}
        hint={t('pets.photoHint')}
      />
      <TextField
        control={control}
        name="name"
        label={t('dog.fields.name')}
        placeholder={t('pets.nameExample')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <MomentField
        control={control}
        name="birthday"
        optional
        mode="date"
        latest={now}
        label={t('pets.birthday')}
        hint={t('pets.birthdayHint')}
      />
      <SexField control={control} name="sex" />
      <TextField
        control={control}
        name="breed"
        optional
        label={t('pets.breed')}
        placeholder={t('pets.breedExample')}
      />
      <ColoursField control={control} name="colours" />
      <MarksField control={control} name="marks" />
      <TextField
        control={control}
        name="notes"
        optional
        multiline
        label={t('pets.notes')}
        placeholder={t('pets.notesExample')}
        hint={t('pets.notesHint')}
        limit={PET_LIMITS.notes}
      />
      <Fact icon="lock-closed" text={t('pets.privacy')} />
    </Screen>
  );
}
