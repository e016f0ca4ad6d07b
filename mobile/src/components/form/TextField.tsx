import { cleanText, countCharacters } from '@kapitaso/contract/text';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { InputBox, type InputBoxProps } from '@/components/ui/InputBox';

import { Field, type Bound, type FieldWords } from './Field';

interface TextFieldProps extends FieldWords, InputBoxProps {
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
  limit?: number;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  limit,
  ...input
}: Bound<Values, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';
  const counter = limit ? { used: countCharacters(cleanText(text)), limit } : undefined;
  return (
    <Field label={label} hint={hint} optional={optional} error={error?.message} counter={counter}>
      <InputBox
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        invalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}
