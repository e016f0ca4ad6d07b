import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { MomentField } from '@/components/form/MomentField';
import { TextField } from '@/components/form/TextField';
import { UnsavedDraft } from '@/components/form/UnsavedDraft';
import { Screen } from '@/components/frame/Screen';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size } from '@/design/tokens';
import type { PrivatePet } from '@/domain/pets';
import { REPEATS } from '@/domain/reminders/calendar';
import { reminderDraftOf, reminderDraftSchema } from '@/domain/reminders/draft';
import type { Reminder } from '@/domain/reminders/reminder';
import { deleteWithUndo, saveAndAsk } from '@/hooks/reminders/reminderActions';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useNow } from '@/hooks/useTimeWords';

import { AlertNotices } from './AlertNotices';
import { ComingDates } from './ComingDates';
import { TypeTiles } from './TypeTiles';

interface ReminderEditorProps {
  pet: PrivatePet;
  /** Left out for a new reminder. */
  saved?: Reminder;
}

export function ReminderEditor({ pet, saved }: ReminderEditorProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(`/pets/${pet.id}`);
  const draftKey = `reminder:${pet.id}:${saved?.id ?? 'new'}`;
  const untouched = reminderDraftOf(saved, useNow());
  const { control, submitOnce, setValue, reset, discardDraft, getFieldState, trigger } =
    useDraftForm(draftKey, reminderDraftSchema(saved), untouched);
  const [type, title, firstAt, repeat] = useWatch({
    control,
    name: ['type', 'title', 'firstAt', 'repeat'],
  });

  // A time that has passed is fine once the reminder repeats.
  useEffect(() => {
    if (getFieldState('firstAt').invalid) void trigger('firstAt');
  }, [repeat, getFieldState, trigger]);

  const save = submitOnce((details) => {
    void saveAndAsk(pet.id, details, saved?.id);
    goBack();
  });

  function remove(reminder: Reminder): void {
    discardDraft();
    deleteWithUndo(reminder);
    goBack();
  }

  return (
    <Screen
      title={t(saved ? 'reminders.editTitle' : 'reminders.newTitle')}
      onBack={goBack}
      action={
        saved && (
          <IconButton
            icon="trash-outline"
            label={t('reminders.delete')}
            onPress={() => remove(saved)}
          />
        )
      }
      footer={<Button icon="checkmark" label={t('reminders.save')} onPress={save} />}
    >
      <UnsavedDraft draftKey={draftKey} onDiscard={() => reset(untouched)} />
      <Row gap="md">
        <PetAvatar photo={pet.photo} side={size.circle} />
        <Text variant="subheading">{t('reminders.forPet', { name: pet.name })}</Text>
      </Row>
      <TypeTiles chosen={type} onChoose={(chosen) => setValue('type', chosen)} />
      <Column gap="xs">
        <TextField control={control} name="title" label={t('reminders.fields.title')} />
        {title === '' && (
          <Row wrap style={{ rowGap: 0 }}>
            {t(`reminders.ideas.${type}`)
              .split('|')
              .map((idea) => (
                <Chip
                  key={idea}
                  label={idea}
                  onPress={() => setValue('title', idea, { shouldValidate: true })}
                />
              ))}
          </Row>
        )}
      </Column>
      <MomentField
        control={control}
        name="firstAt"
        mode="datetime"
        label={t('reminders.fields.firstAt')}
      />
      <ChoiceField
        control={control}
        name="repeat"
        label={t('reminders.fields.repeat')}
        choices={REPEATS}
        labelOf={(choice) => t(`reminders.repeats.${choice}`)}
      />
      {firstAt && repeat !== 'none' ? <ComingDates firstAt={firstAt} repeat={repeat} /> : null}
      <AlertNotices inEditor />
    </Screen>
  );
}
