/** A query's key starts with one of these, so that a change to a dog reaches all that shows it. */
export const keys = {
  feed: ['feed'],
  /** Lists of dogs other than the feed, which may be refetched at any time. */
  dogLists: ['dogLists'],
  memorialLists: ['dogLists', 'memorials'],
  account: ['account'],
  inbox: ['inbox'],
  dog: (dogId: string): string[] => ['dog', dogId],
  profile: (dogId: string): string[] => ['dog', dogId, 'profile'],
  activities: (dogId: string): string[] => ['dog', dogId, 'activity'],
  activity: (dogId: string, filter: string): string[] => ['dog', dogId, 'activity', filter],
} as const;
