import { useRef, type ReactElement, type TouchEvent } from 'react';

import type { SwipeDownProps } from './SwipeDown';

const heightOf = (event: TouchEvent): number => event.changedTouches.item(0).clientY;

export function SwipeDown({ onMove, onRelease, children }: SwipeDownProps): ReactElement {
  const start = useRef(0);
  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', touchAction: 'none' }}
      onTouchStart={(event) => (start.current = heightOf(event))}
      onTouchMove={(event) => onMove(heightOf(event) - start.current)}
      onTouchEnd={(event) => onRelease(heightOf(event) - start.current)}
    >
      {children}
    </div>
  );
}
