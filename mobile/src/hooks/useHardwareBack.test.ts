import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn(() => true) }));

test('Android’s back button steps back, but not while another screen is in front', () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const isPressTaken = () => [...listeners].some((listener) => listener());
  const hasButton = Platform.OS === 'android';
  const stepBack = jest.fn();

  const { rerender } = renderHook(() => useHardwareBack(stepBack));
  expect(isPressTaken()).toBe(hasButton);

  useIsFocused.mockReturnValue(false);
  rerender();
  expect(isPressTaken()).toBe(false);
  expect(stepBack).toHaveBeenCalledTimes(hasButton ? 1 : 0);
});
