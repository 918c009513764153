import dayjs from "dayjs";
import { useState } from "react";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import { dateText } from "@/domain/calendar";
import type { DateTimeFieldProps } from "./DateTimeField.types";
import { SelectField } from "./SelectField";

// The picker works in the phone's own zone, so values pass through it as wall-clock digits.
const onPhoneClock = (date: string, time = "12:00") => dayjs(`${date}T${time}`).toDate();
/** No clocks change then, so every time exists. Hermes lacks the zones' offsets of earlier years. */
const plainDay = () => `${dayjs().year()}-01-10`;

export function DateTimeField({ label, mode, value, onChange, max, error }: DateTimeFieldProps) {
  const [picking, setPicking] = useState(false);
  const [opensOn, setOpensOn] = useState<Date>();
  const isDate = mode === "date";
  const chosen = value && (isDate ? dateText(value, "ddd, MMM D, YYYY") : value);

  // Left to itself, the picker on iOS would open on the moment that the app started.
  function open() {
    if (value === "") setOpensOn(new Date());
    else setOpensOn(isDate ? onPhoneClock(value) : onPhoneClock(plainDay(), value));
    setPicking(true);
  }

  return (
    <>
      <SelectField label={label} value={chosen || "Choose"} error={error} onPress={open} />
      <DateTimePickerModal
        isVisible={picking}
        mode={mode}
        is24Hour
        date={opensOn}
        modalPropsIOS={{ supportedOrientations: ["portrait", "landscape"] }}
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
