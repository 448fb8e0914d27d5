export const LANGUAGES = ["kor", "eng"] as const;
export type Language = (typeof LANGUAGES)[number];

/** In pixels: how tall a line each language's network takes. */
export const INPUT_HEIGHTS = { kor: 48, eng: 36 };
