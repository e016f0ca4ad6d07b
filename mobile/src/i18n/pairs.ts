/** Every string is written beside its translation, so neither language can lack one. */
type Pair = readonly [english: string, filipino: string];

export interface Strings {
  readonly [key: string]: Pair | Strings;
}

export type OneLanguage<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Pair ? Tree[Key][0] : OneLanguage<Tree[Key]>;
};

const isPair = (node: Pair | Strings): node is Pair => Array.isArray(node);

export function oneLanguage(tree: Strings, side: 0 | 1): object {
  return Object.fromEntries(
    Object.entries(tree).map(([key, node]) => [
      key,
      isPair(node) ? node[side] : oneLanguage(node, side),
    ]),
  );
}
