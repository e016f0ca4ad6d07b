import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Column } from '@/components/ui/Stack';
import { usePalette } from '@/design/theme';
import { corner } from '@/design/tokens';

export function PetAvatar({ photo, side }: { photo: string | null; side: number }): ReactElement {
  const backgroundColor = usePalette().accentSoft;
  const circle = { width: side, height: side, borderRadius: corner.pill };
  if (photo) return <Photo photo={photo} size="thumb" style={circle} />;
  return (
    <Column align="center" style={[circle, { justifyContent: 'center', backgroundColor }]}>
      <Icon name="paw" size={Math.round(side * 0.45)} colour="accentText" />
    </Column>
  );
}
