import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { replies } from '@/services/cache/client';
import { memorialQuery } from '@/services/cache/memorials';

import { useMemorial } from './useMemorial';

const wrapper = ({ children }) => (
  <QueryClientProvider client={replies}>{children}</QueryClientProvider>
);

test('after Manila’s midnight a candle is offered again, and the occasion is over', async () => {
  jest.useFakeTimers({ now: new Date('2027-11-02T23:58:00+08:00') });
  const saved = { candles: 5, litToday: true, occasion: 'undas' };
  replies.setQueryData(memorialQuery('tagpi').queryKey, saved);
  const { result } = renderHook(() => useMemorial('tagpi'), { wrapper });
  expect(result.current.memorial).toEqual(saved);

  await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));
  expect(result.current.memorial).toEqual({ candles: 5, litToday: false, occasion: null });
});
