import { canSeeStore, nameOf, ROLE_NAMES } from "@/domain/people";
import { compareNames } from "@/domain/wording";
import { usePeopleStore } from "@/stores/chainMirrors";
import type { Choice } from "@/ui/PickerSheet";

/** The people who can take on an action in any of these stores, by name. */
export function useAssignees(storeIds: readonly string[]): Choice[] {
  const wanted = new Set(storeIds);
  return usePeopleStore((mirror) => mirror.records)
    .filter((person) =>
      // An admin lists no stores, and sees the first like any other.
      [...storeIds.slice(0, 1), ...person.storeIds].some(
        (id) => wanted.has(id) && canSeeStore(person, id),
      ),
    )
    .map((person) => ({ id: person.id, label: nameOf(person), detail: ROLE_NAMES[person.role] }))
    .sort((a, b) => compareNames(a.label, b.label));
}
