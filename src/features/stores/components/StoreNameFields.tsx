import type { Control, FieldPath } from "react-hook-form";
import { FormField } from "@/ui/FormField";
import { TimezoneField } from "@/ui/TimezoneField";

type Named = { name: string; code: string; timezone: string };

type StoreNameFieldsProps<Values extends Named, Parsed> = {
  control: Control<Values, unknown, Parsed>;
};

export function StoreNameFields<Values extends Named, Parsed>({
  control,
}: StoreNameFieldsProps<Values, Parsed>) {
  const bound = (name: keyof Named) => ({ control, name: name as FieldPath<Values> });
  return (
    <>
      <FormField {...bound("name")} label="Store name" />
      <FormField
        {...bound("code")}
        label="Store code"
        autoCapitalize="characters"
        autoCorrect={false}
        hint="The number or short code that your chain knows it by."
      />
      <TimezoneField {...bound("timezone")} label="Timezone" />
    </>
  );
}
