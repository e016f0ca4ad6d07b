import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntrySheet, type EntrySheetHost } from '@/components/activity/EntrySheet';
import { NoteField } from '@/components/form/DogFields';
import { ownerUpdateSchema } from '@/domain/forms/missingForms';

export function UpdateSheet(host: EntrySheetHost): ReactElement {
  const { t } = useTranslation();
  return (
    <EntrySheet
      {...host}
      title={t('activity.ownerUpdate')}
      schema={ownerUpdateSchema}
      blank={{ type: 'tagNote', note: '', photoKeys: [] }}
    >
      {(control) => (
        <NoteField
          control={control}
          name="note"
          hint={t('sighting.maskHint')}
          placeholder={t('missing.update.example')}
        />
      )}
    </EntrySheet>
  );
}
