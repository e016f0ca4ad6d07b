import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { z } from 'zod';

import type { Language } from '@kapitaso/contract/vocabulary';

/** One language's way of saying things. Times and dates are Manila's. */
export interface Voice {
  language: Language;
  say<Text>(english: Text, filipino: Text): Text;
  time(instant: string): string;
  /** Takes an instant, or a date as YYYY-MM-DD. */
  date(instant: string): string;
  number(amount: number): string;
}

function createVoice(language: Language): Voice {
  const formatter = (style: Intl.DateTimeFormatOptions): ((instant: string) => string) => {
    const { format } = new Intl.DateTimeFormat(`${language}-PH`, {
      timeZone: 'Asia/Manila',
      ...style,
    });
    return (instant) => format(new Date(instant)).replace(/\s(?=[AP]M)/, '\u00a0');
  };
  return {
    language,
    say: (english, filipino) => (language === 'en' ? english : filipino),
    time: formatter({
      weekday: 'short',
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
    date: formatter({ dateStyle: 'medium' }),
    number: new Intl.NumberFormat('en-PH').format,
  };
}

export const VOICES: Record<Language, Voice> = { en: createVoice('en'), fil: createVoice('fil') };

export function otherVoice({ say }: Voice): Voice {
  return say(VOICES.fil, VOICES.en);
}

// Phones call Filipino either "fil" or "tl".
const TAGS = ['en', 'fil', 'tl'];
const choiceSchema = z.object({ lang: z.string().toLowerCase().pipe(z.enum(TAGS)) });

/** The language that `?lang=` names, else the browser's, else English. */
export function voiceFor(request: FastifyRequest): Voice {
  const tag =
    choiceSchema.safeParse(request.query).data?.lang ??
    new Negotiator(request).language(TAGS) ??
    'en';
  return tag === 'en' ? VOICES.en : VOICES.fil;
}
