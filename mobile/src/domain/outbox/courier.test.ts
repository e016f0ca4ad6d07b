import { Refusal, Unreachable } from '@/domain/failures';
import { devicePhotoName } from '@/domain/photos';
import {
  addToOutbox,
  discardFromOutbox,
  hurryOutbox,
  recordVerdict,
  replaceOutboxPhoto,
  useOutboxStore,
} from '@/stores/outbox';

import { createCourier } from './courier';
import { typedTextOf } from './items';

const photo = devicePhotoName('a', 1);
const refusal = (status, code, retryAfterMs = null) =>
  new Refusal(status, { code, message: code }, retryAfterMs);
const queue = (dogId, clientId, body = {}) =>
  addToOutbox({
    kind: 'activity',
    dogId,
    dogName: null,
    body: { clientId, type: 'feeding', ...body },
  });
const waitingIds = () => useOutboxStore.getState().items.map(({ id }) => id);

let world, courier, clock;
const deliveredIds = () => world.deliver.mock.calls.map(([item]) => item.id);

beforeEach(() => {
  useOutboxStore.setState({ items: [], refused: [] });
  clock = 1000;
  world = {
    items: () => useOutboxStore.getState().items,
    record: recordVerdict,
    upload: jest.fn(async () => 'key'),
    deliver: jest.fn(async () => {}),
    now: () => clock,
  };
  courier = createCourier(world);
});
afterEach(() => jest.useRealTimers());

test('a refused item shows its reason, keeps its text and does not block the next', async () => {
  queue('dog', 'A', { note: 'Limping' });
  queue('dog', 'B');
  world.deliver.mockRejectedValueOnce(refusal(422, 'dogDeceased'));
  await courier.sendDue();

  expect(deliveredIds()).toEqual(['A', 'B']);
  expect(waitingIds()).toEqual([]);
  const [refused] = useOutboxStore.getState().refused;
  expect([refused.objection.code, typedTextOf(refused)]).toEqual(['dogDeceased', 'Limping']);
});

test.each([new Unreachable(), refusal(500, 'serverError'), refusal(401, 'unauthorized')])(
  '%p holds back that dog alone, until the backoff is over',
  async (error) => {
    queue('one', 'A');
    queue('one', 'B');
    queue('two', 'C');
    world.deliver.mockRejectedValueOnce(error);
    await courier.sendDue();
    expect(waitingIds()).toEqual(['A', 'B']);

    clock += 1000;
    await courier.sendDue();
    expect(deliveredIds()).toEqual(['A', 'C', 'A', 'B']);
  },
);

test('a request that hangs is overtaken by another dog’s item', async () => {
  jest.useFakeTimers();
  queue('one', 'A');
  queue('two', 'B');
  world.deliver.mockReturnValueOnce(new Promise(() => {}));
  void courier.sendDue();
  await jest.advanceTimersByTimeAsync(3000);
  expect(waitingIds()).toEqual(['A']);
});

test('a 409 on a resend counts as sent', async () => {
  queue('dog', 'A');
  world.deliver.mockRejectedValueOnce(refusal(409, 'idTaken'));
  await courier.sendDue();
  expect(useOutboxStore.getState()).toEqual({ items: [], refused: [] });
});

test('a photo is uploaded once, and again only if the server has lost it', async () => {
  queue('dog', 'A', { photoKeys: [photo] });
  world.upload.mockResolvedValueOnce('old').mockResolvedValueOnce('new');
  world.deliver
    .mockRejectedValueOnce(new Unreachable())
    .mockRejectedValueOnce(refusal(422, 'photoUnknown'));
  for (let round = 0; round < 3; round++) {
    hurryOutbox();
    await courier.sendDue();
  }
  expect(world.deliver.mock.calls.map(([item]) => item.body.photoKeys)).toEqual([
    ['old'],
    ['old'],
    ['new'],
  ]);
  expect(waitingIds()).toEqual([]);
});

test('a refused photo keeps its item until the user replaces it', async () => {
  queue('dog', 'A', { photoKeys: [photo] });
  world.upload.mockRejectedValueOnce(refusal(422, 'photoUnreadable'));
  await courier.sendDue();
  hurryOutbox();
  await courier.sendDue();
  expect(world.upload).toHaveBeenCalledTimes(1);
  expect(useOutboxStore.getState().items[0].objection).toMatchObject({
    code: 'photoUnreadable',
    photo,
  });

  replaceOutboxPhoto('A', photo, devicePhotoName('b', 2));
  hurryOutbox();
  await courier.sendDue();
  expect(world.upload).toHaveBeenLastCalledWith(devicePhotoName('b', 2));
  expect(waitingIds()).toEqual([]);
});

test('a tag over the daily limit waits for as long as the server says', async () => {
  queue('dog', 'A');
  world.deliver.mockRejectedValueOnce(refusal(429, 'dailyTagLimit', 3_600_000));
  await courier.sendDue();
  clock += 3_599_999;
  await courier.sendDue();
  expect(waitingIds()).toEqual(['A']);
  clock += 1;
  await courier.sendDue();
  expect(waitingIds()).toEqual([]);
});

test('an item that needs an account waits for sign-in', async () => {
  queue('dog', 'A');
  world.deliver.mockRejectedValueOnce(refusal(403, 'signInRequired'));
  await courier.sendDue();
  expect(useOutboxStore.getState().items).toMatchObject([
    { dueAt: null, objection: { code: 'signInRequired' } },
  ]);
});

test('an item discarded while its photo uploads is never sent', async () => {
  queue('dog', 'A', { photoKeys: [photo] });
  world.upload.mockImplementation(async () => {
    discardFromOutbox('A');
    return 'key';
  });
  await courier.sendDue();
  expect(deliveredIds()).toEqual([]);
});
