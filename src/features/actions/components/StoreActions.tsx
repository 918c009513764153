import { Hint } from "@/ui/Hint";
import { LoadingCards } from "@/ui/LoadingCards";
import { Section } from "@/ui/Section";
import { useActionList } from "../hooks/useActionList";
import { openActions } from "../openActions";
import { ActionCard } from "./ActionCard";

const SHOWN = 5;

type StoreActionsProps = { storeId: string };

/** The actions that a store should get to first. */
export function StoreActions({ storeId }: StoreActionsProps) {
  const filter = { status: "active", store: storeId } as const;
  const { actions, confirmed, offline, error } = useActionList(filter, SHOWN);
  const whenEmpty =
    confirmed || offline || error ? (
      <Hint>{confirmed ? "Nothing is waiting to be fixed." : "None on this device."}</Hint>
    ) : (
      <LoadingCards />
    );
  return (
    <Section title="Open actions" link={{ label: "See all", onPress: () => openActions(filter) }}>
      {actions.map((action) => (
        <ActionCard key={action.id} action={action} inStore />
      ))}
      {actions.length === 0 && whenEmpty}
    </Section>
  );
}
