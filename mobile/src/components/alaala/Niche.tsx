import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Photo } from '@/components/ui/Photo';
import { brand } from '@/design/tokens';

import { Ornament } from './Ornament';

const DRAWING_WIDTH = 200;
const TALLNESS = 1.2;
const RIM = 1.5;
/** Any wider, and a thumbnail looks soft. */
const THUMB_WIDTH = 80;

function arch(width: number, foot: number): ViewStyle {
  return {
    width,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    borderBottomLeftRadius: foot,
    borderBottomRightRadius: foot,
  };
}

interface NicheProps {
  photo: string | null | undefined;
  width: number;
  label?: string;
}

/** A portrait under an arch with a gold rim, as in a chapel's wall. */
export function Niche({ photo, width, label }: NicheProps): ReactElement {
  const gap = Math.round(width / 32);
  const inner = width - 2 * (gap + RIM);
  return (
    <View
      style={[arch(width, 6 + gap), { padding: gap, borderWidth: RIM, borderColor: brand.candle }]}
    >
      <View style={[arch(inner, 5), { height: Math.floor(inner * TALLNESS), overflow: 'hidden' }]}>
        {photo ? (
          <Photo
            photo={photo}
            label={label}
            size={width > THUMB_WIDTH ? 'card' : 'thumb'}
            style={{ flex: 1 }}
          />
        ) : (
          <Ornament name="asleep" scale={inner / DRAWING_WIDTH} />
        )}
      </View>
    </View>
  );
}
