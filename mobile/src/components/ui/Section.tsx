import type { ReactElement, ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** The small uppercase label of a settings group. */
  minor?: boolean;
  children: ReactNode;
}

export function Section({ title, minor, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Text
        role="heading"
        variant={minor ? 'overline' : 'subheading'}
        colour={minor ? 'muted' : 'text'}
      >
        {title}
      </Text>
      {children}
    </Column>
  );
}
