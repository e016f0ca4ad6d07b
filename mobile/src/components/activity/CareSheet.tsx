import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { NoteField } from '@/components/form/DogFields';
import { CARE_TYPES, careFormSchema } from '@/domain/forms/entryForms';

import { EntrySheet, type EntrySheetHost } from './EntrySheet';

export function CareSheet(host: EntrySheetHost): ReactElement {
  const { t } = useTranslation();
  return (
    <EntrySheet
      {...host}
      title={t('activity.logCare')}
      schema={careFormSchema}
      blank={{ type: 'feeding', note: '', photoKeys: [] }}
    >
      {(control) => (
        <>
          <ChoiceField
            control={control}
            name="type"
            label={t('activity.careType')}
            choices={CARE_TYPES}
            labelOf={(type) => t(`activity.types.${type}`)}
          />
          <NoteField
            control={control}
            name="note"
            optional
            hint={host.dog.kind === 'missingPet' ? t('sighting.maskHint') : undefined}
            placeholder={t('activity.careExample')}
          />
        </>
      )}
    </EntrySheet>
  );
}
