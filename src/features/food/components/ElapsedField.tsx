import { MINUTE } from "@/domain/calendar";
import type { CoolingTerms } from "@/domain/food/foodLimits";
import { atLeast } from "@/domain/food/foodLog";
import { limitsText, type Unit } from "@/domain/temperature";
import { durationText } from "@/domain/wording";
import { Chip, ChipRow } from "@/ui/Chip";
import { FieldError } from "@/ui/FieldError";
import { Section } from "@/ui/Section";

const MINUTES_AGO = [5, 15, 30, 45, 60, 90];

type ElapsedFieldProps = {
  terms: CoolingTerms;
  unit: Unit;
  /** A correction counts back from its original's time, not from now. */
  correcting: boolean;
  value: number | null;
  onChange: (minutes: number) => void;
  error: string | null | undefined;
};

export function ElapsedField({
  terms,
  unit,
  correcting,
  value,
  onChange,
  error,
}: ElapsedFieldProps) {
  const earlierBy = (minutes: number) =>
    `${durationText(minutes * MINUTE)} ${correcting ? "before the reading" : "ago"}`;
  const tooLong = terms.firstMinutes + 1;
  return (
    <Section title={`When was it last ${limitsText(atLeast(terms.fromC), unit)}?`}>
      <FieldError message={error} />
      <ChipRow label="Began to cool">
        {MINUTES_AGO.filter((minutes) => minutes < terms.firstMinutes).map((minutes) => (
          <Chip
            key={minutes}
            label={earlierBy(minutes)}
            selected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
        <Chip
          label={`Over ${earlierBy(terms.firstMinutes)}`}
          selected={value === tooLong}
          onPress={() => onChange(tooLong)}
        />
      </ChipRow>
    </Section>
  );
}
