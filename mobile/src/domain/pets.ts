import type { CoatColour, Sex } from '@kapitaso/contract/vocabulary';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';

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

interface Age {
  unit: 'days' | 'weeks' | 'months' | 'years';
  count: number;
}

function wholeMonthsSince(born: Date, now: Date): number {
  const months = differenceInCalendarMonths(now, born);
  return addMonths(born, months) > now ? months - 1 : months;
}

/** In the unit that a vet would use: a puppy's vaccines go by weeks. */
export function ageOn(birthday: string, now: Date): Age {
  const born = parseISO(birthday);
  const months = wholeMonthsSince(born, now);
  if (months >= 12) return { unit: 'years', count: Math.floor(months / 12) };
  if (months >= 4) return { unit: 'months', count: months };
  const days = Math.max(0, differenceInCalendarDays(now, born));
  return days >= 14
    ? { unit: 'weeks', count: Math.floor(days / 7) }
    : { unit: 'days', count: days };
}

/** Zero on the day itself. A 29 February birthday falls on the 28th in other years. */
export function daysToBirthday(birthday: string, now: Date): number {
  const born = parseISO(birthday);
  const daysToTurn = (years: number): number =>
    differenceInCalendarDays(addMonths(born, 12 * years), now);
  const turning = Math.max(1, now.getFullYear() - born.getFullYear());
  return daysToTurn(daysToTurn(turning) < 0 ? turning + 1 : turning);
}
