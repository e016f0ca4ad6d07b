import type { Ring, Sources } from './sources';
import type { Town } from './towns';

/** Steps of about 55 m, which is finer than the coastline itself. */
const STEPS_PER_DEGREE = 2000;
/** About 25 km². Smaller holes in the land are mostly rivers, drawn too coarsely to show. */
const SMALLEST_LAKE_DEGREES2 = 0.002;
/** A circle scores 1, and a river next to nothing. */
const LEAST_LAKE_ROUNDNESS = 0.2;

/** The first zoom at which the map names a town of at least this many people. */
const TOWN_ZOOMS = [
  [400_000, 5],
  [150_000, 7],
  [50_000, 8],
  [0, 10],
] as const;
const VILLAGE_ZOOM = 12;

type Label = [name: string, lng: number, lat: number, fromZoom: number];

interface Atlas {
  stepsPerDegree: number;
  land: number[][];
  lakes: number[][];
  labels: Label[];
}

const steps = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE);

const edgesOf = (ring: Ring): [Ring[number], Ring[number]][] =>
  ring.slice(1).map((to, index) => [ring[index] ?? to, to]);

function isLake(ring: Ring): boolean {
  const edges = edgesOf(ring);
  const area = Math.abs(edges.reduce((sum, [a, b]) => sum + a[0] * b[1] - b[0] * a[1], 0)) / 2;
  const shore = edges.reduce((sum, [a, b]) => sum + Math.hypot(b[0] - a[0], b[1] - a[1]), 0);
  return area > SMALLEST_LAKE_DEGREES2 && (4 * Math.PI * area) / shore ** 2 > LEAST_LAKE_ROUNDNESS;
}

/** Each point as its step from the one before: small numbers, which compress well. */
function packRing(ring: Ring): number[] {
  const flat = ring.slice(1).flat().map(steps);
  return flat.map((value, index) => value - (flat[index - 2] ?? 0));
}

/** In the order in which they claim room on the map. */
function deriveLabels(towns: Town[]): Label[] {
  const named = towns.flatMap((town) =>
    town.places.map((place, index) => {
      const isCapital = place.name === 'Manila' && town.city === 'Manila';
      const isTown = isCapital || (index === 0 && town.name === town.city);
      const zoom = TOWN_ZOOMS.find(([people]) => isTown && place.population >= people)?.[1];
      return {
        ...place,
        name: isTown ? town.city.replace(/(?<!Quezon) City$/, '') : place.name,
        zoom: zoom ?? VILLAGE_ZOOM,
        // Only the larger towns are ordered by size: the rest compress better side by side.
        weight: isCapital ? Infinity : Number(zoom && zoom < 10 ? place.population : 0),
      };
    }),
  );
  return named
    .sort((a, b) => a.zoom - b.zoom || b.weight - a.weight)
    .map(({ name, lng, lat, zoom }) => [name, steps(lng), steps(lat), zoom]);
}

export function deriveAtlas({ coastline, landWithLakes }: Sources, towns: Town[]): Atlas {
  return {
    stepsPerDegree: STEPS_PER_DEGREE,
    land: coastline.flatMap((island) => island.slice(0, 1)).map(packRing),
    lakes: landWithLakes.flatMap((island) => island.slice(1).filter(isLake)).map(packRing),
    labels: deriveLabels(towns),
  };
}
