import type { User } from "@/domain/people";
import { personChoices } from "@/features/people/personChoices";
import { ChoiceField } from "@/ui/ChoiceField";
import { Hint } from "@/ui/Hint";
import { Section } from "@/ui/Section";

type SuccessorFieldProps = {
  candidates: User[];
  /** Why some may be missing. */
  caveat: string | null;
  value: string | null;
  onChange: (userId: string) => void;
  /** Shows an error until someone is chosen. */
  insists: boolean;
};

export function SuccessorField({
  candidates,
  caveat,
  value,
  onChange,
  insists,
}: SuccessorFieldProps) {
  const chosen = candidates.some(({ id }) => id === value);
  return (
    <Section title="Hand over first">
      <Hint>You are the only admin. The person you choose becomes one as you leave.</Hint>
      <ChoiceField
        label="New admin"
        placeholder="Choose someone"
        choices={personChoices(candidates)}
        footnote={caveat}
        value={value}
        onChange={onChange}
        error={insists && !chosen ? "Choose who becomes the admin." : null}
      />
    </Section>
  );
}
