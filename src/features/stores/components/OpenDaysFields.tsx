import { xor } from "es-toolkit/array";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { dateText } from "@/domain/calendar";
import type { Store } from "@/domain/store";
import { startIsFixed, type StoreDetails } from "@/domain/storeEditing";
import { MomentsField } from "@/features/settings/components/MomentsField";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useDeviceStore } from "@/stores/useDeviceStore";
import { Chip, ChipRow } from "@/ui/Chip";
import { DateTimeField } from "@/ui/DateTimeField";
import { Hint } from "@/ui/Hint";
import { Section } from "@/ui/Section";

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

type OpenDaysFieldsProps = { store: Store; control: Control<StoreDetails> };

/** The days on which logs are due. */
export function OpenDaysFields({ store, control }: OpenDaysFieldsProps) {
  const start = useController({ control, name: "startDate" });
  const weekdays = useController({ control, name: "closedWeekdays" }).field;
  const dates = useController({ control, name: "closedDates" });
  const started = useDeviceStore(({ now }) => startIsFixed(store, now));
  const { today } = useStoreClock(store.id);
  return (
    <>
      {started && !start.fieldState.isDirty ? (
        <Hint>Logs have been due here since {dateText(start.field.value, "MMM D, YYYY")}.</Hint>
      ) : (
        <View className="gap-1">
          <DateTimeField
            label="Start date"
            mode="date"
            value={start.field.value}
            onChange={start.field.onChange}
            error={start.fieldState.error?.message}
          />
          <Hint>Nothing is due before this day. Once it has passed, it cannot be moved.</Hint>
        </View>
      )}
      <Section title="Closed days">
        <Hint>No checklist or temperature check is due on these days.</Hint>
        <ChipRow label="Closed every week on" role="group">
          {WEEKDAYS.map((name, weekday) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              selected={weekdays.value.includes(weekday)}
              onPress={() => weekdays.onChange(xor(weekdays.value, [weekday]).sort())}
            />
          ))}
        </ChipRow>
        <MomentsField
          noun="closed date"
          mode="date"
          earliest={today}
          value={dates.field.value}
          onChange={dates.field.onChange}
          error={dates.fieldState.error?.message}
        />
      </Section>
    </>
  );
}
