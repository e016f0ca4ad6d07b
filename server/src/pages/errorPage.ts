import { html } from '../html';
import { PUBLIC_ASSETS } from './assets';
import { button, type WebPage } from './layout';
import type { Voice } from './voice';

function apology(
  title: string,
  description: string,
  picture: string,
  way: [href: string, label: string],
): WebPage {
  return {
    title,
    description,
    style: 'article',
    body: html`<div class="apology">
      <img src="${picture}" alt="" width="320" height="240" />
      <h1>${title}</h1>
      <p>${description}</p>
      ${button(...way, 'arrow', 'primary')}
    </div>`,
  };
}

/** Reads the same whether the dog was hidden, was withdrawn or never existed. */
export function gonePage({ say }: Voice): WebPage {
  return apology(
    say('This dog isn’t here any more', 'Wala na rito ang profile niya'),
    say(
      'The profile was withdrawn or hidden, or the link is wrong. Thank you for looking out.',
      'Binawi o itinago ang profile, o mali ang link. Salamat sa malasakit mo.',
    ),
    PUBLIC_ASSETS.lost.url,
    ['/app/', say('See dogs near you', 'Tingnan ang ibang aso')],
  );
}

export function troublePage({ say, language }: Voice): WebPage {
  return apology(
    say('We can’t show this just now', 'Hindi ito maipakita ngayon'),
    say(
      'The trouble is on our side, and your link is fine. Try again in a moment.',
      'Nasa amin ang problema, hindi sa link mo. Subukan ulit mamaya.',
    ),
    PUBLIC_ASSETS.offline.url,
    [`?lang=${language}`, say('Try again', 'Subukan ulit')],
  );
}
