import { UNITS, type Unit } from "@/domain/temperature";
import { ChoiceChips } from "./ChoiceChips";

type UnitChipsProps = { unit: Unit; onChange: (unit: Unit) => void };

export function UnitChips({ unit, onChange }: UnitChipsProps) {
  return (
    <ChoiceChips
      label="Unit"
      choices={UNITS}
      nameOf={(each) => `°${each}`}
      value={unit}
      onChange={onChange}
    />
  );
}
