import { z } from 'zod';

import { barangayCodeField, optionalLine, problem } from './fields';
import { TEXT_LIMITS } from './limits';
import { barangaySchema } from './places';
import { LANGUAGES } from './vocabulary';

const LONGEST_EMAIL = 254;

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (email) => email.length <= LONGEST_EMAIL && z.regexes.email.test(email),
    problem('email', 'This is not an e-mail address.'),
  );

export const signInCodeField = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine((code) => /^\d{6}$/.test(code), problem('code', 'The code has 6 digits.'));

/** POST /session/anonymous and POST /auth/verify answer with this. */
export const sessionSchema = z.object({ userId: z.string(), token: z.string() });
export type Session = z.infer<typeof sessionSchema>;

/** POST /auth/magic-link */
export const magicLinkRequestSchema = z.object({
  email: emailField,
  language: z.enum(LANGUAGES).optional(),
});

/** POST /auth/link takes this and names the address behind it, using nothing up. */
export const linkTokenSchema = z.object({ token: z.string().trim().min(1).max(200) });
export const linkOwnerSchema = z.object({ email: z.string() });
export type LinkOwner = z.infer<typeof linkOwnerSchema>;

/** POST /auth/verify */
export const signInProofSchema = z.union(
  [linkTokenSchema, z.object({ email: emailField, code: signInCodeField })],
  'Give the token of a link, or an e-mail address and its 6-digit code.',
);
export type SignInProof = z.input<typeof signInProofSchema>;

/** A sighting of one's own missing pet always reaches the inbox, whatever is chosen here. */
const alertChoicesSchema = z.object({
  followedDogs: z.boolean(),
  pollResults: z.boolean(),
  lookAlikes: z.boolean(),
  sightingEmails: z.boolean(),
});
export type AlertChoices = z.infer<typeof alertChoicesSchema>;

/** GET and PATCH /account answer with this. */
export const accountSchema = z.object({
  userId: z.string(),
  isAnonymous: z.boolean(),
  role: z.enum(['user', 'moderator']),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  homeBarangay: z.string().nullable(),
  /** `homeBarangay` with its names. */
  home: barangaySchema.nullable(),
  language: z.enum(LANGUAGES),
  alerts: alertChoicesSchema,
  mutedPeople: z.number(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountChangeSchema = z.object({
  displayName: optionalLine(TEXT_LIMITS.displayName),
  homeBarangay: barangayCodeField.nullish(),
  language: z.enum(LANGUAGES).optional(),
  alerts: alertChoicesSchema.partial().optional(),
});
export type AccountChange = z.input<typeof accountChangeSchema>;

/** PUT /account/push-token */
export const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\x21-\x7e]{1,1024}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
