import { z } from 'zod';

import { dogSchema } from './dogs';
import { bboxQueryField } from './fields';

export const viewportQuerySchema = z.object({ bbox: bboxQueryField });

/** Holds what the preview card shows, so that choosing a pin needs no request. */
const mapPinSchema = dogSchema
  .pick({ id: true, lat: true, lng: true, status: true, name: true, barangay: true })
  .extend({
    photoKey: z.string().nullable(),
    /** Last seen for a missing pet, last activity for a stray. */
    at: z.string(),
  });
export type MapPin = z.infer<typeof mapPinSchema>;

const mapClusterSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  /** How many of `count` are missing pets. */
  missing: z.number(),
  /** Holds every dog counted: zoom to it, or list it with GET /dogs?bbox=. */
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
});
export type MapCluster = z.infer<typeof mapClusterSchema>;

/** GET /map */
export const mapMarkersSchema = z.object({
  pins: z.array(mapPinSchema),
  clusters: z.array(mapClusterSchema),
});
export type MapMarkers = z.infer<typeof mapMarkersSchema>;
