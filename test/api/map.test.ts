import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { bboxAround, widenBbox, type Bbox, type Point } from '@kapitaso/contract/geo';
import type { MapMarkers } from '@kapitaso/contract/map';

import { barangayName, freshPlace, northOf, streetAround } from '../support/places';
import { idsOf, openTown, times } from '../support/town';

const { server, nobody, member, moderator } = await openTown();

const mapOf = (bbox: Bbox): Promise<MapMarkers> => nobody.get(`/map?bbox=${bbox}`);
const townAround = (point: Point) => widenBbox(bboxAround(point, 5000));
const dogsIn = ({ pins, clusters }: MapMarkers) =>
  clusters.reduce((sum, { count }) => sum + count, pins.length);

describe('the map', () => {
  it("shows a street's dogs as pins with their preview, even on the very same spot", async () => {
    const owner = await member();
    const place = freshPlace();
    const stray = await owner.tag({ ...place, name: 'Tagpi' });
    const pet = await owner.reportMissing(place);
    await owner.tag(northOf(place, 600));

    const { pins, clusters } = await mapOf(streetAround(place));
    const shared = { lat: place.lat, lng: place.lng, barangay: barangayName(place) };
    expect(clusters).toEqual([]);
    expect(new Set(pins)).toEqual(
      new Set([
        {
          ...shared,
          id: stray.id,
          status: 'active',
          name: 'Tagpi',
          photoKey: stray.photoKeys[0],
          at: stray.lastActivityAt,
        },
        {
          ...shared,
          id: pet.id,
          status: 'missing',
          name: 'Bantay',
          photoKey: pet.photoKeys[0],
          at: pet.lastSeenAt,
        },
      ]),
    );
  });

  it('keeps true counts through every change, before and after the job folds it in', async () => {
    const [owner, judge] = [await member(), await moderator()];
    const place = { ...freshPlace(), lat: 7.07, lng: 125.6 };
    const [moved, died, hidden, stays] = await times(4, () => owner.tag(place));
    const pet = await owner.reportMissing(place);
    const rule = (action: string) => judge.post(`/moderation/dogs/${hidden.id}`, { action });

    for (const [change, count, missing] of [
      [() => owner.log(stays, 'feeding'), 5, 1],
      [() => owner.post(`/dogs/${pet.id}/found`), 4, 0],
      [() => owner.see(moved, freshPlace()), 3, 0],
      [() => rule('hide'), 2, 0],
      [() => rule('restore'), 3, 0],
      [() => owner.reportDeath(died), 2, 0],
    ] as const) {
      await change();
      const atOnce = await mapOf(townAround(place));
      expect(atOnce, String(change)).toMatchObject({
        pins: [],
        clusters: [{ lat: place.lat, lng: place.lng, count, missing }],
      });
      await server.jobs.runDue();
      expect(await mapOf(townAround(place))).toEqual(atOnce);
    }

    await rule('hide');
    expect(await mapOf(townAround(place))).toMatchObject({
      pins: [{ id: stays.id }],
      clusters: [],
    });
  });

  it('accounts for every dog of a crowd at any zoom, in at most 300 markers', async () => {
    const tagger = await member();
    const centre = { ...freshPlace(), lat: 10.31, lng: 123.89 };
    const photoKeys = [await tagger.upload()];
    await times(340, (index) => {
      const reach = index < 310 ? index / 100_000 : (index - 309) / 100;
      return tagger.tag({
        ...centre,
        photoKeys,
        lat: centre.lat + reach * Math.sin(index),
        lng: centre.lng + reach * Math.cos(index),
      });
    });
    const visible = (await nobody.list('/dogs')).filter(({ status }) => status !== 'found');
    const countIn = ([west, south, east, north]: Bbox) =>
      visible.filter(({ lat, lng }) => lng >= west && lng < east && lat >= south && lat < north)
        .length;

    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 5, max: 21 }),
        fc.integer({ min: -900, max: 900 }),
        async (zoom, offset) => {
          const view = widenBbox(bboxAround(northOf(centre, offset), 2 ** zoom));
          const markers = await mapOf(view);
          expect(dogsIn(markers)).toBe(countIn(view));
          expect(markers.pins.length + markers.clusters.length).toBeLessThanOrEqual(300);
          for (const { count, bbox } of markers.clusters) expect(count).toBe(countIn(bbox));
        },
      ),
      { seed: 6, numRuns: 60 },
    );

    expect(dogsIn(await mapOf([-180, -90, 180, 90]))).toBe(visible.length);
    const [cluster] = (await mapOf(streetAround(centre))).clusters;
    expect(new Set(idsOf(await nobody.list(`/dogs?bbox=${cluster.bbox}`))).size).toBe(
      cluster.count,
    );
  });

  it.each(['', '1,2,3', '121,14,120,15', 'a,b,c,d', '0,0,200,100'])(
    'refuses the bbox "%s"',
    async (bbox) => {
      await expect(nobody.get(`/map?bbox=${bbox}`)).rejects.toThrow('422 invalid: bbox');
    },
  );
});
