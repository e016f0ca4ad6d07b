// Free of zod, so that screens which only show these words load no validator.

export const DOG_KINDS = ['stray', 'missingPet'] as const;
export type DogKind = (typeof DOG_KINDS)[number];

export const DOG_STATUSES = ['active', 'missing', 'found', 'deceased', 'hidden'] as const;
export type DogStatus = (typeof DOG_STATUSES)[number];

export const SEXES = ['m', 'f', 'unknown'] as const;
export type Sex = (typeof SEXES)[number];

export const COAT_COLOURS = [
  'black',
  'brown',
  'tan',
  'cream',
  'white',
  'grey',
  'brindle',
  'spotted',
] as const;
export type CoatColour = (typeof COAT_COLOURS)[number];

export const TEMPERAMENTS = ['friendly', 'shy', 'wary', 'aggressive', 'unknown'] as const;
export type Temperament = (typeof TEMPERAMENTS)[number];

export const CONDITIONS = ['injured', 'thin', 'mange', 'pregnant', 'nursing', 'collared'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const LOGGED_ACTIVITY_TYPES = ['tagNote', 'feeding', 'vetVisit', 'sighting'] as const;
export type LoggedActivityType = (typeof LOGGED_ACTIVITY_TYPES)[number];

export const ACTIVITY_TYPES = [...LOGGED_ACTIVITY_TYPES, 'named', 'found', 'deceased'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const REPORT_REASONS = ['incorrectInfo', 'incorrectSighting', 'fraud', 'abuse'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const LANGUAGES = ['en', 'fil'] as const;
export type Language = (typeof LANGUAGES)[number];

export const PHOTO_SIZES = ['card', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
