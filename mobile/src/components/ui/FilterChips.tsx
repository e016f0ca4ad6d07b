import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from './Chip';
import { Row } from './Stack';

interface FilterChipsProps<Choice> {
  label: string;
  choices: readonly Choice[];
  chosen: Choice;
  labelOf: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
}

/** One row of chips, of which exactly one is on. */
export function FilterChips<Choice extends string>({
  label,
  choices,
  chosen,
  labelOf,
  onChoose,
}: FilterChipsProps<Choice>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
    >
      <Row role="radiogroup" aria-label={label} style={{ gap: 6 }}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={labelOf(choice)}
            selected={choice === chosen}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
