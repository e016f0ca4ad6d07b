import { readTypedWords } from './placeSpelling';

/** What was typed, ready to be held against names that `spellOut` has spelt. */
interface BarangayQuery {
  /** A quick first sieve, for text with its spaces removed. */
  mayMatch: (squashed: string) => boolean;
  /** Lower is better, and Infinity is no match. `address` is "district|city|province". */
  costOf: (name: string, address: string) => number;
}

/** On the scale of the nearness costs, where twice as far away adds about 2. */
const COST = {
  wholeName: 0,
  wholeTown: 1,
  nameStart: 3,
  numberStart: 4.5,
  inName: 6.5,
  inAddress: 9.5,
  unmatchedFiller: 0.5,
};

/** Words that people add to an address, whether or not the official name has them. */
const FILLERS = new Set(['barangay', 'city', 'of', 'ng', 'philippines']);
/** No address has more, and a pasted paragraph must not stall the keyboard. */
const MOST_CHARACTERS = 120;

/** Spaces may fall anywhere but inside a number: "pagasa" is "Pag-asa". */
const loosely = (word: string): string => word.replace(/[a-z](?=.)|\d(?=[a-z])/g, '$& ?');

export function parseBarangayQuery(text: string): BarangayQuery | null {
  const all = readTypedWords(text.slice(0, MOST_CHARACTERS)).map(({ typed, meant }, at, list) => {
    // Only the number being typed may be the start of a longer one.
    const ending = /\d$/.test(meant) && at < list.length - 1 ? '(?!\\d)' : '';
    const pattern = `(?:${[...new Set([meant, typed])].map(loosely).join('|')})${ending}`;
    const atWordStart = new RegExp(`\\b${pattern}`);
    return { typed, meant, pattern, atWordStart, isFiller: FILLERS.has(meant) };
  });
  if (all.length === 0) return null;
  const onlyFillers = all.every(({ isFiller }) => isFiller);
  const words = all.filter(({ isFiller }) => onlyFillers || !isFiller);
  const fillers = all.filter((word) => !words.includes(word));

  // An address is typed name first, so try each place at which the name could end.
  const readings = all
    .map((_, last) => {
      const name = all.slice(0, last + 1);
      const phrase = name.map((word) => word.pattern + (fillers.includes(word) ? '?' : ''));
      return {
        isBlank: name.every((word) => fillers.includes(word)),
        start: new RegExp(`^(?:barangay )?${phrase.join(' ?')}`),
        rest: words.filter((word) => !name.includes(word)),
      };
    })
    .filter(({ isBlank }) => !isBlank)
    .reverse();

  const wholeTown = new RegExp(
    `(?:^|\\|)${words.map(({ pattern }) => pattern).join(' ?')}(?: city)?\\|`,
  );

  function wordsCost(name: string, address: string): number {
    for (const { start, rest } of readings) {
      const found = start.exec(name);
      if (found && rest.every(({ atWordStart }) => atWordStart.test(address))) {
        if (found[0] === name) return COST.wholeName;
        return /\d/.test(name.charAt(found[0].length)) ? COST.numberStart : COST.nameStart;
      }
    }
    if (wholeTown.test(address)) return COST.wholeTown;
    let cost = COST.inAddress;
    for (const { atWordStart } of words) {
      if (atWordStart.test(name)) cost = COST.inName;
      else if (!atWordStart.test(address)) return Infinity;
    }
    return cost;
  }

  return {
    mayMatch: (squashed) =>
      words.every(({ typed, meant }) => squashed.includes(meant) || squashed.includes(typed)),
    costOf(name, address) {
      const cost = wordsCost(name, address);
      if (cost === Infinity) return cost;
      const unmatched = fillers.filter(
        ({ atWordStart }) => !atWordStart.test(`${name} ${address}`),
      );
      return cost + unmatched.length * COST.unmatchedFiller;
    },
  };
}
