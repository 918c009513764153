import { useState } from "react";
import { View } from "react-native";
import { dateText } from "@/domain/calendar";
import type { Store } from "@/domain/store";
import { useAllStores } from "@/features/stores/hooks/useAllStores";
import { storeChoice } from "@/features/stores/storeChoice";
import { Hint } from "@/ui/Hint";
import { PickerSheet } from "@/ui/PickerSheet";
import { PickerTitle } from "@/ui/PickerTitle";

type StoreDayHeadingProps = {
  store: Store;
  date: string | null;
  onStore: (storeId: string) => void;
};

/** Names what is being replayed, and offers the other stores. An archived one still has its past. */
export function StoreDayHeading({ store, date, onStore }: StoreDayHeadingProps) {
  const [picking, setPicking] = useState(false);
  const stores = useAllStores() ?? [];
  return (
    <View>
      <Hint>{date ? `${dateText(date, "dddd, MMMM D")} · store time` : "No day chosen"}</Hint>
      <PickerTitle
        title={store.name}
        spokenLabel={`Store: ${store.name}`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title="Store"
          choices={stores.map(storeChoice)}
          selectedIds={[store.id]}
          onPick={onStore}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
