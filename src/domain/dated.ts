import { isEqual } from "es-toolkit/predicate";
import * as z from "zod/mini";
import { instantField } from "./fields";

/** Settings as they stand now, with every earlier value and when it began, oldest first. */
export type Dated<Settings> = Settings & { history: (Settings & { from: number })[] };

export function dated<Shape extends z.core.$ZodShape>(shape: Shape) {
  return { ...shape, history: z.array(z.object({ ...shape, from: instantField })) };
}

export function firstSettings<Settings extends object>(
  settings: Settings,
  from: number,
): Dated<Settings> {
  return { ...settings, history: [{ ...settings, from }] };
}

/** The settings in force at an instant, or null before the first ones began. */
export function settingsAt<Entry extends { from: number }>(
  history: readonly Entry[],
  at: number,
): Entry | null {
  return history.findLast((entry) => entry.from <= at) ?? null;
}

/** Changes the settings from an instant on. The past keeps the values that it had. */
export function changeSettings<Settings extends object>(
  history: Dated<Settings>["history"],
  settings: Settings,
  at: number,
): Dated<Settings> {
  const latest = history.at(-1);
  if (latest && isEqual(latest, { ...settings, from: latest.from }))
    return { ...settings, history };
  const from = Math.max(at, latest?.from ?? 0);
  return { ...settings, history: [...history, { ...settings, from }] };
}

/** The part of a history that says what was in force from an instant on. */
export function historySince<Entry extends { from: number }>(
  history: readonly Entry[],
  since: number,
): Entry[] {
  return history.filter((_, index) => (history[index + 1]?.from ?? Infinity) > since);
}
