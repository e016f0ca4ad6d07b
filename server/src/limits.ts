/** Limits against floods. Those by IP address are far higher: whole neighbourhoods share one. */
export const PRODUCTION_LIMITS = {
  ipRequestsPerMinute: 20_000,
  ipSignUpsPerHour: 600,
  ipSockets: 2000,
  userReadsPerMinute: 1200,
  userWritesPerMinute: 120,
  userUploadsPerHour: 200,
  mailsToOneAddressPerHour: 5,
  socketMessagesPerMinute: 240,
  /** A socket with more than this waiting to be read is dropped. */
  socketBacklogBytes: 64 * 1024,
  /** Link previews and posters that may queue to be drawn. */
  picturesWaiting: 32,
};

export type Limits = typeof PRODUCTION_LIMITS;
