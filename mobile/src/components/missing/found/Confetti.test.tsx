import { act, render, screen } from '@testing-library/react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import { Confetti } from './Confetti';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('confetti falls once, and then leaves nothing on the screen', () => {
  useReducedMotion.setState(false);
  render(<Confetti />);
  expect(screen.toJSON()).not.toBeNull();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.toJSON()).toBeNull();
});

test('there is none for somebody who has asked for less motion', () => {
  useReducedMotion.setState(true);
  render(<Confetti />);
  expect(screen.toJSON()).toBeNull();
});
