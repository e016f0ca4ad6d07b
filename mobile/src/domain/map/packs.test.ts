import { bboxAround, bboxHolds } from '@kapitaso/contract/geo';

import { areInTheClear, degreesOf, viewFraming, widthOf } from './mapAreas';
import { patchTogether } from './mapMarkers';
import { closerView, countTogether, gatherPacks } from './packs';

const HERE = { lat: 14.5, lng: 121.5 };
const pin = (id, metresEast = 0, status = 'active') => ({
  id,
  status,
  lat: HERE.lat,
  lng: HERE.lng + degreesOf(metresEast),
});
const packOf = (...pins) => gatherPacks({ pins, clusters: [] }, 1)[0];
const cell = { ...HERE, count: 900, missing: 3, bbox: [121, 14, 122, 15] };

test.each([1, 30, 500, 100_000])('markers %d m apart count every dog once', (metres) => {
  const pins = Array.from({ length: 200 }, (_, n) =>
    pin(`${n}`, n ** 1.5, n % 10 ? 'active' : 'missing'),
  );
  const packs = gatherPacks({ pins, clusters: [cell] }, degreesOf(metres));
  expect(countTogether(packs)).toMatchObject({ count: 1100, missing: 23 });

  const places = packs
    .filter(({ missing }) => !missing)
    .map(({ lng }) => lng)
    .sort();
  expect(places.filter((lng, n) => lng - places[n - 1] < degreesOf(metres))).toEqual([]);
  const reordered = gatherPacks({ pins: pins.reverse(), clusters: [cell] }, degreesOf(metres));
  expect(reordered).toEqual(packs);
});

test('a missing pet keeps its own pin where a stray would be counted in', () => {
  const counts = (neighbour) =>
    gatherPacks({ pins: [pin('a'), neighbour], clusters: [] }, degreesOf(100)).map(
      ({ count }) => count,
    );
  expect(counts(pin('b', 60))).toEqual([2]);
  expect(counts(pin('b', 60, 'missing'))).toEqual([1, 1]);
  expect(counts(pin('b', 10, 'missing'))).toEqual([2]);
});

test('a tap zooms in for as long as that can take a pack apart', () => {
  const town = bboxAround(HERE, 3000);
  expect(closerView(packOf(pin('a'), pin('b', 3)), town)).toBeNull();

  const neighbours = packOf(pin('a'), pin('b', 80));
  const closer = closerView(neighbours, town);
  expect(neighbours.pins.every((one) => bboxHolds(closer, one))).toBe(true);
  expect(closerView(neighbours, closer)).toBeNull();

  expect(widthOf(closerView(cell, town))).toBeLessThan(widthOf(town) / 2);
});

test('a framed trail lies clear of the controls and the preview card', () => {
  const trail = [HERE, { lat: 14.51, lng: 121.503 }, { lat: 14.48, lng: 121.49 }];
  const street = bboxAround(HERE, 200);
  expect(areInTheClear(trail, street)).toBe(false);
  const [west, south, east, north] = viewFraming(trail, street);
  expect(areInTheClear(trail, [west - 1e-6, south - 1e-6, east + 1e-6, north + 1e-6])).toBe(true);
});

test('an area is pieced together from saved replies, with no dog counted twice', () => {
  const [west, middle, east] = [pin('west', -800), pin('middle'), pin('east', 800)];
  const around = (centre, ...pins) => ({
    area: bboxAround(centre, 900),
    markers: { pins, clusters: [] },
  });
  const province = { area: [120, 13, 123, 16], markers: { pins: [], clusters: [cell] } };
  const streets = [around(west, west, middle), around(east, middle, east)];

  const { pins, clusters } = patchTogether(bboxAround(HERE, 900), [province, ...streets]);
  expect(pins.map(({ id }) => id).sort()).toEqual(['east', 'middle', 'west']);
  expect(clusters).toEqual([]);
  expect(patchTogether([120, 14, 123, 17], [...streets, province])).toEqual(province.markers);
  expect(patchTogether([123, 10, 124, 11], streets)).toBeNull();
});
