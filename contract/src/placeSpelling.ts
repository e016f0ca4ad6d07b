import { foldText } from './text';

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const romanNumerals = Array.from({ length: 39 }, (_, index): [string, string] => {
  const number = index + 1;
  return ['x'.repeat(Math.floor(number / 10)) + ROMAN_UNITS[number % 10], String(number)];
});

/** Short forms found both in official names and in what people type. */
const SHORT_FORMS = new Map([
  ...romanNumerals,
  ...Object.entries({
    bgy: 'barangay',
    brg: 'barangay',
    brgy: 'barangay',
    bry: 'barangay',
    baranggay: 'barangay',
    bo: 'barrio',
    capt: 'captain',
    dist: 'district',
    dr: 'doctor',
    ext: 'extension',
    ft: 'fort',
    gen: 'general',
    gov: 'governor',
    jr: 'junior',
    mt: 'mount',
    nstra: 'nuestra',
    pob: 'poblacion',
    pres: 'president',
    proj: 'project',
    pto: 'puerto',
    sn: 'san',
    sr: 'senior',
    sra: 'senora',
    st: 'saint',
    sta: 'santa',
    sto: 'santo',
    subd: 'subdivision',
  }),
]);

/** What people call a place, where no official name does. */
const NICKNAMES = new Map(
  Object.entries({
    bgc: 'fortbonifacio',
    cdo: 'cagayandeoro',
    gensan: 'generalsantos',
    gentri: 'generaltrias',
    gma: 'generalmarianoalvarez',
    kalookan: 'caloocan',
    maynila: 'manila',
    mla: 'manila',
    ncr: 'metromanila',
    qc: 'quezoncity',
    sjdm: 'sanjosedelmonte',
    uno: '1',
    dos: '2',
    tres: '3',
  }),
);

const SHORT_FORM = new RegExp(`\\b(?:${[...SHORT_FORMS.keys()].join('|')})\\b`, 'g');

/** Lower-case words and numbers; "U.P." is one word. A `|` between names is kept. */
function plainWords(text: string): string {
  return foldText(text)
    .replace(/\b([a-z])\.(?=[a-z]\b)|['’]/g, '$1')
    .replace(/[^a-z0-9|]+/g, ' ')
    .replace(/\bno (?=\d)/g, '')
    .trim();
}

/** One spelling for an official name: "Sto. Niño II" is "santo nino 2". */
export function spellOut(name: string): string {
  return plainWords(name).replace(SHORT_FORM, (word) => SHORT_FORMS.get(word) ?? word);
}

interface TypedWord {
  /** As typed, since "v" may be the start of "Village" as well as a 5. */
  typed: string;
  meant: string;
}

export function readTypedWords(text: string): TypedWord[] {
  return (plainWords(text).match(/[a-z]+|\d+/g) ?? []).map((typed) => ({
    typed,
    meant: SHORT_FORMS.get(typed) ?? NICKNAMES.get(typed) ?? typed.replace(/^0+(?=\d)/, ''),
  }));
}
