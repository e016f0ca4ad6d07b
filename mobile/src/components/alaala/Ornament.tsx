import asleep from '@assets/ornaments/asleep.svg';
import candle from '@assets/ornaments/candle.svg';
import flame from '@assets/ornaments/flame.svg';
import garland from '@assets/ornaments/garland.svg';
import glow from '@assets/ornaments/glow.svg';
import moon from '@assets/ornaments/moon.svg';
import rooftops from '@assets/ornaments/rooftops.svg';
import sprig from '@assets/ornaments/sprig.svg';
import stars from '@assets/ornaments/stars.svg';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

const ORNAMENTS = {
  asleep: { source: asleep, width: 200, height: 240 },
  candle: { source: candle, width: 80, height: 100 },
  flame: { source: flame, width: 80, height: 100 },
  garland: { source: garland, width: 220, height: 56 },
  glow: { source: glow, width: 80, height: 100 },
  moon: { source: moon, width: 64, height: 48 },
  rooftops: { source: rooftops, width: 460, height: 64 },
  sprig: { source: sprig, width: 200, height: 28 },
  stars: { source: stars, width: 460, height: 260 },
};

interface OrnamentProps {
  name: keyof typeof ORNAMENTS;
  scale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Ornament({ name, scale = 1, style }: OrnamentProps): ReactElement {
  const { source, width, height } = ORNAMENTS[name];
  return (
    <View aria-hidden style={[{ alignSelf: 'center', pointerEvents: 'none' }, style]}>
      <Image source={source} style={{ width: width * scale, height: height * scale }} />
    </View>
  );
}
