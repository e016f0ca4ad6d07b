import type { Point } from '@kapitaso/contract/geo';
import L from 'leaflet';

import atlas from './atlas.json';

/** In the pixels of zoom 0. */
export interface Shape {
  points: L.Point[];
  bounds: L.Bounds;
}

interface Place extends Point {
  name: string;
  fromZoom: number;
}

const PIXELS_PER_KM = 256 / 40_000;

/** Cuts every corner, by `km` at most, since a simplified shore is all spikes. */
function soften(ring: L.Point[], km: number): L.Point[] {
  return ring.flatMap((from, index) => {
    const to = ring[index + 1] ?? ring[0] ?? from;
    const cut = to
      .subtract(from)
      .multiplyBy(Math.min(0.25, (km * PIXELS_PER_KM) / from.distanceTo(to)));
    return [from.add(cut), to.subtract(cut)];
  });
}

/** `steps` holds each corner as its change of longitude and latitude from the one before. */
function unpack(steps: number[], cutsKm: number[]): Shape {
  const corners: L.Point[] = [];
  for (let at = 0, lng = 0, lat = 0; at < steps.length; at += 2) {
    lng += (steps[at] ?? 0) / atlas.stepsPerDegree;
    lat += (steps[at + 1] ?? 0) / atlas.stepsPerDegree;
    corners.push(L.CRS.EPSG3857.latLngToPoint(L.latLng(lat, lng), 0));
  }
  return { points: cutsKm.reduce(soften, corners), bounds: L.bounds(corners) };
}

export const islands = atlas.land.map((ring) => unpack(ring, [0.15]));
export const lakes = atlas.lakes.map((ring) => unpack(ring, [1, 0.5, 0.25]));

/** The most important first. */
export const places = atlas.labels.map(([name, lng, lat, fromZoom]): Place => ({
  name: String(name),
  lng: Number(lng) / atlas.stepsPerDegree,
  lat: Number(lat) / atlas.stepsPerDegree,
  fromZoom: Number(fromZoom),
}));
