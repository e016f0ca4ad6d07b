import { TEXT_LIMITS } from '@kapitaso/contract/limits';
import { COAT_COLOURS, CONDITIONS, SEXES, TEMPERAMENTS } from '@kapitaso/contract/vocabulary';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CoatSwatch } from '@/components/dog/CoatSwatch';

import { ChoiceField } from './ChoiceField';
import type { Bound, FieldWords } from './Field';
import { TextField } from './TextField';

// The fields that describe a dog, worded the same in every form that has them.

export function ColoursField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Partial<FieldWords>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      multiple
      optional
      label={t('dog.fields.colours')}
      choices={COAT_COLOURS}
      labelOf={(colour) => t(`dog.colours.${colour}`)}
      leadingOf={(colour) => <CoatSwatch colour={colour} />}
      {...props}
    />
  );
}

export function SexField<Values extends FieldValues, Output>(
  props: Bound<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      optional
      label={t('dog.fields.sex')}
      choices={SEXES}
      labelOf={(sex) => t(`dog.sex.${sex}`)}
      {...props}
    />
  );
}

export function TemperamentField<Values extends FieldValues, Output>(
  props: Bound<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      optional
      label={t('dog.fields.temperament')}
      choices={TEMPERAMENTS}
      labelOf={(temperament) => t(`dog.temperament.${temperament}`)}
      {...props}
    />
  );
}

export function ConditionsField<Values extends FieldValues, Output>(
  props: Bound<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      multiple
      optional
      label={t('dog.fields.conditions')}
      hint={t('activity.conditionHint')}
      choices={CONDITIONS}
      labelOf={(condition) => t(`dog.conditions.${condition}`)}
      {...props}
    />
  );
}

export function MarksField<Values extends FieldValues, Output>(
  props: Bound<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      optional
      label={t('dog.fields.marks')}
      placeholder={t('dog.marksExample')}
      limit={TEXT_LIMITS.marks}
      {...props}
    />
  );
}

export function NoteField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Partial<FieldWords> & { placeholder?: string },
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t('dog.fields.note')}
      placeholder={t('tagging.noteExample')}
      limit={TEXT_LIMITS.note}
      {...props}
    />
  );
}
