import type { ReactElement } from 'react';
import { View } from 'react-native';

const GRID = 24;

/** Three pieces of kibble, the bowl and its foot, with the rounding of their tops and bottoms. */
const PARTS = [
  { x: 3.6, y: 5.6, width: 5, height: 5, top: 2.5, bottom: 2.5 },
  { x: 9.5, y: 2.6, width: 5, height: 5, top: 2.5, bottom: 2.5 },
  { x: 15.4, y: 5.6, width: 5, height: 5, top: 2.5, bottom: 2.5 },
  { x: 1, y: 12, width: 22, height: 8.5, top: 0.5, bottom: 8 },
  { x: 7, y: 19, width: 10, height: 3, top: 0, bottom: 1 },
];

/** The icon for feeding. Ionicons has only a crossed knife and fork, which reads as "close". */
export function Bowl({ size, colour }: { size: number; colour: string }): ReactElement {
  const unit = size / GRID;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {PARTS.map(({ x, y, width, height, top, bottom }, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: x * unit,
            top: y * unit,
            width: width * unit,
            height: height * unit,
            borderTopLeftRadius: top * unit,
            borderTopRightRadius: top * unit,
            borderBottomLeftRadius: bottom * unit,
            borderBottomRightRadius: bottom * unit,
            backgroundColor: colour,
          }}
        />
      ))}
    </View>
  );
}
