import filipino from 'filipino-badwords-list';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import { foldText } from '@kapitaso/contract/text';

import { Refusal } from '../refusal';

const english = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

// The English list holds stems. One counts only where the rest of its word is among these.
const BEFORE_A_STEM = /^(mother|bull|dumb|jack|dip)?$/;
const AFTER_A_STEM = /^(e?s|e?d|e?rs?|ing?|t?y|ots?|head|face|hole)?$/;

// Desserts and breeds that dogs are named after, though the lists would catch them.
const INNOCENT = /\b(leche flan|dulce de leche|cocker)\b/g;

const unstretched = (text: string): string => text.replace(/(.)\1+/g, '$1');
const FILIPINO_PHRASES = filipino.array.map((phrase) => unstretched(phrase.replace(/\W/g, '')));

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
    const rest = unstretched(word.slice(endIndex)).slice(1);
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
    (word) => FILIPINO_PHRASES.includes(unstretched(word)) || isEnglishProfanity(word),
  );
}

export function requireKindName(name: string): void {
  if (isProfane(name)) throw new Refusal('nameNotAllowed');
}
