import filipino from 'filipino-badwords-list';

const words = (...lines: string[]): string[] => lines.flatMap((line) => line.split(' '));

/** Without spaces. The published list lacks several of the commonest curses and their spellings. */
export const FILIPINO_PROFANITY = new Set([
  ...filipino.array.map((phrase) => phrase.replace(/\W/g, '')),
  ...words(
    'tanginamo tanginang putanginang potangina potanginamo pota kinginamo ukinam ukininam',
    'gagong tarantada tarantadong buwisit letse puneta yawa pisti',
    'bayag betlog bulbol jakol kepyas pekpek salsal',
  ),
]);

/** On one of the lists, but to most people in the Philippines an ordinary word or a name. */
export const INNOCENT_WORDS = new Set(
  words(
    // Ash, vote, motorbike taxi, land crab, "like" in Ilocano, lettuces, mite.
    'abo boto habal kagang kayat lechugas tungaw',
    // Names and nicknames.
    'abeed analin analing chinky dicky fagin hudas kiki nimal poke poki susu tete teti',
    // Places.
    'bogo negros panal',
    // English.
    'annal annals cocker cumin scat sexy',
  ),
);

/** Each holds a word that would be refused by itself. */
export const INNOCENT_PHRASES = [
  'cafe con leche',
  'cum laude',
  'dulce de leche',
  'lady gaga',
  'leche flan',
  'moby dick',
  'pussy cat',
  'shit t?[sz]u',
  'tae (hyung|kwon|min|yang|yeon|yong)',
  'van dyke',
];
