import { homecomingOf, isCurrentReport, openReportOf } from './missingReports';

const report = (id, status, ownerPetId = 'bantay') => ({ id, status, ownerPetId });

test.each([
  ['its linked profile', report('a', 'missing'), [], 'a'],
  ['none, if found since the list came', report('a', 'found'), [report('a', 'missing')], undefined],
  ['a hidden one, which has no profile', undefined, [report('a', 'hidden')], 'a'],
  ['one that it has no link to', report('a', 'found'), [report('b', 'missing')], 'b'],
  ['never another pet’s', undefined, [report('b', 'missing', 'tagpi')], undefined],
])('a pet’s open report is %s', (_, linked, listed, id) => {
  expect(openReportOf('bantay', linked, listed)?.id).toBe(id);
});

test('a found report stays in My Aspins for a week', () => {
  const found = { status: 'found', foundAt: '2027-01-01T00:00:00Z' };
  const days = ['2027-01-07T23:59:00Z', '2027-01-08T00:00:00Z'];
  expect(days.map((day) => isCurrentReport(found, new Date(day)))).toEqual([true, false]);
});

test.each([
  ['2027-01-01T00:00:20Z', 1, 'minutes'],
  ['2027-01-01T00:59:59Z', 59, 'minutes'],
  ['2027-01-02T23:00:00Z', 47, 'hours'],
  ['2027-01-10T05:00:00Z', 9, 'days'],
])('lost at New Year and found at %s is %i %s away', (foundAt, count, unit) => {
  const trail = ['Malaya', 'Sikatuna Village', 'Malaya'].map((barangay, index) => ({
    barangay,
    at: `2027-01-01T00:00:0${index}Z`,
  }));
  expect(homecomingOf({ trail, sightings: 2 }, foundAt)).toEqual({
    away: { count, unit },
    sightings: 2,
    barangays: 2,
  });
});
