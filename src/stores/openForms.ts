import { siblingWindows } from "@/lib/siblingWindows";

/** By work id, whether each form that this window opened is still open. A claim ends a moment late. */
const ownForms = new Map<string, boolean>();

const claimOn = (workId: string) => `linewalk-form-${workId}`;

/** Tells every window that the form with this work id is open. Returns how to take that back. */
export function announceForm(workId: string): () => void {
  ownForms.set(workId, true);
  const release = siblingWindows.claim(claimOn(workId));
  return () => {
    ownForms.set(workId, false);
    release();
  };
}

/** Here, perhaps under another of its name, or in another tab. */
export async function isFormOpen(workId: string): Promise<boolean> {
  return ownForms.get(workId) ?? siblingWindows.isClaimed(claimOn(workId));
}
