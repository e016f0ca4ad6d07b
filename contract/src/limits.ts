export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Counted in code points, so an emoji is one. */
export const TEXT_LIMITS = {
  dogName: 40,
  displayName: 40,
  marks: 120,
  note: 280,
  description: 500,
  reportNote: 500,
  remembrance: 500,
  story: 2000,
  search: 60,
} as const;

export const PHOTO_LIMITS = { perPost: 4, longestSidePx: 1600, bytes: 2 * 1024 * 1024 } as const;

export const POLL_RULES = {
  options: 5,
  winningVotes: 20,
  openMs: 7 * DAY_MS,
  shortestName: 2,
  longestName: 20,
} as const;

export const SIGN_IN_RULES = { codeDigits: 6, wrongCodes: 5, validMs: 15 * MINUTE_MS } as const;

export const LOOK_ALIKE_RULES = { radiusM: 2000, alertsPerDay: 3 } as const;

export const PAGE_SIZE = 20;
export const LAST_NUMBERED_PAGE = 500;
export const ANONYMOUS_TAGS_PER_DAY = 5;
export const DUPLICATE_RADIUS_M = 150;
export const CONDITION_SHOWN_MS = 14 * DAY_MS;
export const FOUND_IN_FEED_MS = 7 * DAY_MS;
export const FOLLOW_ALERT_GAP_MS = 10 * MINUTE_MS;
export const REPORTERS_TO_HIDE = 3;
export const DEATH_CONFIRMATIONS = 3;
export const MOST_MAP_MARKERS = 300;
export const MOST_WATCHED_DOGS = 100;
