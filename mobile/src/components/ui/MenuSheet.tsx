import type { ReactElement } from 'react';

import { ListRow, RowGroup, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type Choice = ListRowProps & { onPress: () => void };

/** `false` is left out, so that a choice can be written as `condition && { … }`. */
export type MenuChoice = Choice | false;

interface MenuSheetProps {
  title: string;
  choices: MenuChoice[];
  onClose: () => void;
}

export function MenuSheet({ title, choices, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {choices
          .filter((choice) => choice !== false)
          .map((choice) => (
            <ListRow
              key={choice.title}
              {...choice}
              onPress={() => {
                onClose();
                choice.onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
