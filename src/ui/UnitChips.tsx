import { UNITS, type Unit } from "@/domain/temperature";
import { Chip, ChipRow } from "./Chip";

type UnitChipsProps = { unit: Unit; onChange: (unit: Unit) => void };

export function UnitChips({ unit, onChange }: UnitChipsProps) {
  return (
    <ChipRow label="Unit">
      {UNITS.map((each) => (
        <Chip
          key={each}
          label={`°${each}`}
          selected={each === unit}
          onPress={() => onChange(each)}
        />
      ))}
    </ChipRow>
  );
}
