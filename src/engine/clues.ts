/** Something that may hold, and how much it speaks for an answer, or against it if negative. */
export type Clue = [holds: boolean, weight: number];

export const weigh = (clues: Clue[]): number =>
  clues.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), 0);
