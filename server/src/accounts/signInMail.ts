import { MINUTE_MS, SIGN_IN_RULES } from '@kapitaso/contract/limits';
import type { Language } from '@kapitaso/contract/vocabulary';

import { composeLetter } from '../mail/letter';
import type { Mail } from '../mail/mailer';

const MINUTES = SIGN_IN_RULES.validMs / MINUTE_MS;

const WORDS = {
  en: {
    subject: 'Sign in to Kapitaso',
    heading: 'Welcome, neighbour',
    lead: 'Open this on the phone where you use Kapitaso, and everything you have posted stays yours.',
    action: 'Sign in',
    code: 'Or type this code in the app',
    caution: `The link and the code work once, for ${MINUTES} minutes. Never share them. If you did not ask for this, you can ignore it.`,
    inTheOtherLanguage:
      'Sa Filipino: buksan ang link o i-type ang code sa app para makapag-sign in. Huwag itong ibigay kahit kanino.',
  },
  fil: {
    subject: 'Mag-sign in sa Kapitaso',
    heading: 'Tuloy ka, kapitbahay',
    lead: 'Buksan ito sa phone kung saan mo ginagamit ang Kapitaso, para manatiling sa iyo ang lahat ng na-post mo.',
    action: 'Mag-sign in',
    code: 'O i-type ang code na ito sa app',
    caution: `Isang beses lang gagana ang link at code, sa loob ng ${MINUTES} minuto. Huwag ibigay kahit kanino. Kung hindi ikaw ang humiling nito, huwag na lang pansinin.`,
    inTheOtherLanguage:
      'In English: open the link, or type the code in the app, to sign in. Never share them.',
  },
} satisfies Record<Language, Record<string, string>>;

export function signInMail(to: string, language: Language, url: string, code: string): Mail {
  const words = WORDS[language];
  const letter = composeLetter({
    ...words,
    language,
    action: { label: words.action, url },
    code: { label: words.code, digits: code },
    footnotes: [words.caution, words.inTheOtherLanguage],
  });
  return { to, ...letter };
}
