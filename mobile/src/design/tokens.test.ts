import { palettes, tones } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = [
  ...Object.values(tones).flatMap(({ ink, tint }) => [
    [ink, tint],
    [ink, 'page'],
    [ink, 'card'],
    ['onFill', ink],
    ['text', tint],
    ['muted', tint],
  ]),
  ['onAccent', 'accent'],
];
const schemes = Object.keys(palettes).flatMap((mood) => [
  [mood, 'light'],
  [mood, 'dark'],
]);

test.each(schemes)('%s text has a contrast of 4.5 in the %s', (mood, scheme) => {
  const palette = palettes[mood][scheme];
  expect(pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual(
    [],
  );
});
