import { act, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { Candle } from './Candle';

const [, setReducedMotion] = AccessibilityInfo.addEventListener.mock.calls.find(
  ([event]) => event === 'reduceMotionChanged',
);

test('a flame moves only while it is lit and in view, and never against the phone’s setting', async () => {
  jest.useFakeTimers();
  let moving = false;
  jest
    .spyOn(Animated, 'loop')
    .mockReturnValue({ start: () => (moving = true), stop: () => (moving = false) });

  await renderAsync(<Candle lit={false} flickers />);
  expect(moving).toBe(false);
  await screen.rerenderAsync(<Candle lit flickers />);
  expect(moving).toBe(true);
  await act(async () => setReducedMotion(true));
  expect(moving).toBe(false);
  await act(async () => setReducedMotion(false));
  expect(moving).toBe(true);
  await screen.rerenderAsync(<Candle lit flickers={false} />);
  expect(moving).toBe(false);
});
