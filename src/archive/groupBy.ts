import { addTo } from "../engine/lists";

/** `Map.groupBy`, which phones lack. */
export function groupBy<Value, Key>(
  values: Value[],
  keyOf: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) addTo(groups, keyOf(value), value);
  return groups;
}
