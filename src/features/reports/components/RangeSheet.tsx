import { Controller } from "react-hook-form";
import { ScrollView } from "react-native";
import { customRangeSchema } from "@/domain/reportFilter";
import type { DateRange } from "@/domain/reports/period";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { Button } from "@/ui/Button";
import { DateTimeField } from "@/ui/DateTimeField";
import { Hint } from "@/ui/Hint";
import { Sheet } from "@/ui/Sheet";

const ENDS = [
  { name: "from", label: "First day" },
  { name: "to", label: "Last day" },
] as const;

type RangeSheetProps = {
  range: DateRange;
  today: string;
  hint: string;
  submitLabel: string;
  onChoose: (range: DateRange) => void;
  onClose: () => void;
};

export function RangeSheet({
  range,
  today,
  hint,
  submitLabel,
  onChoose,
  onClose,
}: RangeSheetProps) {
  const { control, submit } = useSchemaForm(customRangeSchema(today), range, async (chosen) => {
    onClose();
    onChoose(chosen);
  });
  return (
    <Sheet title="Custom range" onClose={onClose}>
      <ScrollView contentContainerClassName="gap-4 p-4 pt-0">
        <Hint>{hint}</Hint>
        {ENDS.map(({ name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <DateTimeField
                mode="date"
                label={label}
                max={today}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
        <Button label={submitLabel} onPress={submit} />
      </ScrollView>
    </Sheet>
  );
}
