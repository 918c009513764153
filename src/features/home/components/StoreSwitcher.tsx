import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import type { Store } from "@/domain/store";
import { storeChoice } from "@/features/stores/storeChoice";
import { useWorkableStores } from "@/stores/chain";
import { switchStore } from "@/stores/usePreferencesStore";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { PickerSheet } from "@/ui/PickerSheet";
import { PickerTitle } from "@/ui/PickerTitle";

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
      <PickerTitle
        main
        title={current.name}
        spokenLabel={`${current.name}: switch store`}
        onPress={() => setPicking(true)}
      />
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
