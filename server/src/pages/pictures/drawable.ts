import { cleanLine } from '@kapitaso/contract/text';
import { FONT_CHARACTERS } from '@kapitaso/contract/typeface';

const inOurFonts = (character: string): boolean => FONT_CHARACTERS.includes(character);

function nearestDrawable(character: string): string {
  if (inOurFonts(character)) return character;
  // Without its slash and a space, "1½ years" would read "112 years".
  const plain = character.normalize('NFKD').replace(/^(\d)\u2044/, ' $1/');
  return Array.from(plain).filter(inOurFonts).join('') || ' ';
}

/**
 * As much of a text as our fonts can draw, on one line. Fancy and rare letters become plain ones;
 * emoji and other scripts are left out, and show on the page only. Blank if no word remains.
 */
export function drawable(text: string | null): string {
  const visible = (text ?? '')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[\u2010-\u2012\u2212]/g, '-');
  const line = cleanLine(Array.from(visible, nearestDrawable).join(''));
  return /[\p{L}\d]/u.test(line) ? line : '';
}
