import { findValues } from "./findValues";
import { formatNumber } from "./numbers";

/** How many of a base unit a bare figure may count: "20" for a bag is kilograms, and 55 for a rent is 55만. */
const UNSPOKEN_SCALES = new Map([
  ["KRW", [1, 1e4]],
  ["g", [1, 1000]],
  ["oz", [1, 16]],
  ["ml", [1, 1000]],
  ["mm", [1, 10, 1000, 1e6]],
  ["min", [1, 60]],
  ["month", [1, 12]],
  ["tsp", [1, 3]],
]);

/** A bare figure as a normalized value of the dimension, if it can be one. */
export function completeFigure(figure: string, dimension: string): string | null {
  if (dimension === "time") return findValues(`at ${figure}`)[0]?.normalized ?? null;
  if (["date", "weekday", "place", "code"].includes(dimension)) return null;
  const scales = UNSPOKEN_SCALES.get(dimension) ?? [1];
  return `${scales.map((scale) => formatNumber(Number(figure) * scale)).join("|")} ${dimension}`;
}
