import { router } from "expo-router";
import type { Action } from "@/domain/action";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Section } from "@/ui/Section";

type ActionSourceProps = { action: Action };

/** The failed item or flagged reading behind an action, as its raise recorded it. */
export function ActionSource({ action }: ActionSourceProps) {
  const { sourceId, inspectionId, history } = action;
  if (sourceId === null) return null;
  const raise = history.find(({ type, applied }) => type === "raised" && applied);
  const title = raise?.terms.title ?? action.title;
  return (
    <Section title="Source">
      <ListCard
        title={inspectionId ? "Failed inspection item" : "Out-of-range reading"}
        detail={title}
        onPress={() =>
          router.navigate(inspectionId ? `/inspections/${inspectionId}` : `/readings/${sourceId}`)
        }
      >
        {raise?.note ? <Hint>{`“${raise.note}”`}</Hint> : null}
      </ListCard>
      <PhotoStrip
        storeId={action.storeId}
        ownerId={sourceId}
        label={title}
        {...(inspectionId ? { ownerType: "answer", inspectionId } : { ownerType: "log" })}
        expected={false}
      />
    </Section>
  );
}
