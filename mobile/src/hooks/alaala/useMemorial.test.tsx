import { read, write } from '../../../jest/scriptedNetwork';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { Unreachable } from '@/domain/failures';
import { replies } from '@/services/cache/client';
import { keys } from '@/services/cache/keys';
import { memorialQuery } from '@/services/cache/memorials';
import { undoPassing, useOwnPetsStore } from '@/stores/private/pets';
import { keepSession } from '@/stores/session';

import { useDeathReport, useDeathUndo } from './useDeath';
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

describe('the private pet behind a missing report', () => {
  const told = { story: 'Sampung taon.', passedOn: null };
  const memorial = { ...told, dog: { id: 'report' }, canEdit: true };
  const pet = () => useOwnPetsStore.getState().pets[0];
  const settle = () => act(() => jest.advanceTimersByTimeAsync(10));

  beforeEach(() => {
    jest.useFakeTimers();
    keepSession({ userId: 'nena', token: 'token', isAnonymous: false });
    replies.clear();
    useOwnPetsStore.setState({ pets: [{ id: 'pet', publicDogId: 'report', farewell: null }] });
    replies.setQueryData(keys.profile('report'), { ownerPetId: 'pet' });
    read.mockRejectedValue(new Unreachable());
    write.mockResolvedValue({ status: 'deceased' });
  });

  test('passes away with it, and is back when that is undone', async () => {
    const { result } = renderHook(() => [useDeathReport('report'), useDeathUndo(memorial)], {
      wrapper,
    });
    await act(() => result.current[0](told));
    expect(pet().farewell).toMatchObject(told);

    await act(() => result.current[1].mutateAsync());
    expect(pet()).toMatchObject({ farewell: null, publicDogId: 'report' });
  });

  test('follows a memorial whose reply was lost, once', async () => {
    read.mockImplementation(async () => ({ ...memorial, candles: read.mock.calls.length }));
    const { result } = renderHook(() => useMemorial('report'), { wrapper });
    await settle();
    expect(pet().farewell).toMatchObject(told);

    undoPassing(pet());
    void result.current.query.refetch();
    await settle();
    expect(pet().farewell).toBeNull();
  });
});
