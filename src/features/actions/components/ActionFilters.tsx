import { useEffect, useRef, useState } from "react";
import { View, type ScrollView } from "react-native";
import { ACTION_VIEWS, type ActionFilter, type ActionView } from "@/domain/actionFilter";
import { storeChoice } from "@/features/home/components/StoreSwitcher";
import { useNames, useStoreById, useWorkableStores } from "@/stores/chain";
import { useMe } from "@/stores/useSessionStore";
import { Chip, ChipRow } from "@/ui/Chip";
import { PickerSheet, type Choice } from "@/ui/PickerSheet";
import { useAssignees } from "../hooks/useAssignees";

const VIEW_NAMES: Record<ActionView, string> = {
  active: "To do",
  overdue: "Overdue",
  open: "Open",
  acknowledged: "Acknowledged",
  done: "Done",
  verified: "Verified",
};
/** How much stays in sight to the left of the chosen chip. */
const LEAD_IN = 120;

type PickerChipProps = {
  title: string;
  /** What it is called when nothing is chosen. */
  any: string;
  chosen: Choice | null;
  choices: Choice[];
  onPick: (id: string | undefined) => void;
};

function PickerChip({ title, any, chosen, choices, onPick }: PickerChipProps) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={`${title}: ${chosen?.label ?? any}`}
        selected={chosen !== null}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={title}
          choices={[{ id: "", label: any }, ...choices]}
          selectedIds={[chosen?.id ?? ""]}
          onPick={(id) => onPick(id || undefined)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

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
  const people = useAssignees(store ? [store] : stores.map(({ id }) => id));
  const mine = assignee === me.id;

  const statusRow = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<ActionView, number>>>({});
  const offset = offsets[status] ?? 0;
  useEffect(() => {
    statusRow.current?.scrollTo({ x: Math.max(0, offset - LEAD_IN) });
  }, [offset]);

  return (
    <View className="gap-2 px-4 pb-1 pt-3">
      <ChipRow label="Status" scrolls scrollRef={statusRow}>
        {ACTION_VIEWS.map((view) => (
          <Chip
            key={view}
            label={VIEW_NAMES[view]}
            selected={view === status}
            onPress={() => onChange({ status: view })}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((known) => ({ ...known, [view]: layout.x }))
            }
          />
        ))}
      </ChipRow>
      <ChipRow label="Whose and where" role="group" scrolls>
        <Chip
          role="checkbox"
          label="Mine"
          selected={mine}
          onPress={() => onChange({ assignee: mine ? undefined : me.id })}
        />
        {(stores.length > 1 || store !== undefined) && (
          <PickerChip
            title="Store"
            any="All"
            chosen={store ? { id: store, label: storeName } : null}
            choices={stores.map(storeChoice)}
            onPick={(id) => onChange({ store: id })}
          />
        )}
        {!mine && (
          <PickerChip
            title="Assignee"
            any="Anyone"
            chosen={assignee ? { id: assignee, label: nameOf(assignee) } : null}
            choices={people}
            onPick={(id) => onChange({ assignee: id })}
          />
        )}
      </ChipRow>
    </View>
  );
}
