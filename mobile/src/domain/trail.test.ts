import { bboxHolds } from '@kapitaso/contract/geo';

import { abridged, areaOfTrail, stopsOf } from './trail';

const trailAt = (...hours) =>
  hours.map((hour, index) => ({
    activityId: index === 0 ? null : `sighting ${index}`,
    lat: 14.6 + index / 100,
    lng: 121,
    at: new Date(2027, 0, 8, hour).toISOString(),
    barangay: 'Malaya',
  }));
const numbersOf = (stops) => stops.map(({ number }) => number);

test('stops keep their numbers when the older sightings are left out', () => {
  expect(numbersOf(stopsOf({ trail: trailAt(1, 8, 9), sightings: 300 }))).toEqual([1, 300, 301]);
});

test('a sighting from before the owner last saw the pet is not the latest stop', () => {
  const stops = stopsOf({ trail: trailAt(9, 7), sightings: 1 });
  expect(stops.map(({ latest }) => latest)).toEqual([true, false]);
});

test('an abridged trail is its start and its newest stops', () => {
  const stops = stopsOf({ trail: trailAt(1, 2, 3, 4, 5), sightings: 4 });
  expect(numbersOf(abridged(stops, 3))).toEqual([1, 4, 5]);
  expect(abridged(stops, 5)).toEqual(stops);
});

test.each([[[1]], [[1, 2, 3]]])('the map of a trail at hours %j has room around it', (hours) => {
  const trail = trailAt(...hours);
  const nudged = trail.map(({ lat, lng }) => ({ lat: lat + 0.001, lng: lng - 0.001 }));
  expect(nudged.filter((point) => !bboxHolds(areaOfTrail(trail), point))).toEqual([]);
});
