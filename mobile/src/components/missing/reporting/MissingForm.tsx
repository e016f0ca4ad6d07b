import { PHOTO_LIMITS, TEXT_LIMITS } from '@kapitaso/contract/limits';
import { useRef, type ReactElement, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { ColoursField, MarksField, SexField } from '@/components/form/DogFields';
import { PhotosField } from '@/components/form/PhotosField';
import { PlaceField } from '@/components/form/PlaceField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/frame/Screen';
import type { TopBarProps } from '@/components/frame/TopBar';
import { SeenAtField } from '@/components/missing/SeenAtField';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { MissingDetails, MissingDraft } from '@/domain/forms/missingForms';
import type { DraftForm } from '@/hooks/useDraftForm';

interface MissingFormProps extends TopBarProps {
  form: DraftForm<MissingDraft, MissingDetails>;
  draftKey: string;
  petName: string;
  /** Shown above the fields. */
  children?: ReactNode;
  submit: Omit<ButtonProps, 'onPress'>;
  error?: unknown;
  onValid: (details: MissingDetails) => void;
}

/** The fields of a missing report, for making one and for correcting it. */
export function MissingForm({
  form: { control, handleSubmit },
  draftKey,
  petName,
  children,
  submit,
  error,
  onValid,
  ...topBar
}: MissingFormProps): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const photosTop = useRef(0);

  // A text field brings itself into view by taking the focus; these cannot.
  function showProblem({ place, lastSeenAt, photoKeys }: FieldErrors<MissingDraft>): void {
    if (place ?? lastSeenAt) scroller.current?.scrollTo({ y: 0 });
    else if (photoKeys) scroller.current?.scrollTo({ y: photosTop.current });
  }

  return (
    <Screen
      {...topBar}
      scrollRef={scroller}
      footer={
        <>
          <FailureNotice error={error} />
          <Button {...submit} onPress={() => handleSubmit(onValid, showProblem)()} />
        </>
      }
    >
      {children}
      <Text role="heading" variant="subheading">
        {t('missing.form.lastSeen', { name: petName })}
      </Text>
      <PlaceField control={control} name="place" hint={t('missing.form.pinHint')} />
      <SeenAtField control={control} name="lastSeenAt" label={t('missing.form.when')} />
      <View onLayout={({ nativeEvent }) => (photosTop.current = nativeEvent.layout.y)}>
        <Text role="heading" variant="subheading">
          {t('missing.form.looks')}
        </Text>
      </View>
      <PhotosField
        control={control}
        name="photoKeys"
        draftKey={draftKey}
        most={PHOTO_LIMITS.perPost}
        hint={t('missing.form.photoHint')}
      />
      <TextField
        control={control}
        name="description"
        multiline
        label={t('missing.form.description')}
        hint={t('missing.form.descriptionHint')}
        placeholder={t('missing.form.descriptionExample')}
        limit={TEXT_LIMITS.description}
      />
      <Notice
        icon="shield-checkmark"
        title={t('missing.form.maskTitle')}
        text={t('missing.form.maskBody')}
      />
      <ColoursField control={control} name="colours" />
      <MarksField control={control} name="marks" />
      <SexField control={control} name="sex" />
      <TextField
        control={control}
        name="name"
        label={t('dog.fields.name')}
        autoCapitalize="words"
      />
    </Screen>
  );
}
