import { z } from 'zod';

/** GET /config: what the app needs to know of its operator's settings. */
export const serverInfoSchema = z.object({
  publicUrl: z.string(),
  mapTileUrl: z.string().nullable(),
  mapTileCredit: z.string().nullable(),
  pushEnabled: z.boolean(),
  supportEmail: z.string(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
