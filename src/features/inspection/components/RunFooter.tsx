import { countBy } from "es-toolkit/array";
import { useState } from "react";
import { View } from "react-native";
import { gapIn, type Draft, type Gap } from "@/domain/draft";
import { errorMessage } from "@/domain/errors";
import { answerId, inspectionOutcome } from "@/domain/inspection";
import type { Question, TemplateVersion } from "@/domain/template";
import { counted } from "@/domain/wording";
import { useTask } from "@/hooks/useTask";
import { submitInspection } from "@/stores/inspecting";
import { draftById, storeDraft, useDraftsStore } from "@/stores/useDraftsStore";
import { usePhotosStore, type PhotosState } from "@/stores/usePhotosStore";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { sharedProgress, useRunCount } from "../hooks/useRunProgress";

const GAP_WORDS: Record<Gap, [one: string, many: string]> = {
  unanswered: ["item needs an answer.", "items need an answer."],
  "needs-evidence": [
    "failed item needs a note or a photo.",
    "failed items need a note or a photo.",
  ],
  "note-too-long": ["note is too long.", "notes are too long."],
};

type PhotosByOwner = PhotosState["byOwner"];

function gapsOf(draft: Draft | undefined, items: Question[], photos: PhotosByOwner) {
  return items.flatMap((item) => {
    const hasPhoto = draft !== undefined && answerId(draft.id, item.id) in photos;
    const gap = gapIn(item, draft?.answers[item.id], hasPhoto);
    return gap ? { item, gap } : [];
  });
}

/** What stands in the way of submitting, in words. */
function hindrance(
  draft: Draft | undefined,
  items: Question[],
  photos: PhotosByOwner,
): string | null {
  const counts = Object.entries(countBy(gapsOf(draft, items, photos), ({ gap }) => gap)) as [
    Gap,
    number,
  ][];
  if (counts.length > 0)
    return counts.map(([gap, count]) => counted(count, ...GAP_WORDS[gap])).join(" ");
  const scorable = inspectionOutcome(items, (itemId) => draft?.answers[itemId]?.result);
  return scorable ? null : "There is nothing to score. Pass or fail at least one item.";
}

type RunFooterProps = {
  draftId: string;
  template: TemplateVersion;
  zone: string;
  /** Goes to the nearest of these items and, if asked, has it say what it lacks. */
  onJump: (items: Question[], point: boolean) => void;
};

export function RunFooter({ draftId, template, zone, onJump }: RunFooterProps) {
  const { items } = template;
  const [tried, setTried] = useState(false);
  const left = useRunCount({ draftId, items }, ({ unanswered }) => unanswered.length);
  const photos = usePhotosStore(({ byOwner }) => byOwner);
  const missing = useDraftsStore(({ drafts }) =>
    tried ? hindrance(drafts[draftId], items, photos) : null,
  );
  const unstorable = useDraftsStore(({ unstored }) => unstored[draftId] === "failed");
  const storeAgain = useTask(() => storeDraft(draftId));

  const submit = useTask(async () => {
    const draft = draftById(draftId);
    if (draft && !hindrance(draft, items, photos)) return submitInspection(draft, template, zone);
    setTried(true);
    onJump(
      gapsOf(draft, items, photos).map(({ item }) => item),
      true,
    );
  });

  return (
    <>
      {unstorable && (
        <Notice
          message={errorMessage("device-full")}
          action={{ label: "Try again", onPress: storeAgain.run }}
        />
      )}
      <Notice message={missing} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Submit"
          variant={left > 0 ? "secondary" : "primary"}
          className={left > 0 ? "" : "shrink grow basis-40"}
          busy={submit.busy}
          onPress={submit.run}
        />
        {left > 0 && (
          <Button
            label={`Next unanswered · ${left} left`}
            className="shrink grow basis-40"
            onPress={() =>
              onJump(sharedProgress(items, draftById(draftId)?.answers).unanswered, false)
            }
          />
        )}
      </View>
    </>
  );
}
