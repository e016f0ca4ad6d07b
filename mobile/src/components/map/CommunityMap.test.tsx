import '@/i18n/setup';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { animateToRegion } from 'react-native-maps';

import { replies } from '@/services/cache/client';
import { markersQuery } from '@/services/cache/maps';

import { CommunityMap } from './CommunityMap';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { hasAndroidMapsKey: true } } },
}));
// Out of focus, the map asks the server nothing and shows what was saved.
jest.mock('expo-router', () => ({ useIsFocused: () => false }));

const CEBU = { latitude: 10.3157, longitude: 123.8854 };
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  const pin = {
    id: 'tagpi',
    name: 'Tagpi',
    status: 'active',
    lat: 14.6,
    lng: 121.02,
    barangay: 'Salapan',
    photoKey: null,
    at: new Date().toISOString(),
  };
  replies.setQueryData(markersQuery([120, 14, 122, 15]).queryKey, { pins: [pin], clusters: [] });
  render(
    <QueryClientProvider client={replies}>
      <CommunityMap link={{ dogId: null, onFollowed: jest.fn() }} />
    </QueryClientProvider>,
  );
  await act(async () => fireEvent(screen.getByTestId('native-map'), 'mapReady'));
});

test('a pin opens its preview, and a tap on the map closes it', async () => {
  await press('Tagpi, Salapan');
  expect(screen.getByText('Active just now')).toBeVisible();
  fireEvent(screen.getByTestId('native-map'), 'press', { nativeEvent: { coordinate: CEBU } });
  expect(screen.queryByText('Active just now')).toBeNull();
});

test('location is read only on request, and a late fix never undoes a pan', async () => {
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  let arrive;
  Location.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  await press('My location');
  fireEvent(screen.getByTestId('native-map'), 'panDrag');
  await act(async () => arrive({ coords: CEBU }));
  expect(animateToRegion).not.toHaveBeenCalled();

  await press('My location');
  expect(animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(CEBU.latitude);
});

test.each([
  [false, null, /isn’t allowed to see your location/],
  [true, null, /No GPS signal/],
  [true, { coords: { latitude: 25.2, longitude: 55.3 } }, /outside the Philippines/],
])('with permission %s and the fix %j, it explains %s', async (granted, fix, words) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getCurrentPositionAsync.mockResolvedValue(fix);
  await press('My location');
  expect(screen.getByText(words)).toBeVisible();
  expect(animateToRegion).not.toHaveBeenCalled();
});
