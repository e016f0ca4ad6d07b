// PostgreSQL stores neither NUL nor half a surrogate pair; the other controls are never meant.
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;

export function cleanText(typed: string): string {
  return typed.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
}

export function cleanLine(typed: string): string {
  return cleanText(typed).replace(/\s+/g, ' ');
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The form in which searches compare text: no case, accents or extra spaces. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Names that differ only in case, spacing or accents are one name. */
export function nameKey(name: string): string {
  return foldText(name).replaceAll(' ', '');
}
