import { router } from "expo-router";
import type { Action } from "@/domain/action";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Section } from "@/ui/Section";

type ActionSourceProps = { action: Action };

/** The failed item or flagged reading behind an action, as its raise recorded it. */
export function ActionSource({ action }: ActionSourceProps) {
  const { sourceType, sourceId, inspectionId, history } = action;
  if (sourceType === "manual" || sourceId === null) return null;
  const { name, href } = (
    {
      answer: { name: "Failed inspection item", href: `/inspections/${inspectionId}` },
      templog: { name: "Out-of-range reading", href: `/readings/${sourceId}` },
      foodlog: { name: "Flagged food", href: `/food/${sourceId}` },
    } as const
  )[sourceType];
  const raise = history.find(({ type, applied }) => type === "raised" && applied);
  const title = raise?.terms.title ?? action.title;
  return (
    <Section title="Source">
      <ListCard title={name} detail={title} onPress={() => router.navigate(href)}>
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
