import '@/i18n/setup';

import { markerPictures } from '@assets/markers';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { animateToRegion } from 'react-native-maps';

import { MapCanvas } from './MapCanvas';
import { shortCount } from './markerArt';
import { markerPicture } from './markerPicture';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));

const QUEZON_CITY = [121, 14.5, 121.25, 14.75];
const CEBU = [123.75, 10.25, 124, 10.5];
const CEBU_REGION = {
  latitude: 10.375,
  longitude: 123.875,
  latitudeDelta: 0.25,
  longitudeDelta: 0.25,
};
const BANTAY = { id: 'a', label: 'Bantay', lat: 14.6, lng: 121.1, look: { kind: 'stray' } };

const onMap = (event, ...details) => fireEvent(screen.getByTestId('native-map'), event, ...details);

function open(props = {}) {
  const ref = createRef();
  const heard = {
    onSettle: jest.fn(),
    onGesture: jest.fn(),
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
  };
  render(<MapCanvas ref={ref} label="Map" initialArea={QUEZON_CITY} {...heard} {...props} />);
  return { ...heard, show: (area) => act(() => ref.current.show(area)) };
}

beforeEach(() => {
  animateToRegion.mockClear();
  Object.assign(Constants, {
    executionEnvironment: 'bare',
    expoConfig: { extra: { hasAndroidMapsKey: true } },
  });
});

test('reports its first view once it is ready', () => {
  const { onSettle } = open();
  onMap('mapReady');
  expect(onSettle.mock.calls).toEqual([
    [{ centre: { lat: 14.625, lng: 121.125 }, bbox: QUEZON_CITY }],
  ]);
});

test('keeps a move that is asked for before the map is ready', () => {
  open().show(CEBU);
  expect(animateToRegion).not.toHaveBeenCalled();
  onMap('mapReady');
  expect(animateToRegion).toHaveBeenCalledWith(CEBU_REGION, expect.any(Number));
});

test('reports the exact centre after show, and the real one after the smallest drag', () => {
  const { show, onSettle, onGesture } = open();
  const aPixelOff = { ...CEBU_REGION, latitude: 10.3752 };
  onMap('mapReady');
  show(CEBU);
  onMap('regionChangeStart', CEBU_REGION, { isGesture: false });
  onMap('regionChangeComplete', aPixelOff);
  expect(onSettle.mock.lastCall[0].centre).toEqual({ lat: 10.375, lng: 123.875 });
  expect(onGesture).not.toHaveBeenCalled();

  onMap('regionChangeStart', CEBU_REGION, { isGesture: Platform.OS === 'android' });
  onMap('panDrag');
  onMap('panDrag');
  onMap('regionChangeComplete', aPixelOff);
  expect(onGesture).toHaveBeenCalledTimes(1);
  expect(onSettle.mock.lastCall[0].centre).toEqual({ lat: 10.3752, lng: 123.875 });
});

test('tells a press on a marker from a press on the ground', () => {
  const { onMarkerPress, onPress } = open({ markers: [BANTAY] });
  const coordinate = { latitude: 14.7, longitude: 121.2 };
  fireEvent.press(screen.getByRole('button', { name: 'Bantay' }));
  onMap('press', { nativeEvent: { action: 'marker-press', coordinate } });
  onMap('press', { nativeEvent: { coordinate } });
  expect(onMarkerPress.mock.calls).toEqual([['a']]);
  expect(onPress.mock.calls).toEqual([[{ lat: 14.7, lng: 121.2 }]]);
});

test('stands a pin on its tip: a picture on Android, a view on iOS', () => {
  open({ markers: [BANTAY] });
  expect(screen.getByLabelText('Bantay').props).toMatchObject(
    Platform.OS === 'android'
      ? { image: markerPictures.stray, anchor: { x: 0.5, y: 0.92 }, tracksViewChanges: false }
      : { centerOffset: { x: 0, y: -21 } },
  );
});

test('joins a trail in order', () => {
  open({ trail: [BANTAY, { lat: 14.7, lng: 121.2 }] });
  expect(screen.getByTestId('native-map-line').props.coordinates).toEqual([
    { latitude: 14.6, longitude: 121.1 },
    { latitude: 14.7, longitude: 121.2 },
  ]);
});

test('a still map is one picture that takes no touches', () => {
  open({ still: true });
  expect(screen.getByRole('img', { name: 'Map' })).toHaveStyle({ pointerEvents: 'none' });
});

test('without a Google key, only Android goes without the map, and can still place a pin', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  const { show, onSettle } = open();
  show(CEBU);
  if (Platform.OS === 'android') {
    expect(screen.queryByTestId('native-map')).toBeNull();
    expect(screen.getByText('This version of the app can’t show the map.')).toBeVisible();
  } else {
    onMap('mapReady');
  }
  expect(onSettle).toHaveBeenLastCalledWith({ centre: { lat: 10.375, lng: 123.875 }, bbox: CEBU });
});

test('Expo Go needs no key', () => {
  Object.assign(Constants, { executionEnvironment: 'storeClient', expoConfig: {} });
  open();
  expect(screen.getByTestId('native-map')).toBeVisible();
});

test('every count and stop has a picture for Android', () => {
  const numbers = [...Array.from({ length: 600 }, (_, n) => n + 1), 4999, 5000, 99_999, 2e6];
  const faces = numbers.flatMap((number) =>
    [0, 1, 2, 3].flatMap((bits) => [
      { selected: bits > 1, look: { kind: 'cluster', count: number, hasMissing: bits % 2 === 1 } },
      { selected: bits > 1, look: { kind: 'trailStop', number, latest: bits % 2 === 1 } },
    ]),
  );
  expect(faces.filter((face) => !(markerPicture(face).name in markerPictures))).toEqual([]);
});

test.each([
  [20, '20', '20'],
  [21, '21', '20+'],
  [999, '999', '500+'],
  [1999, '1.9k', '1k+'],
  [999_999, '999k', '100k+'],
  [1_000_000, '1M', '100k+'],
])('a cluster of %i reads %s, and %s on Android', (count, drawn, pictured) => {
  expect(shortCount(count)).toBe(drawn);
  expect(markerPicture({ look: { kind: 'cluster', count } }).wording).toBe(pictured);
});
