import { router } from "expo-router";
import type { Store } from "@/domain/store";
import { useTask } from "@/hooks/useTask";
import { startInspection } from "@/stores/inspecting";
import { useDraftsStore } from "@/stores/useDraftsStore";

/** A person has one inspection under way in a store, so this resumes it if there is one. */
export function useStartInspection(store: Store) {
  const draftId = useDraftsStore(
    ({ drafts }) => Object.values(drafts).find((draft) => draft.storeId === store.id)?.id,
  );
  const start = useTask(async () =>
    router.navigate(`/inspections/${draftId ?? (await startInspection(store))}/run`),
  );
  return { start, resumes: draftId !== undefined };
}
