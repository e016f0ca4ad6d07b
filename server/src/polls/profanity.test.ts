import { describe, expect, it } from 'vitest';

import { DOG_NAMES } from '@kapitaso/contract/dogNames';
import { pollNameSchema } from '@kapitaso/contract/polls';

import { isProfane } from './profanity';

describe('the profanity list', () => {
  it.each([
    'Puti',
    'Puto',
    'Cassie',
    'Bobot',
    'Batangas',
    'Leche Flan',
    'Shih Tzu',
    'Dickens',
    'Analyn',
    'Titan',
    'Tita',
    'Niño',
    'Cookie',
    'Cocker',
    'Assunta',
    'Bantay 2',
    'Tanggol',
    'Kiko',
    'Boo Boo',
    'Puto Bumbong',
    'Abo',
    'Abo-abo',
    'Bogo',
    'Boto',
    'Habal-habal',
    'Kagang',
    'Kiki',
    'Poké',
    'Tete',
    'Su Su',
    'Hudas',
    'Negros',
    'Chinky',
    'Sexy',
    'Fagin',
    'Lady Gaga',
    'Moby Dick',
    'Tae-hyung',
    'Shit Zu',
    'Tito',
  ])('passes %s', (name) => {
    expect(isProfane(name)).toBe(false);
  });

  it.each([
    'Gago',
    'GAGO',
    'gágo',
    'Si Gago',
    'g a g o',
    'Gagooo',
    'g4g0',
    'Putang Ina',
    'Tang Ina Mo',
    'Tarantado',
    'Tanginamo',
    'Potangina',
    'Puñeta',
    'Yawa',
    'Abo Gago',
    'Lady Gaga Tanga',
    'Tae',
    'Fuck',
    'Fucker',
    'Motherfucker',
    'Shit',
    'Shitty',
    'Little Bitch',
    'Asshole',
    'Dickhead',
    'Cunt',
    'Bastard',
    'Whore',
    'Pussy',
  ])('refuses %s', (name) => {
    expect(isProfane(name)).toBe(true);
  });

  it('passes every built-in name, of which there are at least 60', () => {
    const usable = DOG_NAMES.filter(
      (name) => !isProfane(name) && pollNameSchema.safeParse({ name }).success,
    );
    expect(usable).toEqual(DOG_NAMES);
    expect(new Set(DOG_NAMES).size).toBeGreaterThanOrEqual(60);
  });
});
