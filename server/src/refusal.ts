import type { ErrorCode } from '@kapitaso/contract/errors';
import { ANONYMOUS_TAGS_PER_DAY, PHOTO_LIMITS, POLL_RULES } from '@kapitaso/contract/limits';

const REASONS: Record<ErrorCode, string> = {
  unauthorized: 'This needs a valid token.',
  forbidden: 'You are not allowed to do this.',
  signInRequired: 'Sign in with your e-mail address to do this.',
  banned: 'A moderator has stopped this account from posting.',
  ownerOnly: 'Only the person who posted this dog can do this.',
  authorOnly: 'Only its author can change this.',
  notFound: 'This is not here, or not any more.',
  idTaken: 'This clientId belongs to another record.',
  tooLarge: 'The request is too large.',
  photoTooLarge: `A photo can be at most ${PHOTO_LIMITS.bytes / 2 ** 20} MB.`,
  invalid: 'The request is not valid.',
  photoUnknown: 'The server has no such photo of yours. Upload it again.',
  photoUnreadable: 'This is not a whole JPEG photo.',
  photoTooManyPixels: `A photo can be at most ${PHOTO_LIMITS.longestSidePx} px on its longest side.`,
  outsidePhilippines: 'The pin must be in the Philippines.',
  barangayRequired: 'Choose the barangay that the pin is in.',
  barangayUnknown: 'No barangay has this code.',
  nameNotAllowed: 'Please choose a kinder name.',
  nameLocked: 'The neighbours name this dog by vote, and a name won in a poll never changes.',
  dogDeceased: 'This dog has passed away. You can leave a remembrance in Alaala.',
  dateInFuture: 'The date cannot be in the future.',
  alreadyMissing: 'This pet already has an open missing report.',
  alreadyFound: 'Good news: this pet is already home.',
  signInFailed: 'This link or code is wrong, used or expired.',
  pollClosed: 'This poll has closed.',
  pollFull: `This poll already has ${POLL_RULES.options} names.`,
  alreadySuggested: 'You have already suggested a name in this poll.',
  alreadyVoted: 'You have already voted in this poll.',
  tooManyRequests: 'Too many requests. Try again shortly.',
  tooManyMails: 'Too many sign-in mails went to this address. Try again later.',
  dailyTagLimit: `Without an account you can tag ${ANONYMOUS_TAGS_PER_DAY} dogs a day. Sign in, or wait until tomorrow.`,
  serverError: 'Something went wrong on our side.',
  unavailable: 'The server cannot reach its database. Try again shortly.',
  storageFull: 'The server has run out of storage. Try again later.',
};

/** A rule's "no". The error handler turns it into a reply, with the status that its code has. */
export class Refusal extends Error {
  override name = 'Refusal';
  retryAfterMs: number | undefined;

  constructor(
    readonly code: ErrorCode,
    message = REASONS[code],
  ) {
    super(message);
  }

  retryAfter(ms: number): this {
    this.retryAfterMs = ms;
    return this;
  }
}
