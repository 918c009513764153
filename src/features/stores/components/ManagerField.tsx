import { useState } from "react";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { ROLE_NAMES, storeManager } from "@/domain/people";
import type { StoreDetails } from "@/domain/storeEditing";
import { compareNames } from "@/domain/wording";
import { usePeopleOf } from "@/features/people/hooks/usePeople";
import { Hint } from "@/ui/Hint";
import { PickerSheet } from "@/ui/PickerSheet";
import { SelectField } from "@/ui/SelectField";

const LABEL = "Store manager";

type ManagerFieldProps = { storeId: string; control: Control<StoreDetails> };

export function ManagerField({ storeId, control }: ManagerFieldProps) {
  const { field, fieldState } = useController({ control, name: "managerId" });
  const { people, complete, caveat } = usePeopleOf([storeId]);
  const [picking, setPicking] = useState(false);

  const unnamed = { id: storeId, managerId: null };
  const fallback = complete && storeManager(unnamed, people);
  const automatic = {
    id: "automatic",
    label: fallback ? `Automatic (${fallback.displayName})` : "Automatic",
    detail: "Its manager with the fewest stores, or else an admin",
  };
  const able = people
    .filter((person) => storeManager(unnamed, [person]))
    .map(({ id, displayName, role, email }) => ({
      id,
      label: displayName,
      detail: `${ROLE_NAMES[role]} · ${email}`,
    }))
    .sort((a, b) => compareNames(a.label, b.label));
  const unlisted = !complete && field.value ? { id: field.value, label: "A colleague" } : automatic;
  const chosen = able.find(({ id }) => id === field.value) ?? unlisted;
  return (
    <View className="gap-1">
      <SelectField
        label={LABEL}
        value={chosen.label}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      <Hint>New corrective actions go to this person.</Hint>
      {picking && (
        <PickerSheet
          title={LABEL}
          choices={[automatic, ...able]}
          selectedIds={[chosen.id]}
          onPick={(id) => field.onChange(id === automatic.id ? null : id)}
          onClose={() => setPicking(false)}
          footer={
            <Hint>
              {caveat ?? "To choose another manager, first give them this store under People."}
            </Hint>
          }
        />
      )}
    </View>
  );
}
