import { z } from 'zod';

export const barangaySchema = z.object({ code: z.string(), name: z.string(), city: z.string() });
export type Barangay = z.infer<typeof barangaySchema>;

/** GET /barangays/suggest */
export const barangaySuggestionsSchema = z.object({
  match: barangaySchema.nullable(),
  nearby: z.array(barangaySchema),
});
export type BarangaySuggestions = z.infer<typeof barangaySuggestionsSchema>;

/** GET /barangays/outlines?bbox=; empty for a view wider than a town. Rings hold [lng, lat]. */
export const barangayOutlineSchema = barangaySchema.extend({
  rings: z.array(z.array(z.tuple([z.number(), z.number()]))),
});
export type BarangayOutline = z.infer<typeof barangayOutlineSchema>;
