import { useDraftsStore } from "@/stores/useDraftsStore";

/** A person has at most one inspection under way in a store. */
export function useDraftIdIn(storeId: string): string | null {
  return useDraftsStore(
    ({ drafts }) => Object.values(drafts).find((draft) => draft.storeId === storeId)?.id ?? null,
  );
}
