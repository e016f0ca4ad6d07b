import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import { foldText } from '@kapitaso/contract/text';

import { Refusal } from '../refusal';
import { FILIPINO_PROFANITY, INNOCENT_PHRASES, INNOCENT_WORDS } from './wordLists';

const english = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

// The English list holds stems. One counts only where the rest of its word is among these.
const BEFORE_A_STEM = /^(mother|bull|dumb|jack|dip)?$/;
const AFTER_A_STEM = /^(e?s|e?d|e?rs?|ing?|t?y|ots?|head|face|hole)?$/;

const INNOCENT = new RegExp(`\\b(${INNOCENT_PHRASES.join('|').replaceAll(' ', '[ -]?')})\\b`, 'g');

// A doubled letter may be spelling, as in Booboo; a tripled one is emphasis.
const unstretched = (word: string): string => word.replace(/(.)\1{2,}/g, '$1');

const LOOK_ALIKE_LETTERS: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  '@': 'a',
  $: 's',
};

function isEnglishProfanity(word: string): boolean {
  return english.getAllMatches(word).some(({ startIndex, endIndex }) => {
    const rest = word.slice(endIndex).replace(/^(.)\1*/, '');
    return BEFORE_A_STEM.test(word.slice(0, startIndex)) && AFTER_A_STEM.test(rest);
  });
}

/** Each word, and each run of neighbouring words joined up, which catches "tang ina" and "g a g o". */
function wholeWordsOf(name: string): string[] {
  const words = foldText(name)
    .replace(INNOCENT, '')
    .replace(/[0134@$]/g, (sign) => LOOK_ALIKE_LETTERS[sign] ?? sign)
    .split(/\P{L}+/u);
  return words.flatMap((_, start) =>
    words.slice(start).map((_word, length) => words.slice(start, start + length + 1).join('')),
  );
}

/** Whole words only, so that Puti, Cassie and Batangas pass. */
export function isProfane(name: string): boolean {
  return wholeWordsOf(name).some(
    (word) =>
      !INNOCENT_WORDS.has(unstretched(word)) &&
      (FILIPINO_PROFANITY.has(unstretched(word)) || isEnglishProfanity(word)),
  );
}

export function requireKindName(name: string): void {
  if (isProfane(name)) throw new Refusal('nameNotAllowed');
}
