import { useState } from "react";
import { View } from "react-native";
import { ACTION_VIEWS, type ActionFilter, type ActionView } from "@/domain/actionFilter";
import { storeChoice } from "@/features/stores/storeChoice";
import { useNames, useStoreById, useWorkableStores } from "@/stores/chain";
import { useMe } from "@/stores/useSessionStore";
import { Chip, ChipRow } from "@/ui/Chip";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { PickerSheet } from "@/ui/PickerSheet";
import { AssigneeSheet } from "./AssigneeSheet";

const VIEW_NAMES: Record<ActionView, string> = {
  active: "To do",
  overdue: "Overdue",
  open: "Open",
  acknowledged: "Acknowledged",
  done: "Done",
  verified: "Verified",
};
const ANY_STORE = { id: "", label: "All" };
const ANYONE = { id: "", label: "Anyone" };

type ActionFiltersProps = {
  filter: ActionFilter;
  onChange: (change: Partial<ActionFilter>) => void;
};

export function ActionFilters({
  filter: { status, store, assignee },
  onChange,
}: ActionFiltersProps) {
  const me = useMe();
  const nameOf = useNames();
  const stores = useWorkableStores();
  const storeName = useStoreById(store)?.name ?? "Not found";
  const [picking, setPicking] = useState<"store" | "assignee" | null>(null);
  const mine = assignee === me.id;

  return (
    <View className="gap-2 px-4 pb-1 pt-3">
      <ChoiceChips
        label="Status"
        scrolls
        choices={ACTION_VIEWS}
        nameOf={(view) => VIEW_NAMES[view]}
        value={status}
        onChange={(view) => onChange({ status: view })}
      />
      <ChipRow label="Whose and where" role="group" scrolls>
        <Chip
          role="checkbox"
          label="Mine"
          selected={mine}
          onPress={() => onChange({ assignee: mine ? undefined : me.id })}
        />
        {(stores.length > 1 || store !== undefined) && (
          <Chip
            role="button"
            label={`Store: ${store ? storeName : ANY_STORE.label}`}
            selected={!!store}
            onPress={() => setPicking("store")}
          />
        )}
        {!mine && (
          <Chip
            role="button"
            label={`Assignee: ${assignee ? nameOf(assignee) : ANYONE.label}`}
            selected={!!assignee}
            onPress={() => setPicking("assignee")}
          />
        )}
      </ChipRow>
      {picking === "store" && (
        <PickerSheet
          title="Store"
          choices={[ANY_STORE, ...stores.map(storeChoice)]}
          selectedIds={[store ?? ANY_STORE.id]}
          onPick={(id) => onChange({ store: id || undefined })}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === "assignee" && (
        <AssigneeSheet
          storeIds={store ? [store] : stores.map(({ id }) => id)}
          first={ANYONE}
          selectedId={assignee ?? ANYONE.id}
          onPick={(id) => onChange({ assignee: id || undefined })}
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}
