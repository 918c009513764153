import { ScrollView } from "react-native";
import { customRangeSchema } from "@/domain/reportFilter";
import type { DateRange } from "@/domain/reports/period";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { Button } from "@/ui/Button";
import { FormDateTimeField } from "@/ui/FormField";
import { Hint } from "@/ui/Hint";
import { Sheet } from "@/ui/Sheet";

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
        <FormDateTimeField
          control={control}
          name="from"
          mode="date"
          label="First day"
          max={today}
        />
        <FormDateTimeField control={control} name="to" mode="date" label="Last day" max={today} />
        <Button label={submitLabel} onPress={submit} />
      </ScrollView>
    </Sheet>
  );
}
