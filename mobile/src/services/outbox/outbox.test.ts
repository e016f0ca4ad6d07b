import { Refusal, Unreachable } from '@/domain/failures';
import { devicePhotoName } from '@/domain/photos';
import { announceVerdict } from '@/hooks/verdictNews';
import { showToast } from '@/platform/toast';
import { uploadPhoto } from '@/services/media';
import { setOnline } from '@/stores/connection';
import { addToOutbox, useOutboxStore } from '@/stores/outbox';
import { keepSession } from '@/stores/session';

import { deliver } from './deliver';
import { carryOver, keepOutboxMoving, onVerdict, post, sendOutboxNow } from './sender';
import { discardItem, retractEntry } from './takeBack';

jest.mock('./deliver');
jest.mock('@/services/media');
jest.mock('@/platform/toast');

const about = (dogId) => ({ dogId, dogName: null });
const tag = (id, body = {}) => ({ ...about(id), kind: 'dog', body: { clientId: id, ...body } });
const entry = (dogId, clientId, body = {}) => ({
  ...about(dogId),
  kind: 'activity',
  body: { clientId, type: 'feeding', ...body },
});
const unkindName = new Refusal(422, { code: 'nameNotAllowed', message: '' });
const outbox = () => useOutboxStore.getState();
const deliveries = () => deliver.mock.calls.map(([{ kind, dogId }]) => `${kind} ${dogId}`);
const settle = () => jest.advanceTimersByTimeAsync(0);

function holdNextDelivery() {
  const held = {};
  deliver.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(held, { resolve, reject })),
  );
  return held;
}

onVerdict(announceVerdict);
jest.useFakeTimers();

beforeEach(() => {
  [deliver, uploadPhoto, showToast].forEach((mock) => mock.mockReset());
  useOutboxStore.setState({ items: [], refused: [] });
  keepSession({ userId: 'nena', token: 'token', isAnonymous: true });
});

describe('a feeding behind a refused tag', () => {
  beforeEach(async () => {
    deliver.mockRejectedValueOnce(unkindName);
    post(tag('new'));
    post(entry('new', 'feeding'));
    await sendOutboxNow();
  });

  test('waits, and follows the mended tag', async () => {
    expect(outbox()).toMatchObject({ items: [{ id: 'feeding' }], refused: [{ id: 'new' }] });
    post(tag('new'));
    carryOver('new', about('new'));
    await settle();
    expect(deliveries()).toEqual(['dog new', 'dog new', 'activity new']);
    expect(outbox()).toEqual({ items: [], refused: [] });
  });

  test('goes to the dog that the tag turns out to be', async () => {
    carryOver('new', about('known'));
    await settle();
    expect(deliveries()).toEqual(['dog new', 'activity known']);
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
  held.resolve();
  await settle();
  expect(deliveries()).toEqual(['dog new']);
});

test.each([
  [entry('dog', 'note'), ['activity dog', 'retraction dog']],
  [tag('dog', { kind: 'missingPet', ownerPetId: 'pet' }), ['dog dog', 'withdrawal dog']],
])('a post discarded on its way is taken off the server too (%#)', async (write, sent) => {
  const held = holdNextDelivery();
  post(write);
  discardItem(outbox().items[0]);
  held.resolve();
  await settle();
  expect(deliveries()).toEqual(sent);
  expect(showToast).not.toHaveBeenCalled();
});

test('an entry undone on its way does not come back as refused', async () => {
  const held = holdNextDelivery();
  post(entry('dog', 'feeding'));
  retractEntry('feeding', about('dog'));
  held.reject(new Refusal(422, { code: 'dogDeceased', message: '' }));
  await settle();
  expect(outbox()).toEqual({ items: [], refused: [] });
  expect(showToast).not.toHaveBeenCalled();
});

test('a sighting left by an earlier launch says that the owner is notified', async () => {
  addToOutbox(entry('stray', 'seen', { type: 'sighting' }));
  addToOutbox(entry('pet', 'sighting', { type: 'sighting', withMe: false }));
  await sendOutboxNow();
  expect(showToast.mock.calls).toEqual([[{ message: 'Owner notified' }]]);
});

test('an upload that is always cut is not restarted each time the signal returns', async () => {
  uploadPhoto.mockImplementation(async () => {
    setOnline(false);
    setTimeout(() => setOnline(true), 1000);
    throw new Unreachable();
  });
  addToOutbox(tag('new', { photoKeys: [devicePhotoName('large', 1)] }));
  const stop = keepOutboxMoving();
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  stop();
  expect(uploadPhoto.mock.calls.length).toBeLessThan(15);
  expect(outbox().items).toHaveLength(1);
});
