/** Every code the server refuses with, and its HTTP status. */
export const ERROR_STATUS = {
  unauthorized: 401,

  forbidden: 403,
  signInRequired: 403,
  banned: 403,
  ownerOnly: 403,
  authorOnly: 403,

  notFound: 404,

  idTaken: 409,

  tooLarge: 413,
  photoTooLarge: 413,

  invalid: 422,
  photoUnknown: 422,
  photoUnreadable: 422,
  photoTooManyPixels: 422,
  outsidePhilippines: 422,
  barangayRequired: 422,
  barangayUnknown: 422,
  nameNotAllowed: 422,
  nameLocked: 422,
  dogDeceased: 422,
  dateInFuture: 422,
  alreadyMissing: 422,
  alreadyFound: 422,
  signInFailed: 422,
  pollClosed: 422,
  pollFull: 422,
  alreadySuggested: 422,
  alreadyVoted: 422,

  tooManyRequests: 429,
  tooManyMails: 429,
  dailyTagLimit: 429,

  serverError: 500,
  unavailable: 503,
  storageFull: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorReply {
  /** A newer server may send a code that this build does not know. */
  code: ErrorCode | (string & {});
  message: string;
}

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUS, code);
}
