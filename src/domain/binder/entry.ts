/** One line of the inspector's binder, in words, the same on screen and on paper. */
export interface BinderEntry {
  id: string;
  /** A gap is something that was due and has no full record. */
  kind: "reading" | "food" | "checklist" | "gap";
  /** The store day that it is listed under. */
  date: string;
  /** When it was done or, for a gap, when it was due. */
  at: number;
  /** "Walk-in cooler" */
  title: string;
  /** "38 °F" */
  value: string | null;
  /** "32–41 °F" */
  limit: string | null;
  verdict: { label: string; tone: "good" | "bad" | "neutral" };
  userId: string | null;
  /** What it said before each correction, oldest first, with who corrected it, when and why. */
  corrections: { was: string; userId: string; at: number; reason: string | null }[];
  notes: string[];
  /** The actions that its flags raised. The binder adds what became of each. */
  actionIds: string[];
}
