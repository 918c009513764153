import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

type FormFieldProps<Values extends FieldValues, Parsed> = TextFieldProps & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

/** A text field bound to a form from useSchemaForm. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Parsed>) {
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
