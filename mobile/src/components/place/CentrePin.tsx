import { useRef, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { brand, corner, shadow, size } from '@/design/tokens';

interface Offset {
  x: number;
  y: number;
}

const STEM = 14;

/** The pin being placed. Its tip is the centre of the map; dragged, it reports how far it went. */
export function CentrePin({ onDrop }: { onDrop: (offset: Offset) => void }): ReactElement {
  const [offset] = useState(() => new Animated.ValueXY());
  const grabbedAt = useRef<Offset>({ x: 0, y: 0 });
  const travelled = ({ nativeEvent }: GestureResponderEvent): Offset => ({
    x: nativeEvent.pageX - grabbedAt.current.x,
    y: nativeEvent.pageY - grabbedAt.current.y,
  });
  const recentre = (): void => offset.setValue({ x: 0, y: 0 });

  return (
    <Animated.View
      aria-hidden
      testID="pin"
      style={[styles.pin, { transform: offset.getTranslateTransform() }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        grabbedAt.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      }}
      onResponderMove={(event) => offset.setValue(travelled(event))}
      onResponderTerminate={recentre}
      onResponderRelease={(event) => {
        onDrop(travelled(event));
        recentre();
      }}
    >
      <View style={styles.head}>
        <Icon name="paw" colour="onAccent" />
      </View>
      <View style={styles.stem} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -size.touch / 2,
    marginTop: -size.touch - STEM,
    alignItems: 'center',
  },
  head: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 3,
    borderColor: brand.white,
    backgroundColor: brand.mango,
    boxShadow: shadow.floating,
  },
  stem: {
    width: 5,
    height: STEM,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: brand.white,
    backgroundColor: brand.ink,
  },
});
