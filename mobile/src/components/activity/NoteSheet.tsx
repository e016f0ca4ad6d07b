import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionsField, NoteField } from '@/components/form/DogFields';
import { noteFormSchema } from '@/domain/forms/entryForms';

import { EntrySheet, type EntrySheetHost } from './EntrySheet';

export function NoteSheet(host: EntrySheetHost): ReactElement {
  const { t } = useTranslation();
  return (
    <EntrySheet
      {...host}
      title={t('activity.addNote')}
      schema={noteFormSchema}
      blank={{ type: 'tagNote', note: '', conditions: [], photoKeys: [] }}
    >
      {(control) => (
        <>
          <NoteField control={control} name="note" />
          <ConditionsField control={control} name="conditions" />
        </>
      )}
    </EntrySheet>
  );
}
