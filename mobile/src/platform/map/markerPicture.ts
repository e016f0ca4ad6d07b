import { shortCount, type MarkerFace } from './markerArt';

/** Android's markers are ready-made pictures, so only these numbers can be shown there. */
export const HIGHEST_EXACT = 20;
export const COUNT_STEPS = [100_000, 10_000, 5000, 1000, 500, 200, 100, 50, 30, HIGHEST_EXACT];

/** The name of a marker's picture, and the words on it. */
export function markerPicture({ look, selected }: MarkerFace): { name: string; wording?: string } {
  switch (look.kind) {
    case 'stray':
    case 'missing':
      return { name: look.kind + (selected ? '_selected' : '') };
    case 'cluster': {
      const step = look.count > HIGHEST_EXACT && COUNT_STEPS.find((each) => each <= look.count);
      const wording = step ? `${shortCount(step)}+` : String(look.count);
      const name = `cluster_${wording.replace('+', '_up')}${look.hasMissing ? '_missing' : ''}`;
      return { name, wording };
    }
    case 'trailStop': {
      const numbered = look.number <= HIGHEST_EXACT;
      const state = selected ? '_selected' : look.latest ? '_latest' : '';
      return {
        name: `stop_${numbered ? look.number : 'later'}${state}`,
        wording: numbered ? String(look.number) : '•',
      };
    }
  }
}
