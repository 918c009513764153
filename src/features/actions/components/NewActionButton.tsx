import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import type { Store } from "@/domain/store";
import { storeChoice } from "@/features/stores/storeChoice";
import { useTask } from "@/hooks/useTask";
import { byRecentUse } from "@/stores/chain";
import { requirePlan } from "@/stores/plan";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { IconButton } from "@/ui/IconButton";
import { PickerSheet } from "@/ui/PickerSheet";

const openForm = (storeId: string) =>
  router.navigate({ pathname: "/actions/new", params: { storeId } });

type NewActionButtonProps = { stores: Store[] };

/** Opens the form for one of these stores, and first asks which if there are several. */
export function NewActionButton({ stores }: NewActionButtonProps) {
  const recentIds = usePreferencesStore((preferences) => preferences.recentStoreIds);
  const [picking, setPicking] = useState(false);
  const [first, second] = stores;
  const begin = useTask(async () => {
    requirePlan("write");
    if (first && !second) openForm(first.id);
    else setPicking(true);
  });
  if (!first) return null;
  return (
    <>
      <IconButton icon={Plus} label="New action" onPress={begin.run} />
      {picking && (
        <PickerSheet
          title="Which store?"
          choices={byRecentUse(stores, recentIds).map(storeChoice)}
          selectedIds={[]}
          onPick={openForm}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
