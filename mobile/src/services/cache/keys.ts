/** A query's key starts with one of these, so that a change to a dog reaches all that shows it. */
export const keys = {
  feed: ['feed'],
  /** Lists of dogs other than the feed, which may be refetched at any time. */
  dogLists: ['dogLists'],
  account: ['account'],
  dog: (dogId: string): string[] => ['dog', dogId],
  profile: (dogId: string): string[] => ['dog', dogId, 'profile'],
  activity: (dogId: string, filter: string): string[] => ['dog', dogId, 'activity', filter],
} as const;
