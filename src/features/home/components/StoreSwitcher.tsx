import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Pressable } from "react-native";
import type { Store } from "@/domain/store";
import { storeChoice } from "@/features/stores/storeChoice";
import { useWorkableStores } from "@/stores/chain";
import { switchStore } from "@/stores/usePreferencesStore";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { PickerSheet } from "@/ui/PickerSheet";
import { Text } from "@/ui/Text";
import { COLOURS } from "@/ui/theme";

type StoreSwitcherProps = { current: Store };

export function StoreSwitcher({ current }: StoreSwitcherProps) {
  const me = useMe();
  const stores = useWorkableStores();
  const [picking, setPicking] = useState(false);
  function addStore() {
    setPicking(false);
    router.navigate("/stores/new");
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${current.name}: switch store`}
        onPress={() => setPicking(true)}
        className="-my-2 min-h-12 flex-row items-center gap-1 active:opacity-70"
      >
        <Text numberOfLines={1} className="shrink text-2xl font-bold text-gray-900">
          {current.name}
        </Text>
        <ChevronDown size={20} color={COLOURS.ink} />
      </Pressable>
      {picking && (
        <PickerSheet
          title="Switch store"
          choices={stores.map(storeChoice)}
          selectedIds={[current.id]}
          searchable={stores.length > 1}
          onPick={switchStore}
          onClose={() => setPicking(false)}
          footer={
            me.role === "admin" && (
              <Button label="Add store" variant="secondary" icon={Plus} onPress={addStore} />
            )
          }
        />
      )}
    </>
  );
}
