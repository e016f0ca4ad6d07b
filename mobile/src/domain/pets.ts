import type { CoatColour, Sex } from '@kapitaso/contract/vocabulary';

export interface PetFarewell {
  story: string;
  /** A calendar day, YYYY-MM-DD. */
  passedOn: string | null;
  at: string;
}

/** The user's own pet. It never leaves the device. */
export interface PrivatePet {
  id: string;
  name: string;
  photo: string | null;
  /** A calendar day, YYYY-MM-DD. */
  birthday: string | null;
  sex: Sex;
  colours: CoatColour[];
  marks: string;
  breed: string;
  /** For the owner alone, such as the vet or allergies: never offered for publishing. */
  notes: string;
  /** The pet's latest missing report. */
  publicDogId: string | null;
  farewell: PetFarewell | null;
  createdAt: string;
}

/** What the owner fills in. */
export type PetDetails = Omit<PrivatePet, 'id' | 'publicDogId' | 'farewell' | 'createdAt'>;
