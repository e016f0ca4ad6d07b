const range = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

/** All that our fonts hold: English and Filipino with their accents. */
export const FONT_CHARACTERS = `${range(0x20, 0x7e)}${range(0xc0, 0xff)}\u00a0\u202f¡¿©°·₱‘’“”–—…•`;
