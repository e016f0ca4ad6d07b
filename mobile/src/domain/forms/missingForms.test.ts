import { draftFromPet, missingFormSchema } from './missingForms';

const place = {
  lat: 14.64652,
  lng: 121.06012,
  barangay: { code: '1381300122', name: 'Teachers Village East', city: 'Quezon City' },
};
const pet = {
  name: 'Bantay',
  photo: 'device~1~a.jpg',
  birthday: '2021-03-14',
  sex: 'm',
  colours: ['brown'],
  marks: 'Tag reads 0917 123 4567',
  breed: 'Aspin',
  notes: 'Allergic to chicken',
};
const parse = (fields) => missingFormSchema().safeParse({ ...draftFromPet(pet), place, ...fields });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T04:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('a report takes the pet’s looks, masked, and neither birthday nor notes', () => {
  expect(parse().data).toEqual({
    name: 'Bantay',
    sex: 'm',
    colours: ['brown'],
    marks: 'Tag reads •••',
    description: 'Aspin',
    photoKeys: [pet.photo],
    place,
    lastSeenAt: '2027-01-08T04:00:00.000Z',
  });
});

test.each([
  ['lastSeenAt', '2027-01-08T05:00:00Z', 'futureDate'],
  ['lastSeenAt', '0027-01-08T05:00:00Z', 'invalid'],
  ['lastSeenAt', null, 'required'],
  ['description', ' \n', 'required'],
  ['photoKeys', [], 'photo'],
])('%s of %j is refused as "%s"', (name, value, problem) => {
  expect(parse({ [name]: value }).error.issues).toMatchObject([
    { path: [name], params: { problem } },
  ]);
});
