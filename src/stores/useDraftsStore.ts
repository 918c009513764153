import { keyBy } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { create } from "zustand";
import type { Draft } from "@/domain/draft";
import { AppError } from "@/domain/errors";
import { openShelf, type Shelf } from "@/lib/deviceStorage";
import { siblingWindows } from "@/lib/siblingWindows";
import type { ShiftPart } from "./shiftPart";

const SHELF = "drafts";

interface DraftsState {
  drafts: Record<string, Draft>;
  /** The drafts whose latest change is not on the device: still being written, or refused by it. */
  unstored: Record<string, "saving" | "failed">;
}

export const useDraftsStore = create<DraftsState>(() => ({ drafts: {}, unstored: {} }));

let shelf: Shelf<Draft> | null = null;
let stopWatching = () => {};

export const draftById = (id: string): Draft | undefined => useDraftsStore.getState().drafts[id];

/** Shows a change at once, as not yet stored. */
export function showDraft(draft: Draft): void {
  useDraftsStore.setState(({ drafts, unstored }) => ({
    drafts: { ...drafts, [draft.id]: draft },
    unstored: { [draft.id]: "saving", ...unstored },
  }));
}

/** Writes a draft to the device as it stands now. */
export async function storeDraft(id: string): Promise<void> {
  const draft = draftById(id);
  if (!draft) return;
  try {
    if (!shelf) throw new AppError("signed-out");
    await shelf.write(id, draft);
    if (draftById(id) === draft)
      useDraftsStore.setState(({ unstored }) => ({ unstored: omit(unstored, [id]) }));
  } catch (error) {
    // It may have been submitted meanwhile, or its author may have signed out.
    if (draftById(id))
      useDraftsStore.setState(({ unstored }) => ({ unstored: { ...unstored, [id]: "failed" } }));
    throw error;
  }
}

export async function dropDraft(id: string): Promise<void> {
  useDraftsStore.setState(({ drafts, unstored }) => ({
    drafts: omit(drafts, [id]),
    unstored: omit(unstored, [id]),
  }));
  await shelf?.remove([id]);
}

async function loadDrafts(from: Shelf<Draft>) {
  const { values } = await from.readAll();
  useDraftsStore.setState(({ drafts, unstored }) => ({
    drafts: keyBy(
      [...values, ...Object.values(drafts).filter(({ id }) => unstored[id])],
      (draft) => draft.id,
    ),
  }));
}

export const draftsPart: ShiftPart = {
  async open(me) {
    const opened = (shelf = openShelf<Draft>(me.id, SHELF));
    stopWatching = siblingWindows.watchShelf(SHELF, () => loadDrafts(opened).catch(() => {}));
    await loadDrafts(opened);
  },
  close() {
    stopWatching();
    shelf = null;
    useDraftsStore.setState(useDraftsStore.getInitialState());
  },
};
