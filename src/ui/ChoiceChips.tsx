import { Chip, ChipRow } from "./Chip";

type ChoiceChipsProps<Value> = {
  label: string;
  choices: readonly Value[];
  nameOf: (choice: Value) => string;
  value: Value | undefined;
  onChange: (choice: Value) => void;
  scrolls?: boolean;
};

/** A row of chips, of which one is chosen. */
export function ChoiceChips<Value extends string | number>({
  choices,
  nameOf,
  value,
  onChange,
  ...row
}: ChoiceChipsProps<Value>) {
  return (
    <ChipRow {...row}>
      {choices.map((choice) => (
        <Chip
          key={choice}
          label={nameOf(choice)}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipRow>
  );
}
