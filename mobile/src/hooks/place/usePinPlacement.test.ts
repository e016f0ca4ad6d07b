import { act, renderHook } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { usePinPlacement } from './usePinPlacement';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const METRO_MANILA = { lat: expect.closeTo(14.6, 1), lng: expect.closeTo(121, 1) };
let fixArrives;

async function openMap() {
  const { result } = renderHook(() => usePinPlacement({ current: null }, null));
  await act(async () => {});
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise(
      (resolve) =>
        (fixArrives = (latitude, longitude) =>
          act(async () => resolve({ coords: { latitude, longitude } }))),
    ),
  );
});

test('one exact fix places the pin', async () => {
  const placement = await openMap();
  await fixArrives(10.3157, 123.8854);
  expect(placement.current).toMatchObject({
    fix: 'ready',
    view: { centre: { lat: 10.3157, lng: 123.8854 } },
  });
  expect(Location.getCurrentPositionAsync.mock.calls).toEqual([[{ accuracy: 4, maximumAge: 0 }]]);
});

test('a late fix does not move a pin that the user has placed', async () => {
  const placement = await openMap();
  act(() => placement.current.moveTo({ lat: 14.59951, lng: 120.98422 }));
  await fixArrives(10.3157, 123.8854);
  expect(placement.current.view.centre).toEqual({ lat: 14.59951, lng: 120.98422 });
});

test('with permission denied the position is never read', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect((await openMap()).current).toMatchObject({
    fix: 'denied',
    view: { centre: METRO_MANILA },
  });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a fix that hangs is given up after five seconds', async () => {
  const placement = await openMap();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(placement.current).toMatchObject({ fix: 'unavailable', view: { centre: METRO_MANILA } });
});

test('a fix outside the Philippines is not used', async () => {
  const placement = await openMap();
  await fixArrives(25.2048, 55.2708);
  expect(placement.current).toMatchObject({ fix: 'abroad', view: { centre: METRO_MANILA } });
});
