import type { Profile } from '@kapitaso/contract/dogs';
import { PHOTO_LIMITS } from '@kapitaso/contract/limits';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ColoursField, MarksField, SexField, TemperamentField } from '@/components/form/DogFields';
import { PhotosField } from '@/components/form/PhotosField';
import { TextField } from '@/components/form/TextField';
import { UnsavedDraft } from '@/components/form/UnsavedDraft';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { tagAsItStands, tagCorrectionSchema } from '@/domain/forms/tagCorrectionForm';
import { canCorrectName } from '@/domain/naming';
import { useDogCorrection } from '@/hooks/dogs/useDogCorrection';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useGoBack } from '@/hooks/useGoBack';

export function TagCorrectionForm({ dog }: { dog: Profile }): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const draftKey = `tagCorrection:${dog.id}`;
  const { control, handleSubmit, reset, discardDraft } = useDraftForm(
    draftKey,
    tagCorrectionSchema,
    tagAsItStands(dog),
  );
  const correction = useDogCorrection(dog.id, t('tagCorrection.saved'));
  const goBack = useGoBack(`/dogs/${dog.id}`);

  function finish(): void {
    discardDraft();
    goBack();
  }

  const save = (): Promise<unknown> =>
    handleSubmit(
      (changes) => correction.mutate(changes, { onSuccess: finish }),
      (errors) => errors.photoKeys && scroller.current?.scrollTo({ y: 0 }),
    )();

  return (
    <Screen
      title={t('tagCorrection.details')}
      onBack={goBack}
      scrollRef={scroller}
      footer={
        <>
          <FailureNotice error={correction.error} />
          <Button label={t('common.save')} busy={correction.isPending} onPress={save} />
        </>
      }
    >
      <UnsavedDraft draftKey={draftKey} onDiscard={() => reset(tagAsItStands(dog))} />
      <PhotosField
        control={control}
        name="photoKeys"
        draftKey={draftKey}
        most={PHOTO_LIMITS.perPost}
      />
      {canCorrectName(dog) ? (
        <TextField
          control={control}
          name="name"
          label={t('dog.fields.name')}
          autoCapitalize="words"
        />
      ) : (
        <Notice
          tone="accent"
          icon={dog.name ? 'ribbon' : 'pricetag'}
          title={dog.name ?? t('dog.unnamed')}
          text={t(dog.name ? 'errors.nameLocked' : 'tagCorrection.nameInPoll')}
        />
      )}
      <SexField control={control} name="sex" />
      <ColoursField control={control} name="colours" />
      <MarksField control={control} name="marks" />
      <TemperamentField control={control} name="temperament" />
    </Screen>
  );
}
