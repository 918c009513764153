import { useEffect, useEffectEvent, useMemo } from "react";
import { useWatch, type Control, type FieldValues, type UseFormReset } from "react-hook-form";
import { DAY, MINUTE } from "@/domain/calendar";
import { isOutOfSight } from "@/lib/outOfSight";
import { cacheEntry } from "@/stores/boundedCache";
import { announceForm, isFormOpen } from "@/stores/openForms";
import { unitOf, useOutboxStore } from "@/stores/useOutboxStore";
import { useMe } from "@/stores/useSessionStore";
import { toast } from "@/ui/toast";
import { useEverTrue } from "./useEverTrue";

/** A temperature counts from when it is saved, so an old one must be taken again. */
export const TEMPERATURE_LASTS = 10 * MINUTE;

interface KeptForm {
  /** The same after a restart. */
  name: string;
  /** The id that the form will save its work under. */
  workId: string;
}

interface Keeping<Entry> extends KeptForm {
  lasts: number;
  /** Null while nothing is entered. */
  entry: Entry | null;
  restore(entry: Entry): void;
}

type Kept = { workId: string; at: number; json: string };

/** Gives a form back what was entered when the app was killed. Saving or leaving forgets it. */
export function useKeptEntry<Entry>({ name, workId, lasts, entry, restore }: Keeping<Entry>): void {
  const userId = useMe().id;
  const row = useMemo(() => cacheEntry<Kept>(userId, `form/${name}`), [userId, name]);
  const saved = useEverTrue(useOutboxStore(({ units }) => units.some(({ id }) => id === workId)));
  const unsaved = entry !== null && !saved;
  const json = JSON.stringify(entry);

  const takeUp = useEffectEvent((kept: Kept) => {
    if (unsaved || unitOf(kept.workId) || Math.abs(Date.now() - kept.at) > lasts) return;
    restore(JSON.parse(kept.json) as Entry);
    toast("Restored what you had entered");
  });
  useEffect(() => announceForm(workId), [workId]);
  useEffect(() => {
    void row.read().then(async (kept) => {
      if (kept && !(await isFormOpen(kept.workId))) takeUp(kept);
    });
  }, [row]);
  useEffect(() => {
    if (unsaved) void row.write({ workId, at: Date.now(), json });
  }, [row, unsaved, workId, json]);
  useEffect(() => {
    if (saved) void row.remove();
    return () => {
      if (unsaved && !isOutOfSight()) void row.remove();
    };
  }, [row, saved, unsaved]);
}

interface Fields<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  reset: UseFormReset<Values>;
  isDirty: boolean;
}

/** The same for a form of text fields, which last as long as its photos. */
export function useKeptFields<Values extends FieldValues, Parsed>(
  form: KeptForm,
  { control, reset, isDirty }: Fields<Values, Parsed>,
): void {
  const values = useWatch({ control }) as Values;
  useKeptEntry({
    ...form,
    lasts: DAY,
    entry: isDirty ? values : null,
    restore: (kept) => reset(kept, { keepDefaultValues: true }),
  });
}
