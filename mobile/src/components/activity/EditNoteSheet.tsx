import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteField } from '@/components/form/DogFields';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { noteOnlySchema } from '@/domain/forms/entryForms';
import type { Entry } from '@/domain/timeline';
import { useNoteEdit } from '@/hooks/activity/useEntryActions';
import { useDraftForm } from '@/hooks/useDraftForm';

export function EditNoteSheet({
  entry,
  masked,
  onClose,
}: {
  entry: Entry;
  /** On a missing pet, the server hides contact details. */
  masked: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, discardDraft } = useDraftForm(`edit:${entry.id}`, noteOnlySchema, {
    note: entry.note,
  });
  const edit = useNoteEdit(entry);
  const save = handleSubmit(({ note }) =>
    edit.mutate(note ?? null, {
      onSuccess: () => {
        discardDraft();
        onClose();
      },
    }),
  );
  return (
    <Sheet
      title={t('activity.editNote')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={edit.isPending} onPress={save} />}
    >
      <NoteField control={control} name="note" hint={masked ? t('sighting.maskHint') : undefined} />
      <FailureNotice error={edit.error} />
    </Sheet>
  );
}
