import { ROLE_NAMES, type User } from "@/domain/people";
import { compareNames } from "@/domain/wording";
import type { Choice } from "@/ui/PickerSheet";

/** People by name, with the address that tells namesakes apart. */
export function personChoices(people: readonly User[]): Choice[] {
  return people
    .map(({ id, displayName, role, email }) => ({
      id,
      label: displayName,
      detail: `${ROLE_NAMES[role]} · ${email}`,
    }))
    .sort((a, b) => compareNames(a.label, b.label));
}
