import { router, useIsFocused } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import type { Draft } from "@/domain/draft";
import { counted } from "@/domain/wording";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useTask } from "@/hooks/useTask";
import { useStoreById } from "@/stores/chain";
import { countPhotosLostWith } from "@/stores/heldPhotos";
import { discardDraft } from "@/stores/inspecting";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { ask } from "@/ui/Dialog";
import { IconButton } from "@/ui/IconButton";
import { ListCard } from "@/ui/ListCard";
import { Section } from "@/ui/Section";

function DraftCard({ draft }: { draft: Draft }) {
  const storeName = useStoreById(draft.storeId)?.name ?? "A store you have left";
  const { dayText } = useStoreClock(draft.storeId);
  const answers = counted(
    Object.values(draft.answers).filter((answer) => answer.result).length,
    "answer",
  );
  const discard = useTask(async () => {
    const photos = countPhotosLostWith(draft.id);
    const content = photos > 0 ? `${answers} and ${counted(photos, "photo")}` : answers;
    const message = `The draft for ${storeName} has ${content}. Discarding it cannot be undone.`;
    if (
      await ask({
        title: "Discard this draft?",
        message,
        confirmLabel: "Discard",
        destructive: true,
        icon: Trash,
      })
    ) {
      await discardDraft(draft);
    }
  });
  return (
    <ListCard
      tone="info"
      title={storeName}
      detail={`${answers} · started ${dayText(draft.startedAt)}`}
      onPress={() => router.navigate(`/inspections/${draft.id}/run`)}
      tools={
        <IconButton
          icon={Trash}
          label={`Discard the draft for ${storeName}`}
          onPress={discard.run}
        />
      }
    />
  );
}

export function DraftsToResume() {
  // Home stays mounted behind a running inspection, and must not render again on each tap there.
  const focused = useIsFocused();
  const drafts = Object.values(useDraftsStore((state) => (focused ? state.drafts : null)) ?? {});
  if (drafts.length === 0) return null;
  return (
    <Section title="Drafts to resume">
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Section>
  );
}
