import type { ServerInfo } from '@kapitaso/contract/serverInfo';

import { html, type Markup } from '../../html';
import { icon, type IconName } from '../icons';
import type { Tone, WebPage } from '../layout';

export function article(title: string, description: string, chapters: Markup[]): WebPage {
  return {
    title,
    description,
    style: 'article',
    body: html`<div class="lead">
        <h1>${title}</h1>
        <p>${description}</p>
      </div>
      ${chapters}`,
  };
}

export function chapter(title: string, ...content: Markup[]): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function points(bullet: IconName, tone: Tone, lines: string[]): Markup {
  return html`<ul class="card points ${tone}">
    ${lines.map((line) => html`<li>${icon(bullet)}${line}</li>`)}
  </ul>`;
}

export function steps(lines: string[]): Markup {
  return html`<ol class="card points steps">
    ${lines.map((line) => html`<li>${line}</li>`)}
  </ol>`;
}

/** A sentence that ends in the support address. */
export function writeToUs(opening: string, { supportEmail }: ServerInfo): Markup {
  return html`<p>${opening} <a href="mailto:${supportEmail}">${supportEmail}</a>.</p>`;
}
