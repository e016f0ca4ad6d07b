import type { Bbox, Point } from '@kapitaso/contract/geo';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Polyline, type LatLng, type MapPressEvent, type Region } from 'react-native-maps';

import { PhoneMarker } from './PhoneMarker';
import type { MapCanvasProps } from './types';
import { useMapColours } from './useMapColours';
import { centreOf, restingOn } from './viewport';

const GLIDE_MS = 350;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function toRegion(area: Bbox): Region {
  const [west, south, east, north] = area;
  return { ...toLatLng(centreOf(area)), latitudeDelta: north - south, longitudeDelta: east - west };
}

export function PhoneMap({
  ref,
  label,
  initialArea,
  markers,
  trail,
  still = false,
  onMarkerPress,
  onPress,
  onGesture,
  onSettle,
}: MapCanvasProps): ReactElement {
  const colours = useMapColours();
  const [initialRegion] = useState(() => toRegion(initialArea));
  const map = useRef<MapView>(null);
  const aim = useRef<Point | null>(centreOf(initialArea));
  // The native map ignores a move that it is asked for before it is ready.
  const askedEarly = useRef<Bbox | null>(null);
  const progress = useRef({ ready: false, settled: false, inGesture: false });

  useImperativeHandle(
    ref,
    () => ({
      show(area) {
        aim.current = centreOf(area);
        progress.current.inGesture = false;
        if (progress.current.ready) map.current?.animateToRegion(toRegion(area), GLIDE_MS);
        else askedEarly.current = area;
      },
    }),
    [],
  );

  function settle({ latitude: lat, longitude: lng, latitudeDelta, longitudeDelta }: Region): void {
    progress.current.settled = true;
    progress.current.inGesture = false;
    const [up, across] = [latitudeDelta / 2, longitudeDelta / 2];
    const bbox: Bbox = [lng - across, lat - up, lng + across, lat + up];
    onSettle?.(restingOn(aim.current, { centre: { lat, lng }, bbox }));
  }

  function start(): void {
    if (progress.current.ready) return;
    progress.current.ready = true;
    const region = askedEarly.current ? toRegion(askedEarly.current) : initialRegion;
    if (askedEarly.current) map.current?.animateToRegion(region, GLIDE_MS);
    // Apple's map reports no region until it starts drawing.
    if (!progress.current.settled) settle(region);
  }

  function beginGesture(): void {
    aim.current = null;
    if (!progress.current.inGesture) onGesture?.();
    progress.current.inGesture = true;
  }

  function press({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press')
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, still && styles.untouchable]}
      accessible={still}
      role={still ? 'img' : undefined}
      aria-label={label}
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        importantForAccessibility={still ? 'no-hide-descendants' : 'auto'}
        initialRegion={initialRegion}
        scrollEnabled={!still}
        zoomEnabled={!still}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        showsIndoors={false}
        onMapReady={start}
        onRegionChangeStart={(_, { isGesture }) => isGesture && beginGesture()}
        // Apple's map never says that a move is a gesture.
        onPanDrag={beginGesture}
        onDoublePress={beginGesture}
        onRegionChangeComplete={settle}
        onPress={press}
        onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
      >
        {trail && trail.length > 1 && (
          <Polyline
            coordinates={trail.map(toLatLng)}
            strokeColor={colours.trail}
            strokeWidth={4}
            lineJoin="round"
          />
        )}
        {markers?.map((marker) => (
          <PhoneMarker key={marker.id} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
