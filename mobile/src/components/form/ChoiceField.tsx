import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';

import { Field, type Bound, type FieldWords } from './Field';

interface ChoiceFieldProps<Choice> extends FieldWords {
  choices: readonly Choice[];
  labelOf: (choice: Choice) => string;
  leadingOf?: (choice: Choice) => ReactNode;
  /** The field holds a list of choices. */
  multiple?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output, Choice extends string>({
  control,
  name,
  choices,
  labelOf,
  leadingOf,
  multiple,
  ...words
}: Bound<Values, Output> & ChoiceFieldProps<Choice>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const chosen: unknown[] = [value ?? []].flat();

  function toggle(choice: Choice): void {
    const wasChosen = chosen.includes(choice);
    if (multiple)
      onChange(wasChosen ? chosen.filter((other) => other !== choice) : [...chosen, choice]);
    else onChange(wasChosen && words.optional ? null : choice);
  }

  return (
    <Field {...words} error={fieldState.error?.message}>
      <Row
        wrap
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={words.label}
        style={{ rowGap: 0 }}
      >
        {choices.map((choice) => (
          <Chip
            key={choice}
            role={multiple ? 'checkbox' : 'radio'}
            label={labelOf(choice)}
            leading={leadingOf?.(choice)}
            selected={chosen.includes(choice)}
            onPress={() => toggle(choice)}
          />
        ))}
      </Row>
    </Field>
  );
}
