import { CREAM, INK, MANGO, TEAL, TOASTED } from './palette';

// An aspin on a 64-unit square, one ear up and one folded. Its muzzle is a little gabled house.
const HEAD =
  'M15.2 29C12.6 22.5 12.3 15 14.2 9.6C14.7 8.2 16.1 7.8 17.3 8.6C21.7 11.3 25.4 14.8 27.6 18.4C31.6 17.6 36 17.9 39.6 19.2C45.6 21.4 50 27.6 50 36C50 46.4 41.6 54 32 54C22.4 54 14 46.4 14 36C14 33.5 14.4 31.1 15.2 29Z';
const INNER_EAR =
  'M17.2 13.4C20 15.4 22.2 17.8 23.6 20.4C21.2 21.6 19.2 23.2 17.8 25.2C16.6 21.4 16.4 17.2 17.2 13.4Z';
const FOLDED_EAR =
  'M38.2 18.6C41.4 14.8 47.4 13.8 51.2 16.4C54.8 19.4 55.8 25 54.6 29.8C54.2 31.3 52.7 31.8 51.4 31C46.2 28.2 41 23.8 38.2 18.6Z';
const HOUSE =
  'M30.7 33.2Q32 32 33.3 33.2L41.2 40.4Q42 41.2 42 42.3V51.1C39.1 52.9 35.6 54 32 54C28.4 54 24.9 52.9 22 51.1V42.3Q22 41.2 22.8 40.4Z';

const features = (colour: string): string =>
  `<g fill="${colour}"><circle cx="23.2" cy="32.2" r="2.7"/><circle cx="40.8" cy="32.2" r="2.7"/><path d="M27.8 41C27.8 38.6 36.2 38.6 36.2 41C36.2 43 33.8 45 32 45C30.2 45 27.8 43 27.8 41Z"/></g><path d="M32 44V46.4M26.6 47.4C28.2 49.6 31.2 49.2 32 46.4C32.8 49.2 35.8 49.6 37.4 47.4" fill="none" stroke="${colour}" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>`;

const colourFace = `<path d="${HEAD}" fill="${MANGO}"/><path d="${INNER_EAR}${FOLDED_EAR}" fill="${TOASTED}"/><path d="${HOUSE}" fill="${CREAM}"/>${features(INK)}`;

/** White on nothing, for the places where Android tints an icon by its alpha. */
const stencilFace = `<mask id="cut"><path d="${HEAD}" fill="#FFF"/><path d="${FOLDED_EAR}" stroke="#000" stroke-width="2.6"/><path d="${FOLDED_EAR}" fill="#FFF"/><path d="${INNER_EAR}"/><path d="M23 42L32 33.8L41 42" fill="none" stroke="#000" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>${features('#000')}</mask><rect width="64" height="64" fill="#FFF" mask="url(#cut)"/>`;

const compose = (ground: string, face: string, scale: number): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="0 0 64 64">${ground}<g transform="translate(32 32) scale(${scale}) translate(-32.6 -31)">${face}</g></svg>\n`;

export const marks = {
  round: compose(`<circle cx="32" cy="32" r="32" fill="${TEAL}"/>`, colourFace, 0.96),
  square: compose(`<rect width="64" height="64" fill="${TEAL}"/>`, colourFace, 1.02),
  bare: compose('', colourFace, 1),
  /** Inside the middle 61%, which every Android launcher's shape leaves whole. */
  adaptive: compose('', colourFace, 0.64),
  adaptiveStencil: compose('', stencilFace, 0.64),
  stencil: compose('', stencilFace, 1.28),
};
