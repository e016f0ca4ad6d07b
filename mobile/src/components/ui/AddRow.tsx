import type { ReactElement } from 'react';

import { themedStyles } from '@/design/theme';
import { corner } from '@/design/tokens';

import { Button, type ButtonProps } from './Button';

/** The dashed row that stands where one more thing would go. */
export function AddRow(props: ButtonProps): ReactElement {
  return <Button look="quiet" icon="add-circle" style={useStyles().row} {...props} />;
}

const useStyles = themedStyles((colours) => ({
  row: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.outline,
    borderRadius: corner.card,
  },
}));
