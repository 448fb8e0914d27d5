/** Whether a character is a whole Hangul syllable, and no single letter of one. */
export const isSyllable = (character: string): boolean => character >= "가" && character <= "힣";
