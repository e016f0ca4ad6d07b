import mark from '@assets/brand/mark.svg';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Logo({ side = 36 }: { side?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image source={mark} style={{ width: side, height: side }} />
    </View>
  );
}
