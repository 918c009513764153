import { useState } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { zoneChoices } from "@/domain/timezones";
import { PickerSheet } from "./PickerSheet";
import { SelectField } from "./SelectField";

export const zoneLabel = (zone: string) => zone.replaceAll("_", " ");

type TimezoneFieldProps<Values extends FieldValues, Parsed> = {
  label: string;
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

export function TimezoneField<Values extends FieldValues, Parsed>({
  label,
  control,
  name,
}: TimezoneFieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={zoneLabel(field.value)}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={label}
          choices={zoneChoices(field.value).map((zone) => ({
            id: zone.name,
            label: zoneLabel(zone.name),
            detail: zone.description,
          }))}
          selectedIds={[field.value]}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
