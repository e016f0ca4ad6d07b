import { read, write } from '../../../jest/scriptedNetwork';

import { disk, Paths } from 'expo-file-system';
import { AccessibilityInfo } from 'react-native';

import { Refusal, Unreachable } from '@/domain/failures';
import { devicePhotoName } from '@/domain/photos';
import { announceVerdict } from '@/hooks/outbox/verdictNews';
import { setOnline } from '@/stores/connection';
import { addToOutbox, useOutboxStore } from '@/stores/outbox';
import { keepSession } from '@/stores/session';

import { carryOver, keepOutboxMoving, onVerdict, post, sendOutboxNow } from './sender';
import { discardItem, retractEntry } from './takeBack';

const about = (dogId) => ({ dogId, dogName: null });
const tag = (id, body = {}) => ({ ...about(id), kind: 'dog', body: { clientId: id, ...body } });
const entry = (dogId, clientId, body = {}) => ({
  ...about(dogId),
  kind: 'activity',
  body: { clientId, type: 'feeding', ...body },
});
const unkindName = new Refusal(422, { code: 'nameNotAllowed', message: '' });
const outbox = () => useOutboxStore.getState();
const deliveries = () => write.mock.calls.map(([method, path]) => `${method} ${path}`);
const toasts = AccessibilityInfo.announceForAccessibility;
const accepted = { id: 'id', dogId: 'id', photoKeys: [], conditions: [] };
const settle = () => jest.advanceTimersByTimeAsync(0);

function holdNextDelivery() {
  const held = {};
  write.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(held, { resolve, reject })),
  );
  return held;
}

onVerdict(announceVerdict);
jest.useFakeTimers();

beforeEach(() => {
  toasts.mockClear();
  read.mockResolvedValue(accepted);
  write.mockReset().mockResolvedValue(accepted);
  useOutboxStore.setState({ items: [], refused: [] });
  keepSession({ userId: 'nena', token: 'token', isAnonymous: true });
});

describe('a feeding behind a refused tag', () => {
  beforeEach(async () => {
    write.mockRejectedValueOnce(unkindName);
    post(tag('new'));
    post(entry('new', 'feeding'));
    await sendOutboxNow();
  });

  test('waits, and follows the mended tag', async () => {
    expect(outbox()).toMatchObject({ items: [{ id: 'feeding' }], refused: [{ id: 'new' }] });
    post(tag('new'));
    carryOver('new', about('new'));
    await settle();
    expect(deliveries()).toEqual(['POST /dogs', 'POST /dogs', 'POST /dogs/new/activities']);
    expect(outbox()).toEqual({ items: [], refused: [] });
  });

  test('goes to the dog that the tag turns out to be', async () => {
    carryOver('new', about('known'));
    await settle();
    expect(deliveries()).toEqual(['POST /dogs', 'POST /dogs/known/activities']);
  });

  test('is discarded with it', () => {
    discardItem(outbox().refused[0]);
    expect(outbox()).toEqual({ items: [], refused: [] });
  });
});

test('an entry undone while its dog is unsent costs no request', async () => {
  const held = holdNextDelivery();
  post(tag('new'));
  post(entry('new', 'feeding'));
  retractEntry('feeding', about('new'));
  held.resolve(accepted);
  await settle();
  expect(deliveries()).toEqual(['POST /dogs']);
});

test.each([
  [entry('dog', 'note'), ['POST /dogs/dog/activities', 'DELETE /activities/note']],
  [tag('dog', { kind: 'missingPet', ownerPetId: 'pet' }), ['POST /dogs', 'DELETE /dogs/dog']],
])('a post discarded on its way is taken off the server too (%#)', async (posted, sent) => {
  const held = holdNextDelivery();
  post(posted);
  discardItem(outbox().items[0]);
  held.resolve(accepted);
  await settle();
  expect(deliveries()).toEqual(sent);
  expect(toasts).not.toHaveBeenCalled();
});

test('an entry undone on its way does not come back as refused', async () => {
  const held = holdNextDelivery();
  post(entry('dog', 'feeding'));
  retractEntry('feeding', about('dog'));
  await settle();
  held.reject(new Refusal(422, { code: 'dogDeceased', message: '' }));
  await settle();
  expect(outbox()).toEqual({ items: [], refused: [] });
  expect(toasts).not.toHaveBeenCalled();
});

test('a sighting left by an earlier launch says that the owner is notified', async () => {
  addToOutbox(entry('stray', 'seen', { type: 'sighting' }));
  addToOutbox(entry('pet', 'sighting', { type: 'sighting', withMe: false }));
  await sendOutboxNow();
  expect(toasts.mock.calls).toEqual([['Owner notified']]);
});

test('an upload that is always cut is not restarted each time the signal returns', async () => {
  write.mockImplementation(async () => {
    setTimeout(() => setOnline(true), 1000);
    throw new Unreachable();
  });
  const photo = devicePhotoName('large', 1);
  disk.set(`${Paths.document}/photos/${photo}`, 1);
  addToOutbox(tag('new', { photoKeys: [photo] }));
  const stop = keepOutboxMoving();
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  stop();
  expect(deliveries()).toContain('POST /media');
  expect(deliveries().length).toBeLessThan(15);
  expect(outbox().items).toHaveLength(1);
});
