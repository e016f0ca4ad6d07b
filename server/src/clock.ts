/** The server's only source of time. */
export interface Clock {
  now(): Date;
}

export function shift(instant: Date, ms: number): Date {
  return new Date(instant.getTime() + ms);
}

/** When something happened, by a device's word. Phones have wrong clocks, so never after `now`. */
export function happenedAt(claimed: string | null | undefined, now: Date): Date {
  return claimed ? new Date(Math.min(Date.parse(claimed), now.getTime())) : now;
}

/** Gives a time from PostgreSQL's JSON the form that every other time in a reply has. */
export function inUtc(instant: string): string {
  return new Date(instant).toISOString();
}
