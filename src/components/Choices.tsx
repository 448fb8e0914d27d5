import { View } from "react-native";

import { ListRow } from "./ListRow";

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** Rows of which exactly one is chosen. */
export function Choices<Value extends string>({ label, options, chosen, onChoose }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({ value, ...words }) => (
        <ListRow
          key={value}
          {...words}
          role="radio"
          aria-checked={value === chosen}
          icon={value === chosen ? "check-circle" : "circle"}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}
