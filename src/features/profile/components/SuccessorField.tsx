import { useState } from "react";
import { ROLE_NAMES, type User } from "@/domain/people";
import { compareNames } from "@/domain/wording";
import { Hint } from "@/ui/Hint";
import { PickerSheet } from "@/ui/PickerSheet";
import { Section } from "@/ui/Section";
import { SelectField } from "@/ui/SelectField";

type SuccessorFieldProps = {
  candidates: User[];
  value: string | null;
  onChange: (userId: string) => void;
  /** Shows an error until someone is chosen. */
  insists: boolean;
};

export function SuccessorField({ candidates, value, onChange, insists }: SuccessorFieldProps) {
  const [picking, setPicking] = useState(false);
  const chosen = candidates.find(({ id }) => id === value);
  const choices = candidates
    .map(({ id, displayName, role, email }) => ({
      id,
      label: displayName,
      detail: `${ROLE_NAMES[role]} · ${email}`,
    }))
    .sort((a, b) => compareNames(a.label, b.label));
  return (
    <Section title="Hand over first">
      <Hint>You are the only admin. The person you choose becomes one as you leave.</Hint>
      <SelectField
        label="New admin"
        value={chosen?.displayName ?? "Choose someone"}
        error={insists && !chosen ? "Choose who becomes the admin." : null}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title="New admin"
          choices={choices}
          selectedIds={chosen ? [chosen.id] : []}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
