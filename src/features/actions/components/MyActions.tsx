import type { Action } from "@/domain/action";
import { filterActions, type ActionFilter } from "@/domain/actionFilter";
import { hasRole } from "@/domain/people";
import { grouped } from "@/domain/wording";
import { useActionsStore, useKeptActions } from "@/stores/useActionsStore";
import { useNow } from "@/stores/useDeviceStore";
import { useMe } from "@/stores/useSessionStore";
import { Hint } from "@/ui/Hint";
import { Section } from "@/ui/Section";
import { openActions } from "../openActions";
import { ActionCard } from "./ActionCard";

const FEW = 3;

type FewActionsProps = {
  title: string;
  actions: Action[];
  /** The list that holds the rest. */
  filter: ActionFilter;
  /** Whether `actions` are exactly that list, so that the link can count them. */
  exact?: boolean;
  /** Without it, an empty section is left out. */
  whenEmpty?: string;
};

function FewActions({ title, actions, filter, exact, whenEmpty }: FewActionsProps) {
  const empty = actions.length === 0;
  if (empty && !whenEmpty) return null;
  const label = exact ? `See all ${grouped(actions.length)}` : "See all";
  return (
    <Section title={title} link={empty ? undefined : { label, onPress: () => openActions(filter) }}>
      {actions.slice(0, FEW).map((action) => (
        <ActionCard key={action.id} action={action} />
      ))}
      {empty && <Hint>{whenEmpty}</Hint>}
    </Section>
  );
}

/** What waits on this person, to do or to verify, and what they raised for others. */
export function MyActions() {
  const me = useMe();
  const now = useNow();
  const kept = useKeptActions();
  const whole = useActionsStore((mirror) => mirror.whole);
  const known = useActionsStore((mirror) => mirror.syncedAt !== null);
  const matching = (filter: ActionFilter) => ({
    filter,
    actions: filterActions(kept, filter, now),
  });
  const toDo = matching({ status: "active" });
  return (
    <>
      <FewActions
        title="My actions"
        {...matching({ status: "active", assignee: me.id })}
        exact={whole}
        whenEmpty={known ? "Nothing is assigned to you." : "Your actions have not loaded yet."}
      />
      {hasRole(me, "manager") && (
        <FewActions title="To verify" {...matching({ status: "done" })} exact={whole} />
      )}
      <FewActions
        title="Raised by me"
        filter={toDo.filter}
        actions={toDo.actions.filter(
          ({ createdBy, assigneeId }) => createdBy === me.id && assigneeId !== me.id,
        )}
      />
    </>
  );
}
