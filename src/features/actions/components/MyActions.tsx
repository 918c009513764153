import { isOutstanding } from "@/domain/action";
import { useKeptActions } from "@/stores/useActionsStore";
import { useMe } from "@/stores/useSessionStore";
import { Hint } from "@/ui/Hint";
import { Section } from "@/ui/Section";
import { ActionCard } from "./ActionCard";

export function MyActions() {
  const me = useMe();
  const outstanding = useKeptActions().filter(isOutstanding);
  const mine = outstanding.filter((action) => action.assigneeId === me.id);
  const raised = outstanding.filter(
    (action) => action.assigneeId !== me.id && action.createdBy === me.id,
  );
  return (
    <>
      <Section title="My actions">
        {mine.map((action) => (
          <ActionCard key={action.id} action={action} />
        ))}
        {mine.length === 0 && <Hint>Nothing is assigned to you.</Hint>}
      </Section>
      {raised.length > 0 && (
        <Section title="Raised by me">
          {raised.map((action) => (
            <ActionCard key={action.id} action={action} />
          ))}
        </Section>
      )}
    </>
  );
}
