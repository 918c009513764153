import { sumBy } from "es-toolkit/math";
import { router } from "expo-router";
import { counted } from "@/domain/wording";
import { useUnfinishedWork } from "@/features/sync/hooks/useUnfinishedWork";
import { useUnsentCounts } from "@/features/sync/hooks/useUnsentCounts";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { Notice } from "@/ui/Notice";

/** What a deletion would take from this device before the server has it. Null if nothing. */
export function useUnsentWarning(): string | null {
  const { waiting, failed, deviceOnly } = useUnsentCounts();
  const drafts = useDraftsStore((state) => Object.keys(state.drafts).length);
  const unfinished = useUnfinishedWork();
  const losses = Object.entries({
    "unsent item": waiting + failed,
    "unfinished inspection": drafts,
    "unsent photo": sumBy(unfinished, ({ photos }) => photos),
    "full-size photo": deviceOnly,
  }).flatMap(([kind, count]) => (count > 0 ? counted(count, kind) : []));
  if (losses.length === 0) return null;
  return `Deleting now discards work that is still on this device: ${losses.join(", ")}.`;
}

export function UnsentWarning() {
  return (
    <Notice
      tone="warn"
      message={useUnsentWarning()}
      action={{ label: "Review", onPress: () => router.navigate("/sync") }}
    />
  );
}
