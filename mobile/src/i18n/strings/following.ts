import type { Strings } from '@/i18n/pairs';

export const following = {
  follow: ['Follow', 'I-follow'],
  following: ['Following', 'Fina-follow'],
  started: {
    stray: [
      'You’ll hear when a neighbour checks in.',
      'Sasabihan ka kapag may kumumusta sa kanya.',
    ],
    missingPet: [
      'You’ll hear of sightings, and when they’re home.',
      'Sasabihan ka kapag may nakakita, at kapag nakauwi na siya.',
    ],
  },
  stopped: ['You’ve stopped following.', 'Hindi mo na siya fina-follow.'],
} as const satisfies Strings;
