import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { storeManager } from "@/domain/people";
import type { StoreDetails } from "@/domain/storeEditing";
import { usePeopleOf } from "@/features/people/hooks/usePeople";
import { personChoices } from "@/features/people/personChoices";
import { ChoiceField } from "@/ui/ChoiceField";
import { Hint } from "@/ui/Hint";

type ManagerFieldProps = { storeId: string; control: Control<StoreDetails> };

export function ManagerField({ storeId, control }: ManagerFieldProps) {
  const { field, fieldState } = useController({ control, name: "managerId" });
  const { people, complete, caveat } = usePeopleOf([storeId]);

  const unnamed = { id: storeId, managerId: null };
  const fallback = complete && storeManager(unnamed, people);
  const automatic = {
    id: "automatic",
    label: fallback ? `Automatic (${fallback.displayName})` : "Automatic",
    detail: "Its manager with the fewest stores, or else an admin",
  };
  const able = personChoices(people.filter((person) => storeManager(unnamed, [person])));
  // A named manager who can no longer take actions here gives way to the automatic one.
  const stands = !complete || able.some(({ id }) => id === field.value);
  return (
    <View className="gap-1">
      <ChoiceField
        label="Store manager"
        placeholder="A colleague"
        choices={[automatic, ...able]}
        value={(stands && field.value) || automatic.id}
        onChange={(id) => field.onChange(id === automatic.id ? null : id)}
        footnote={caveat ?? "To choose another manager, first give them this store under People."}
        error={fieldState.error?.message}
      />
      <Hint>New corrective actions go to this person.</Hint>
    </View>
  );
}
