import { brand } from '@kapitaso/contract/colours';
import type { ServerInfo } from '@kapitaso/contract/serverInfo';

import { html, type Markup } from '../html';
import { TAGLINE } from '../mail/letter';
import { PUBLIC_ASSETS } from './assets';
import { icon, type IconName } from './icons';
import { STYLES } from './styles';
import { otherVoice, type Voice } from './voice';

export interface WebPage {
  title: string;
  description: string;
  style: keyof typeof STYLES;
  head?: Markup;
  body: Markup;
}

export type Tone = 'primary' | 'good' | 'accent' | 'missing';

export function button(href: string, label: string, name: IconName, tone: Tone | 'soft'): Markup {
  return html`<a class="button ${tone}" href="${href}">${icon(name)}${label}</a>`;
}

function footer({ say, language }: Voice, site: ServerInfo): Markup {
  return html`<footer>
    <p><b>Kapitaso</b> · ${TAGLINE[language]}</p>
    <nav>
      <a href="/rules?lang=${language}">${say('Community rules', 'Mga patakaran')}</a>
      <a href="/privacy?lang=${language}">Privacy</a>
      <a href="/delete-account?lang=${language}">${say('Delete account', 'Burahin ang account')}</a>
      <a href="mailto:${site.supportEmail}">${say('Contact support', 'Humingi ng tulong')}</a>
    </nav>
  </footer>`;
}

export function renderPage(page: WebPage, voice: Voice, site: ServerInfo): string {
  const other = otherVoice(voice);
  const whole = html`<!doctype html>
    <html lang="${voice.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Kapitaso</title>
        <meta name="description" content="${page.description}" />
        <meta name="theme-color" content="${page.style === 'keepsake' ? brand.dusk : brand.teal}" />
        <link rel="icon" href="${PUBLIC_ASSETS.mark.url}" />
        ${page.head} ${STYLES[page.style]}
      </head>
      <body>
        <header>
          <a class="brand" href="/app/"
            ><img src="${PUBLIC_ASSETS.mark.url}" alt="" width="34" height="34" />Kapitaso</a
          >
          <a class="language" href="?lang=${other.language}" lang="${other.language}"
            ><span>${other.say('English', 'Filipino')}</span></a
          >
        </header>
        <main>${page.body}</main>
        ${footer(voice, site)}
      </body>
    </html>`;
  // The templates' indentation would be a fifth of the page.
  return whole.text.replace(/\n +/g, '\n');
}
