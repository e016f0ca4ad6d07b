// react-native-maps throws on import without its native module. Find the map by its test id and
// fire the library's events at it: fireEvent(screen.getByTestId('native-map'), 'mapReady').
import { createContext, use, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export const animateToRegion = jest.fn();

const MarkerPress = createContext(undefined);

export default function MapView({ ref, children, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return (
    <View testID="native-map" {...props}>
      <MarkerPress value={props.onMarkerPress}>{children}</MarkerPress>
    </View>
  );
}

export function Marker(props) {
  const onMarkerPress = use(MarkerPress);
  const nativeEvent = {
    action: 'marker-press',
    id: props.identifier,
    coordinate: props.coordinate,
  };
  return <Pressable {...props} onPress={() => onMarkerPress?.({ nativeEvent })} />;
}

export function Polyline(props) {
  return <View testID="native-map-line" {...props} />;
}
