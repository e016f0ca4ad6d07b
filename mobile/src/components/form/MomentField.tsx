import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { InputFrame } from '@/components/ui/InputBox';
import { useTimeWords } from '@/hooks/useTimeWords';
import { MomentInput, type MomentInputProps } from '@/platform/MomentInput';

import { Field, type Bound, type FieldWords } from './Field';

type MomentFieldProps = FieldWords & Pick<MomentInputProps, 'mode' | 'latest'>;

/** Holds YYYY-MM-DD for a date, an ISO instant for a date and time, and null while blank. */
export function MomentField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  latest,
  ...words
}: Bound<Values, Output> & MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { date, dayAndClock } = useTimeWords();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const moment = value ? parseISO(value) : null;
  const inWords = mode === 'date' ? date : dayAndClock;
  const stored = (chosen: Date): string =>
    mode === 'date' ? lightFormat(chosen, 'yyyy-MM-dd') : chosen.toISOString();

  return (
    <Field {...words} error={error?.message}>
      <InputFrame invalid={Boolean(error)}>
        <MomentInput
          mode={mode}
          latest={latest}
          label={words.label}
          value={moment}
          caption={moment ? inWords(moment) : t('form.chooseDate')}
          onChange={(chosen) => onChange(chosen && stored(chosen))}
        />
        {words.optional && moment && (
          <IconButton
            icon="close-circle"
            label={`${t('common.clear')}: ${words.label}`}
            onPress={() => onChange(null)}
          />
        )}
      </InputFrame>
    </Field>
  );
}
