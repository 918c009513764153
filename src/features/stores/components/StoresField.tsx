import { xor } from "es-toolkit/array";
import { useState } from "react";
import { View } from "react-native";
import type { Store } from "@/domain/store";
import { counted } from "@/domain/wording";
import { useWorkableStores } from "@/stores/chain";
import { Button } from "@/ui/Button";
import { PickerSheet } from "@/ui/PickerSheet";
import { SelectField } from "@/ui/SelectField";
import { storeChoice } from "../storeChoice";

const MOST_NAMED = 2;

type StoresFieldProps = {
  label: string;
  value: string[];
  onChange: (storeIds: string[]) => void;
  /** What an empty choice reads as. */
  whenEmpty?: string;
  /** The stores on offer, where those that this person can work in are too few. */
  among?: Store[];
  /** A store that is not on offer. */
  exceptId?: string;
  error?: string | null;
};

/** Picks any number of the stores that this person can work in. */
export function StoresField({
  label,
  value,
  onChange,
  whenEmpty = "No stores",
  among,
  exceptId,
  error,
}: StoresFieldProps) {
  const workable = useWorkableStores();
  const stores = (among ?? workable).filter(({ id }) => id !== exceptId);
  const [picking, setPicking] = useState(false);
  const picked = new Set(value);
  const names = stores.filter(({ id }) => picked.has(id)).map(({ name }) => name);
  const all = names.length === stores.length;
  return (
    <>
      <SelectField
        label={label}
        value={
          names.length > MOST_NAMED ? counted(names.length, "store") : names.join(", ") || whenEmpty
        }
        error={error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          multiple
          title={label}
          choices={stores.map(storeChoice)}
          selectedIds={value}
          onPick={(id) => onChange(xor(value, [id]))}
          onClose={() => setPicking(false)}
          footer={
            <View className="flex-row flex-wrap gap-2">
              <Button
                variant="secondary"
                label={all ? "Clear all" : "Select all"}
                onPress={() => onChange(all ? [] : stores.map(({ id }) => id))}
              />
              <Button
                label="Done"
                className="shrink grow basis-32"
                onPress={() => setPicking(false)}
              />
            </View>
          }
        />
      )}
    </>
  );
}
