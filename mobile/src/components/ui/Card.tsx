import type { ReactElement } from 'react';

import { themedStyles } from '@/design/theme';
import { corner, shadow } from '@/design/tokens';

import { Column, type StackProps } from './Stack';

export function Card({ style, ...rest }: StackProps): ReactElement {
  return <Column style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((colours) => ({
  card: {
    backgroundColor: colours.card,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colours.border,
    boxShadow: shadow.card,
    overflow: 'hidden',
  },
}));
