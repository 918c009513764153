import { Controller } from "react-hook-form";
import { ScrollView } from "react-native";
import { customRangeSchema, LONGEST_RANGE } from "@/domain/reportFilter";
import type { DateRange } from "@/domain/reports/period";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { Button } from "@/ui/Button";
import { DateTimeField } from "@/ui/DateTimeField";
import { Hint } from "@/ui/Hint";
import { Sheet } from "@/ui/Sheet";
import { changeFilter } from "../changeFilter";

const ENDS = [
  { name: "from", label: "First day" },
  { name: "to", label: "Last day" },
] as const;

type RangeSheetProps = { range: DateRange; today: string; onClose: () => void };

export function RangeSheet({ range, today, onClose }: RangeSheetProps) {
  const { control, submit } = useSchemaForm(customRangeSchema(today), range, async (chosen) => {
    onClose();
    changeFilter({ ...chosen, days: undefined });
  });
  return (
    <Sheet title="Custom range" onClose={onClose}>
      <ScrollView contentContainerClassName="gap-4 p-4 pt-0">
        <Hint>{`Up to ${LONGEST_RANGE} days, compared with as many days just before them.`}</Hint>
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
        <Button label="Show report" onPress={submit} />
      </ScrollView>
    </Sheet>
  );
}
