import type { CoatColour } from '@kapitaso/contract/vocabulary';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/design/theme';
import { coatSwatches, corner } from '@/design/tokens';

export function CoatSwatch({ colour }: { colour: CoatColour }): ReactElement {
  const styles = useStyles();
  const [ground, marking] = coatSwatches[colour];
  return (
    <View style={[styles.swatch, { backgroundColor: ground }]}>
      {marking &&
        [0, 1].map((mark) => (
          <View
            key={mark}
            style={[
              colour === 'brindle' ? styles.stripe : styles.spot,
              { backgroundColor: marking },
            ]}
          />
        ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  swatch: {
    width: 16,
    height: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    overflow: 'hidden',
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colours.outline,
    transform: [{ rotate: '30deg' }],
  },
  stripe: { width: 2, height: 16 },
  spot: { width: 4, height: 5, borderRadius: corner.pill },
}));
