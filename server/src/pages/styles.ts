import { readFileSync } from 'node:fs';

import { brand, palettes, type Mood } from '@kapitaso/contract/colours';

import { Markup } from '../html';
import { PUBLIC_ASSETS } from './assets';

function readSheet(name: string): string {
  return readFileSync(new URL(`styles/${name}.css`, import.meta.url), 'utf8')
    .replace(/\/\*.*?\*\//gs, '')
    .replace(/\s+(?=[{}])|(?<=[{};:,])\s+/g, '');
}

/** The sheets as one, after the colours that they use. A palette's colours follow the dark mode. */
function compose(mood: Mood, ...names: string[]): Markup {
  const rules = names.map(readSheet).join('');
  const variables = (colours: Record<string, string>): string =>
    Object.entries(colours)
      .filter(([name]) => rules.includes(`var(--${name})`))
      .map(([name, colour]) => `--${name}:${colour}`)
      .join(';');
  const { light, dark } = palettes[mood];

  return new Markup(
    `<style>@font-face{font-family:Headings;font-weight:700;font-display:swap;src:url(${PUBLIC_ASSETS.headings.url})}` +
      `:root{${variables({ ...brand, ...light })}}` +
      `@media(prefers-color-scheme:dark){:root{${variables(dark)}}}${rules}</style>`,
  );
}

export const STYLES = {
  article: compose('everyday', 'base', 'article'),
  dog: compose('everyday', 'base', 'parts', 'dog'),
  keepsake: compose('alaala', 'base', 'parts', 'keepsake'),
};
