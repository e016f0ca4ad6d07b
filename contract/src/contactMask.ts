/** What stands in a missing pet's texts where a way to reach somebody was typed. */
export const CONTACT_MASK = '•••';

const { raw } = String;
const anyOf = (...patterns: string[]): string => `(?:${patterns.join('|')})`;
const WORD_START = raw`(?<![\p{L}\d])`;

// Phone numbers. People write O for 0, spell digits out, and put almost anything between them.
const GAP = raw`[\s.,()/_*·\-\u2010-\u2015\u200b-\u200d\ufe0f\u20e3]{0,3}`;
const ZERO = anyOf('0', '[zs]ero', 'o(?![a-np-z])');
const NINE = anyOf('9', 'nine', 'siyam');
const DIGIT = anyOf(
  '[1-8]',
  'one|two|three|four|five|six|seven|eight',
  'isa|dalawa|tatlo|apat|lima|anim|pito|walo',
  NINE,
  ZERO,
);
const digits = (count: string): string => raw`(?:${GAP}${DIGIT}){${count}}(?!\d)`;
const COUNTRY = raw`(?:\+ ?|00)?63${GAP}(?:0${GAP})?`;

const PHONES = [
  raw`\(?(?<!\d)(?:${COUNTRY}|${ZERO}${GAP})?${NINE}${digits('9')}`,
  // A landline with its area code, or a mobile number with a digit too few or too many.
  raw`\(?(?<![\d:,.])(?:${COUNTRY}|0)[2-9](?:[\s.()\-]{0,3}\d){7,10}(?!\d)`,
  raw`\+ ?\d(?:${GAP}\d){7,14}`,
  raw`(?<!\d)(?:\d{7,13}|[2-8]-?\d{2,3} ?[-.–] ?\d{4}|[78]\d{3} \d{4})(?!\d)`,
  raw`(?<=(?:call|text|txt|tawag|tel|landline|contact)\D{0,12})\d{3,4} \d{2} ?\d{2}(?!\d)`,
];

// E-mail addresses. A bare "at" is Filipino for "and", so it counts only before a mail domain.
const DOT = anyOf(raw`\s?\.\s?`, raw`\s?[(\[]dot[)\]]\s?`, raw`\s(?:dot|tuldok)\s`);
const AT = anyOf(raw`\s?@\s?`, raw`\s?[(\[]at[)\]]\s?`, raw`\sat\s`);
const ENDING = raw`(?:com|net|org|edu|gov|ph)\b`;
const PROVIDER = raw`(?:g-?mail|yahoo|ymail|hotmail|outlook|icloud|proton(?:mail)?)\b`;
const MAILBOX = raw`${WORD_START}[\p{L}\d][\p{L}\d._%+\-]{0,63}(?:\sdot\s[\p{L}\d]+){0,3}`;

const EMAILS = [
  raw`${MAILBOX}@[\w\-]+(?:\.[\w\-]+)*\.[a-z]{2,}`,
  raw`${MAILBOX}${AT}(?:[\w\-]+(?:${DOT}${ENDING})+|${PROVIDER})`,
  raw`(?:${MAILBOX}\s)?${PROVIDER}(?:${DOT}${ENDING})+`,
];

// Links and social accounts. A link stops before the punctuation of its sentence.
const TAIL = raw`\S*[^\s.,!?)]`;
const HOST = raw`${WORD_START}[a-z\d\-]{1,63}(?:\.[a-z\d\-]{1,63}){0,3}`;
const NETWORK = anyOf('fb|facebook|messenger|ig|insta|instagram|tiktok|twitter|telegram|tg|viber');

const LINKS = [
  raw`${WORD_START}(?:[a-z]{2,12}://|www\.)${TAIL}`,
  raw`${HOST}\.(?:me|ly|ee|gg|be|co|io|app|link|watch)/${TAIL}`,
  raw`(?:${WORD_START}${NETWORK}${DOT}|${HOST}(?:\.|\sdot\s))${ENDING}(?:(?:\s?/\s?|\sslash\s)${TAIL})?`,
  raw`(?<=\b${NETWORK}(?: name| acct| account| ko)?\s?[:/=]\s?)@?\p{L}(?:\.?[\p{L}\d_])*(?: \p{L}+){0,2}`,
  raw`${WORD_START}@[\p{L}_](?:\.?[\p{L}\d_]){2,}`,
];

// Runs of digits that are not phone numbers: dates, spans of years, and sums of money.
const YEAR = raw`(?:19|20)\d\d`;
const HARMLESS = anyOf(
  raw`(?<!\d)(?:\d\d?[\-/.]\d\d?[\-/.]${YEAR}|${YEAR}[\-/.]\d\d?[\-/.]\d\d?)(?!\d)`,
  raw`(?<!\d)\d\d?[\-/.]\d\d?[\-/.]\d\d(?![\-/.]?\d| \d{3})`,
  raw`(?<!\d)(?:${YEAR} ?[\-–] ?${YEAR}|[1-9]\d?00 ?[\-–] ?\d\d00)(?![\-.]?\d)`,
  raw`(?:₱|\bphp|\bp) ?[1-9]\d{0,3}000(?!\d)`,
);

const CONTACT = new RegExp(`(${HARMLESS})|${anyOf(...EMAILS, ...LINKS, ...PHONES)}`, 'giu');

// Full-width and "fancy font" letters and digits, as pasted from social posts.
const STYLED = /[\uff01-\uff5e\u{1d400}-\u{1d7ff}]/gu;

/** Hides phone numbers, e-mail addresses, links and handles. Other text comes back as it was. */
export function maskContacts(text: string): string {
  const plain = text.replace(STYLED, (character) => character.normalize('NFKC'));
  const masked = plain.replace(CONTACT, (_match, harmless?: string) => harmless ?? CONTACT_MASK);
  return masked === plain ? text : masked;
}
