import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { dateText } from "@/domain/calendar";
import type { Store } from "@/domain/store";
import { useAllStores } from "@/features/stores/hooks/useAllStores";
import { storeChoice } from "@/features/stores/storeChoice";
import { Hint } from "@/ui/Hint";
import { PickerSheet } from "@/ui/PickerSheet";
import { Text } from "@/ui/Text";
import { COLOURS } from "@/ui/theme";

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
      <Pressable
        role="button"
        aria-label={`Store: ${store.name}`}
        onPress={() => setPicking(true)}
        className="-my-2 min-h-12 max-w-full flex-row items-center gap-1 self-start active:opacity-70"
      >
        <Text numberOfLines={1} className="shrink text-xl font-bold text-gray-900">
          {store.name}
        </Text>
        <ChevronDown size={20} color={COLOURS.ink} />
      </Pressable>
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
