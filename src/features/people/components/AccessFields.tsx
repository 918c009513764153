import { useController, type Control, type FieldPath } from "react-hook-form";
import { View } from "react-native";
import { ROLE_DUTIES, type RoleAndStores } from "@/domain/access";
import { ROLE_NAMES, ROLES } from "@/domain/people";
import { StoresField } from "@/features/stores/components/StoresField";
import { CheckRow } from "@/ui/CheckRow";
import { FieldLabel } from "@/ui/FieldLabel";
import { Hint } from "@/ui/Hint";

type AccessFieldsProps<Values extends RoleAndStores, Parsed> = {
  control: Control<Values, unknown, Parsed>;
};

/** The `role` and `storeIds` of a form from useSchemaForm. */
export function AccessFields<Values extends RoleAndStores, Parsed>({
  control,
}: AccessFieldsProps<Values, Parsed>) {
  const { field: role } = useController({ control, name: "role" as FieldPath<Values> });
  const stores = useController({ control, name: "storeIds" as FieldPath<Values> });
  return (
    <>
      <View role="radiogroup" aria-label="Role" className="gap-2">
        <FieldLabel>Role</FieldLabel>
        {ROLES.map((each) => (
          <CheckRow
            key={each}
            role="radio"
            label={ROLE_NAMES[each]}
            detail={ROLE_DUTIES[each]}
            checked={role.value === each}
            onPress={() => role.onChange(each)}
          />
        ))}
      </View>
      {role.value === "admin" ? (
        <Hint>Admins see every store.</Hint>
      ) : (
        <StoresField
          label="Stores"
          value={stores.field.value as string[]}
          onChange={stores.field.onChange}
          error={stores.fieldState.error?.message}
        />
      )}
    </>
  );
}
