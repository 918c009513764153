import { router } from "expo-router";
import type { Store } from "@/domain/store";
import { useTask } from "@/hooks/useTask";
import { startInspection } from "@/stores/inspecting";
import { useDraftIdIn } from "./useDraftIdIn";

/** Starts an inspection, or resumes the one under way in this store. */
export function useStartInspection(store: Store) {
  const draftId = useDraftIdIn(store.id);
  const start = useTask(async () =>
    router.navigate(`/inspections/${draftId ?? (await startInspection(store))}/run`),
  );
  return { start, resumes: draftId !== null };
}
