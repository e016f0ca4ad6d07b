import { PHOTO_LIMITS } from '@kapitaso/contract/limits';
import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import {
  ColoursField,
  ConditionsField,
  MarksField,
  NoteField,
  SexField,
  TemperamentField,
} from '@/components/form/DogFields';
import { PhotosField } from '@/components/form/PhotosField';
import { PlaceField } from '@/components/form/PlaceField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { space } from '@/design/tokens';
import { BLANK_TAG } from '@/domain/forms/tagForm';
import { usePossibleMatches } from '@/hooks/dogs/usePossibleMatches';
import { useTagForm, type Tagged } from '@/hooks/dogs/useTagging';
import { refusalText } from '@/i18n/errorText';

import { PossibleMatches } from './PossibleMatches';

interface TagFormProps {
  /** The id of a refused tag to start from. */
  mend?: string;
  onDone: (dogId: string) => void;
}

export function TagForm({ mend, onDone }: TagFormProps): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const form = useTagForm(mend);
  const { control, submitOnce, getValues, reset, discardDraft, draftKey, objection } = form;
  const [place, colours] = useWatch({ control, name: ['place', 'colours'] });
  const matches = usePossibleMatches(place, colours ?? []);
  const matchesTop = useRef(0);
  const [startingOver, setStartingOver] = useState(false);

  function finish(dog: Tagged): void {
    form.settle(dog);
    onDone(dog.id);
  }

  const submit = (): Promise<unknown> =>
    submitOnce(
      (tag) => finish(form.post(tag)),
      // A text field brings itself into view by taking the focus; these two cannot.
      (errors) => (errors.photoKeys ?? errors.place) && scroller.current?.scrollTo({ y: 0 }),
    )();

  function startOver(): void {
    reset(BLANK_TAG);
    discardDraft();
    setStartingOver(false);
  }

  return (
    <Screen
      title={t('tagging.title')}
      scrollRef={scroller}
      action={
        <IconButton
          icon="trash-outline"
          label={t('tagging.startOver')}
          onPress={() => setStartingOver(true)}
        />
      }
      footer={
        <>
          {/* On a small phone the matches themselves are below the fold. */}
          {matches.length > 0 && (
            <Button
              small
              look="secondary"
              icon="search"
              label={t('tagging.checkMatches', { count: matches.length })}
              onPress={() => scroller.current?.scrollTo({ y: matchesTop.current - space.lg })}
            />
          )}
          <Button look="accent" icon="paw" label={t('tagging.submit')} onPress={submit} />
        </>
      }
    >
      {objection && (
        <Notice
          tone="missing"
          icon="alert-circle"
          title={t('outbox.refusedTitle')}
          text={refusalText(objection)}
        />
      )}
      <PhotosField
        control={control}
        name="photoKeys"
        draftKey={draftKey}
        most={PHOTO_LIMITS.perPost}
        hint={t('tagging.photoHint')}
      />
      <PlaceField control={control} name="place" />
      <ColoursField control={control} name="colours" />
      {place && matches.length > 0 && (
        <Column
          gap="lg"
          onLayout={({ nativeEvent }) => (matchesTop.current = nativeEvent.layout.y)}
        >
          <PossibleMatches
            matches={matches}
            place={place}
            readDraft={getValues}
            onMerged={finish}
          />
        </Column>
      )}
      <NoteField control={control} name="note" optional />
      <ConditionsField control={control} name="conditions" />
      <TextField
        control={control}
        name="name"
        optional
        label={t('dog.fields.name')}
        placeholder={t('tagging.nameExample')}
        hint={t('tagging.nameHint')}
        autoCapitalize="words"
      />
      <SexField control={control} name="sex" />
      <TemperamentField control={control} name="temperament" />
      <MarksField control={control} name="marks" />
      {startingOver && (
        <Dialog
          title={t('tagging.startOverTitle')}
          body={t('tagging.startOverBody')}
          actions={[{ look: 'missing', label: t('tagging.discard'), onPress: startOver }]}
          onClose={() => setStartingOver(false)}
        />
      )}
    </Screen>
  );
}
