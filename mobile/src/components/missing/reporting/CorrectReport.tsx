import type { Profile } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsavedDraft } from '@/components/form/UnsavedDraft';
import {
  draftFromProfile,
  missingFormSchema,
  type MissingDetails,
} from '@/domain/forms/missingForms';
import { pinOf } from '@/domain/place';
import { useDogCorrection } from '@/hooks/dogs/useDogCorrection';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useGoBack } from '@/hooks/useGoBack';

import { MissingForm } from './MissingForm';

export function CorrectReport({ dog }: { dog: Profile }): ReactElement {
  const { t } = useTranslation();
  const profile = `/dogs/${dog.id}`;
  const goBack = useGoBack(profile);
  const draftKey = `correct:${dog.id}`;
  const form = useDraftForm(draftKey, missingFormSchema(dog.trail[0]?.at), draftFromProfile(dog));
  const correction = useDogCorrection(dog.id, t('missing.correct.done'));

  function save({ place, ...details }: MissingDetails): void {
    const onSuccess = (): void => {
      form.discardDraft();
      goBack();
    };
    correction.mutate({ ...details, ...pinOf(place) }, { onSuccess });
  }

  return (
    <MissingForm
      title={t('missing.correct.title')}
      backTo={profile}
      form={form}
      draftKey={draftKey}
      petName={dog.name ?? ''}
      submit={{ label: t('common.save'), busy: correction.isPending }}
      error={correction.error}
      onValid={save}
    >
      <UnsavedDraft draftKey={draftKey} onDiscard={() => form.reset(draftFromProfile(dog))} />
    </MissingForm>
  );
}
