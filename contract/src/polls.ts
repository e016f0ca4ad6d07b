import { z } from 'zod';

import { problem } from './fields';
import { POLL_RULES } from './limits';
import { cleanLine, countCharacters } from './text';

function isPollName(name: string): boolean {
  const length = countCharacters(name);
  return (
    length >= POLL_RULES.shortestName &&
    length <= POLL_RULES.longestName &&
    /^\p{L}[\p{L}\p{M} ]*$/u.test(name)
  );
}

/** POST /polls/:id/options and POST /polls/:id/votes */
export const pollNameSchema = z.object({
  name: z
    .string()
    .overwrite(cleanLine)
    .refine(
      isPollName,
      problem('pollName', 'A name has 2 to 20 characters: letters and spaces only.'),
    ),
});

export const pollSchema = z.object({
  id: z.string(),
  status: z.enum(['open', 'closed']),
  closesAt: z.string(),
  /** In the order suggested. */
  options: z.array(z.object({ name: z.string(), votes: z.number() })),
  myVote: z.string().nullable(),
  mySuggestion: z.string().nullable(),
  winner: z.string().nullable(),
});
export type Poll = z.infer<typeof pollSchema>;
