import { canSeeStore, nameOf, ROLE_NAMES } from "@/domain/people";
import { compareNames } from "@/domain/wording";
import { usePeopleOf } from "@/features/people/hooks/usePeople";
import { Hint } from "@/ui/Hint";
import { PickerSheet, type Choice } from "@/ui/PickerSheet";

type AssigneeSheetProps = {
  storeIds: readonly string[];
  /** A choice that comes before the people. */
  first?: Choice;
  selectedId: string;
  onPick: (id: string) => void;
  onClose: () => void;
};

/** The people who can take on an action in any of these stores, by name. */
export function AssigneeSheet({ storeIds, first, selectedId, ...steps }: AssigneeSheetProps) {
  const { people, caveat } = usePeopleOf(storeIds);
  const wanted = new Set(storeIds);
  const able = people
    .filter((person) =>
      // An admin lists no stores, and sees the first like any other.
      [...storeIds.slice(0, 1), ...person.storeIds].some(
        (id) => wanted.has(id) && canSeeStore(person, id),
      ),
    )
    .map((person) => ({ id: person.id, label: nameOf(person), detail: ROLE_NAMES[person.role] }))
    .sort((a, b) => compareNames(a.label, b.label));
  return (
    <PickerSheet
      title="Assignee"
      choices={first ? [first, ...able] : able}
      selectedIds={[selectedId]}
      footer={caveat && <Hint>{caveat}</Hint>}
      {...steps}
    />
  );
}
