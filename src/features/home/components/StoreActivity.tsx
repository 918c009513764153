import type { Store } from "@/domain/store";
import { StoreActions } from "@/features/actions/components/StoreActions";
import { InspectionCard } from "@/features/inspection/components/InspectionCard";
import { ReadingCard } from "@/features/logs/components/ReadingCard";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { Section } from "@/ui/Section";
import { Unavailable } from "@/ui/Unavailable";
import { useStoreActivity } from "../hooks/useStoreActivity";

type StoreActivityProps = { store: Store };

export function StoreActivity({ store }: StoreActivityProps) {
  const { known, error, inspections, showEarlier, readings, readingsKnown, readingsError } =
    useStoreActivity(store);
  if (!known) return <Unavailable error={error} />;
  const [latest, ...earlier] = inspections;
  return (
    <>
      <Section title="Latest grade">
        {latest ? (
          <InspectionCard inspection={latest} />
        ) : (
          <Hint>This store has not been inspected yet.</Hint>
        )}
      </Section>
      <StoreActions storeId={store.id} />
      <Section title="Recent logs">
        {readings.map((log) => (
          <ReadingCard key={log.id} log={log} />
        ))}
        {!readingsKnown && <Unavailable error={readingsError} />}
        {readingsKnown && readings.length === 0 && (
          <Hint>No temperatures have been logged yet.</Hint>
        )}
      </Section>
      {earlier.length > 0 && (
        <Section title="Past inspections">
          {earlier.map((inspection) => (
            <InspectionCard key={inspection.id} inspection={inspection} />
          ))}
          {showEarlier && (
            <Button variant="link" label="Show earlier inspections" onPress={showEarlier} />
          )}
        </Section>
      )}
    </>
  );
}
