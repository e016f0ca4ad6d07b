import type { Dog, Profile } from '@kapitaso/contract/dogs';
import { DOG_WORDS } from '@kapitaso/contract/dogWords';

import { html, type Markup } from '../../html';
import { PUBLIC_ASSETS } from '../assets';
import { icon, type IconName } from '../icons';
import { button, type Tone } from '../layout';
import type { Voice } from '../voice';
import { callToAction, namelessOf, statusOf, traitsOf } from './wording';

const MOST_THUMBNAILS = 8;
const LONG_HEADLINE = 24;

export function portrait(dog: Dog, voice: Voice): Markup {
  const [key] = dog.photoKeys;
  if (!key) return html`<img class="portrait blank" src="${PUBLIC_ASSETS.mark.url}" alt="" />`;
  const name = dog.name ?? namelessOf(dog, voice);
  const alt = voice.say(`Photo of ${name}`, `Litrato: ${name}`);
  return html`<a href="/media/${key}"
    ><img class="portrait" src="/media/${key}?size=card" alt="${alt}"
  /></a>`;
}

export function headline(text: string): Markup {
  return html`<h1 class="${text.length > LONG_HEADLINE && 'long'}">${text}</h1>`;
}

export function section(title: string, content: Markup | Markup[]): Markup | false {
  const isEmpty = Array.isArray(content) && content.length === 0;
  return (
    !isEmpty &&
    html`<section>
      <h2>${title}</h2>
      ${content}
    </section>`
  );
}

/** The photos after the first. */
export function gallery(title: string, dog: Profile, { say }: Voice): Markup | false {
  const thumbnails = [...dog.photoKeys.slice(1), ...dog.recentPhotoKeys]
    .slice(0, MOST_THUMBNAILS)
    .map((key, index) => {
      const alt = `${say('Photo', 'Litrato')} ${index + 2}`;
      return html`<a href="/media/${key}"
        ><img src="/media/${key}?size=thumb" alt="${alt}" loading="lazy"
      /></a>`;
    });
  return thumbnails.length > 0 && section(title, html`<div class="gallery">${thumbnails}</div>`);
}

export function chips(dog: Dog, voice: Voice): Markup | false {
  const items = [
    ...traitsOf(dog, voice).map((trait) => html`<li>${trait}</li>`),
    ...dog.conditions
      .map((condition) => DOG_WORDS.conditions[condition])
      .map(
        ([english, filipino]) =>
          html`<li class="accent">${voice.say<string>(english, filipino)}</li>`,
      ),
  ];
  return (
    items.length > 0 &&
    html`<ul class="chips">
      ${items}
    </ul>`
  );
}

export function marks({ marks: text }: Dog, { say }: Voice): Markup | false {
  return text !== null && html`<p><b>${say('Marks', 'Palatandaan')}:</b> ${text}</p>`;
}

export function fact(
  name: IconName,
  tone: Tone,
  label: string,
  value: string,
  detail?: string,
): Markup {
  // So that a place breaks between its barangay and its city.
  const phrases = value.split(/(?<=,) /).map((phrase) => html`<span>${phrase}</span> `);
  return html`<div class="fact ${tone}">
    ${icon(name)}
    <p><span class="overline">${label}</span> <b>${phrases}</b> ${detail}</p>
  </div>`;
}

export function figures(items: [amount: number, label: string][], { number }: Voice): Markup {
  return html`<ul class="figures">
    ${items.map(([amount, label]) => html`<li class="card"><b>${number(amount)}</b> ${label}</li>`)}
  </ul>`;
}

/** Somebody's own words, with their line breaks. */
export function prose(text: string | null): Markup | false {
  return text !== null && html`<p class="prose" dir="auto">${text}</p>`;
}

export function quote(text: string | null, by: string | null, when: string): Markup {
  return html`<div class="card quote">
    ${prose(text)}<small>${by && html`<bdi>${by}</bdi> · `}${when}</small>
  </div>`;
}

/** The main button, which stays at the foot of the screen. `screen` follows the dog's own route. */
export function dock(
  dog: Dog,
  voice: Voice,
  action: { screen?: string; icon: IconName; tone: Tone },
): Markup {
  const href = `/app/dogs/${dog.id}${action.screen ?? ''}`;
  return html`<div class="dock">
    ${button(href, callToAction(dog, voice), action.icon, action.tone)}
    <small
      >${voice.say('No account, and nothing to install', 'Hindi kailangan ng account o app')}</small
    >
  </div>`;
}

/** The photo, with the details under it on a phone and beside it on a wide screen. */
export function profileFrame(dog: Dog, tone: Tone, voice: Voice, details: Markup): Markup {
  return html`<div class="hero ${tone}">
      ${portrait(dog, voice)}
      <p class="status">${statusOf(dog, voice)}</p>
    </div>
    <div class="details">${details}</div>`;
}
