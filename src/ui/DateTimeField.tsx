import dayjs from "dayjs";
import { useState } from "react";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import { dateText } from "@/domain/calendar";
import type { DateTimeFieldProps } from "./DateTimeField.types";
import { SelectField } from "./SelectField";

// The picker works in the phone's own zone, so values pass through it as wall-clock digits.
const onPhoneClock = (date: string, time = "12:00") => dayjs(`${date}T${time}`).toDate();
/** A day on which no clocks changed, so that every time exists. */
const PLAIN_DAY = "2001-01-10";

export function DateTimeField({ label, mode, value, onChange, max, error }: DateTimeFieldProps) {
  const [picking, setPicking] = useState(false);
  const isDate = mode === "date";
  const chosen = value && (isDate ? dateText(value, "ddd, MMM D, YYYY") : value);
  return (
    <>
      <SelectField
        label={label}
        value={chosen || "Choose"}
        error={error}
        onPress={() => setPicking(true)}
      />
      <DateTimePickerModal
        isVisible={picking}
        mode={mode}
        is24Hour
        {...(value !== "" && {
          date: isDate ? onPhoneClock(value) : onPhoneClock(PLAIN_DAY, value),
        })}
        maximumDate={max ? onPhoneClock(max, "23:59") : undefined}
        onCancel={() => setPicking(false)}
        onConfirm={(picked) => {
          setPicking(false);
          onChange(dayjs(picked).format(isDate ? "YYYY-MM-DD" : "HH:mm"));
        }}
      />
    </>
  );
}
