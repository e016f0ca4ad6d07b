import { describe, expect, it } from 'vitest';

import { townLines } from '@kapitaso/contract/barangays';
import { FONT_CHARACTERS } from '@kapitaso/contract/typeface';

import { drawable } from './drawable';

describe('text for a picture', () => {
  it.each([
    ['Niño “Ñoño” ₱500', 'Niño “Ñoño” ₱500'],
    ['Bantay🐕‍🦺Jr ❤️', 'Bantay Jr'],
    ['Ｂａｎｔａｙ', 'Bantay'],
    ['𝓣𝓪𝓵𝓪', 'Tala'],
    ['Mực', 'Muc'],
    ['1½ years', '1 1/2 years'],
    ['3‑4 kg', '3-4 kg'],
    ['Pochi ポチ', 'Pochi'],
    ['one\n\ntwo', 'one two'],
    ['ᜀᜐᜓ!', ''],
    ['🐕', ''],
  ])('%s is drawn as "%s"', (typed, drawn) => expect(drawable(typed)).toBe(drawn));

  it('can name every barangay as it is spelt', () => {
    const used = new Set(townLines.join(''));
    expect([...used].filter((letter) => !FONT_CHARACTERS.includes(letter))).toEqual([]);
  });
});
