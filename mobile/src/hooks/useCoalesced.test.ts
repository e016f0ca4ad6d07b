import { renderHook } from '@testing-library/react-native';

import { useCoalesced } from './useCoalesced';

test('a steady stream of events neither restarts a slow task nor goes unanswered', async () => {
  jest.useFakeTimers({ now: 0 });
  const soon = renderHook(() => useCoalesced(200)).result.current;
  const starts = [];
  const slowFetch = () => {
    starts.push(Date.now());
    return new Promise((resolve) => setTimeout(resolve, 3000));
  };
  for (let event = 0; event < 6; event++) {
    soon(slowFetch);
    await jest.advanceTimersByTimeAsync(500);
  }
  await jest.advanceTimersByTimeAsync(60_000);
  expect(starts).toEqual([200, 3400]);
});
