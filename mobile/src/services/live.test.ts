import { keepLive, watchLive } from './live';

jest.useFakeTimers();

test('a slow opening counts as a gap, and a change of interest is one message', async () => {
  const socket = { readyState: 0, send: jest.fn(), close() {} };
  global.WebSocket = Object.assign(
    jest.fn(() => socket),
    { OPEN: 1 },
  );
  const listener = jest.fn();
  const stop = keepLive();
  const leave = watchLive({ dogIds: ['tagpi'] }, listener);

  await jest.advanceTimersByTimeAsync(5000);
  socket.readyState = 1;
  socket.onopen();
  socket.onmessage({ data: '{"type":"subscribed"}' });
  expect(listener.mock.calls).toEqual([[{ type: 'reconnected' }]]);

  leave();
  watchLive({ dogIds: ['puti'] }, listener);
  watchLive({ dogIds: ['puti'] }, listener);
  await jest.advanceTimersByTimeAsync(0);
  expect(socket.send.mock.calls.map(([text]) => JSON.parse(text).dogIds)).toEqual([
    ['tagpi'],
    ['puti'],
  ]);
  stop();
});
