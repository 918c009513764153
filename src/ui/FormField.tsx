import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { DateTimeField } from "./DateTimeField";
import type { DateTimeFieldProps } from "./DateTimeField.types";
import { TextField, type TextFieldProps } from "./TextField";

type Binding<Values extends FieldValues, Parsed> = {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

/** A text field bound to a form from useSchemaForm. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Binding<Values, Parsed> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** A date or a time, bound in the same way. */
export function FormDateTimeField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Binding<Values, Parsed> & Pick<DateTimeFieldProps, "label" | "mode" | "max">) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
