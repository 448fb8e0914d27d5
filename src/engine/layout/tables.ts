import { bottom } from "../geometry";
import type { Run } from "./model";
import { isInColumnOf } from "./neighbours";

/** Whether `lower` stands in the column of `upper`, at most `gapEm` under it. */
export const standsOver = (upper: Run, lower: Run, gapEm: number): boolean =>
  lower.y - bottom(upper) < gapEm * Math.max(upper.size, lower.size) && isInColumnOf(upper, lower);

/** The rows of a table stand at most this far apart. */
const ROW_GAP_EM = 2.4;

/** Whether two rows of cells are neighbours in one table. */
export const areTableRows = (upper: readonly Run[] = [], lower: readonly Run[] = []): boolean =>
  upper.length > 1 &&
  upper.length === lower.length &&
  upper.every((cell, i) => standsOver(cell, lower[i] as Run, ROW_GAP_EM));
