import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteField } from '@/components/form/DogFields';
import { PlaceField } from '@/components/form/PlaceField';
import { seenFormSchema } from '@/domain/forms/entryForms';

import { EntrySheet, type EntrySheetHost } from './EntrySheet';

export function SeenHereSheet(host: EntrySheetHost): ReactElement {
  const { t } = useTranslation();
  return (
    <EntrySheet
      {...host}
      title={t('activity.seenHere')}
      schema={seenFormSchema}
      blank={{ type: 'sighting', place: null, note: '', photoKeys: [] }}
    >
      {(control) => (
        <>
          <PlaceField control={control} name="place" />
          <NoteField
            control={control}
            name="note"
            optional
            placeholder={t('activity.seenExample')}
          />
        </>
      )}
    </EntrySheet>
  );
}
