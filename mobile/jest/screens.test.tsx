import './device';
import { launch, network, newPasserBy, postAs, press, town, type } from './phone';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';

import { deviceStoresLoaded } from '@/stores/deviceStore';
import { useOwnPetsStore } from '@/stores/private/pets';
import { dropSession, keepSession } from '@/stores/session';

const ROUTES = getMockContext('./app')
  .keys()
  .map((file) => file.replace(/^\.\/|(\/index)?\.tsx?$/g, ''))
  .filter((route) => !/_layout|native-intent/.test(route));

const dog = (name, screen = '') => `/dogs/${town[name].id}${screen}`;
const pet = (name, farewell) => ({
  ...{ id: name.toLowerCase(), name, farewell, photo: null, birthday: '2020-02-29', sex: 'f' },
  ...{ breed: 'Aspin', colours: ['tan'], marks: '', notes: '', publicDogId: null },
  createdAt: '2026-01-01T00:00:00Z',
});

/** A link, words of the screen's content, then each button to press and the words that it brings. */
const TOUR = [
  ['/', 'Bantay', ['My barangay', 'Which is your barangay?', 'radio']],
  [`/map?dog=${town.stray.id}`, 'Tagpi'],
  ['/pets', 'Choco'],
  ['/alaala', 'Lolo Puti'],
  [
    '/account',
    /@kapitaso.test/,
    [/Language/, 'Bawat aso, may kapitbahay.'],
    [/Delete account/, /be undone/],
    [/Sign out/, 'Sign out?'],
  ],
  ['/inbox', /New sighting of Bantay/],
  ['/moderation', 'She is a girl.'],
  ['/outbox', 'Everything is sent'],
  ['/tag', 'Set the pin on the map'],
  [
    dog('stray'),
    'Sleeps by the bakery.',
    ['Log care', 'Vet visit'],
    ['Add note', 'Injured'],
    ['More options', 'Mark as deceased'],
    ['Photo 1 of 1', null],
  ],
  [dog('stray', '/edit'), 'Temperament'],
  [dog('stray', '/report'), 'Incorrect sighting'],
  [dog('stray', '/farewell'), /Tagpi/],
  [dog('unnamed', '/poll'), 'Ube', ['Suggest a name', 'Bantay']],
  [dog('missing'), 'Near the chapel.', ['Mark as Found', 'Cancel']],
  [dog('missing', '/correct'), /pin confirmed/],
  [dog('neighbours', '/sighting'), 'Set the pin on the map'],
  [dog('found', '/found'), 'Kidlat is home!'],
  [dog('dead', '/memorial'), 'Mabait siya sa lahat.', ['Leave a remembrance', '0/500']],
  ['/pets/new', 'Birthday'],
  ['/pets/choco', 'Aspin', [/Delete/, 'Cancel']],
  ['/pets/choco/edit', 'Feb 29, 2020'],
  ['/pets/choco/reminder', 'Medication'],
  ['/pets/choco/missing', 'Set the pin on the map'],
  ['/pets/choco/farewell', /Choco/],
  ['/pets/brownie/memorial', 'She waited at the gate.'],
  ['/verify?token=spent', /is signed in as/],
  ['/no/such/screen', 'Go to the feed'],
];
const BEFORE_SIGNING_IN = [
  ['/start', 'Every dog has a neighbour.'],
  ['/sign-in', 'Send me a code'],
];

const routeOf = (link) => {
  const path = link.replace(/^\/|\?.*/g, '');
  const matches = (route) =>
    new RegExp(`^${route.replace(/\(tabs\)\/?/, '').replace('[id]', '(?!new$)[^/]+')}$`).test(path);
  return ROUTES.find((route) => route !== '+not-found' && matches(route)) ?? '+not-found';
};
const named = (stops) =>
  stops.map(([link, words, ...sheets]) => [routeOf(link), link, words, sheets]);

/** A phone refuses text that is outside a Text. */
function looseText(node, inText = false) {
  if (typeof node === 'string') return inText ? [] : [node];
  return (node.children ?? []).flatMap((child) => looseText(child, inText || node.type === 'Text'));
}

async function see(words) {
  await screen.findAllByText(words);
  expect([screen.toJSON()].flat().flatMap((root) => looseText(root))).toEqual([]);
}

const openModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

async function visit(_route, link, words, sheets) {
  launch('./app', link);
  await see(words);
  for (const [button, sheetWords, role] of sheets) {
    await press(button, role);
    await see(sheetWords ?? words);
    expect(openModals()).toHaveLength(1);
    act(() => openModals()[0].props.onRequestClose());
    expect(openModals()).toHaveLength(0);
  }
}

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeAll(() => void require('@/components/deferred/screens'));

beforeEach(async () => {
  await deviceStoresLoaded();
  keepSession({ ...town.owner, isAnonymous: false });
  const farewell = { story: 'She waited at the gate.', passedOn: null, at: '2026-06-01T00:00:00Z' };
  useOwnPetsStore.setState({ pets: [pet('Choco', null), pet('Brownie', farewell)] });
  complaints.forEach((spy) => spy.mockClear());
});

afterEach(() => expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]));

test('the tour leaves no route out', () => {
  const toured = [...TOUR, ...BEFORE_SIGNING_IN].map(([link]) => routeOf(link));
  expect(new Set(toured)).toEqual(new Set(ROUTES));
});

test.each(named(TOUR))('%s shows its content and opens its sheets', visit);

test.each(named(BEFORE_SIGNING_IN))('%s greets a new user', (...stop) => {
  dropSession('new');
  return visit(...stop);
});

test('a dog is tagged with the camera and the GPS, and its photo reaches the server', async () => {
  launch('./app', '/tag');
  await press('Camera');
  await screen.findByLabelText('Photo 1 of 1');
  await press(/Set the pin on the map/);
  await press('Confirm pin');
  await type(/Search/, 'lahug');
  await press(/Lahug/);
  await type('Note', 'Limps a little.');
  await press('Tag this dog');
  await see('Limps a little.');
  const posted = () =>
    network.answered
      .filter(({ path }) => /^\/(media|dogs)$/.test(path))
      .filter(({ method }) => method === 'POST');
  await waitFor(() => expect(posted()).toMatchObject([{ status: 201 }, { status: 201 }]));
});

test('a sheet over a sheet is one modal on iOS, and both give way to another screen', async () => {
  launch('./app', dog('stray'));
  await press('Seen here');
  await press(/Set the pin on the map/);
  await see('Where exactly?');
  expect(openModals()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  act(() => router.navigate('/pets/choco'));
  expect(openModals()).toHaveLength(0);
  act(() => router.back());
  await see('Set the pin on the map');
});

test('a shared link opens its dog, whose photos leave the phone once it is hidden', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  keepSession({ ...(await newPasserBy()), isAnonymous: true });
  launch('./app', `https://kapitaso.example/d/${town.doubted.id}?fbclid=1`);
  await see('Anino');
  await waitFor(() => expect(network.isWatching(town.doubted.id)).toBe(true));
  await postAs(town.owner, `/moderation${dog('doubted')}`, { action: 'hide' });
  await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(1));
});
