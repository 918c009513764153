import { takeRightWhile } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import * as z from "zod/mini";
import { localDate, localInstant } from "./calendar";
import { changeSettings, dated } from "./dated";
import { PRESET_IDS } from "./equipment";
import { dateField, idField, instantField, orgRecord, requiredText } from "./fields";
import { LIMITS } from "./limits";
import { serverCall } from "./serverCall";
import { timezoneField } from "./timezones";

export const storeSchema = z.object({
  ...orgRecord,
  name: requiredText("Enter the store's name."),
  code: requiredText("Enter a store code, such as 0142.", LIMITS.codeLength),
  /** The code as it is compared: see storeCodeKey. */
  codeKey: z.string(),
  managerId: z.nullable(idField),
  /** Nothing is due before this instant. */
  startsAt: instantField,
  createdAt: instantField,
  /** Archived by a move to Starter, until an admin chooses which stores to keep. */
  awaitingChoice: z.optional(z.boolean()),
  /** While archived, since when. It is for the rules, which cannot search the history. */
  archivedAt: z.optional(instantField),
  ...dated({
    timezone: z.string(),
    archived: z.boolean(),
    /** Sunday is 0. */
    closedWeekdays: z.array(z.int().check(z.gte(0), z.lte(6))),
    closedDates: z.array(dateField),
  }),
});
export type Store = z.infer<typeof storeSchema>;

/** Codes are unique in an organisation whatever their case. Leading zeros count. */
export function storeCodeKey(code: string): string {
  return code.trim().normalize("NFKC").toLowerCase();
}

/** When a store that starts on this day begins. Never in the past, where nothing can fall due. */
export function startOn(date: string, timezone: string, now: number): number {
  return Math.max(now, localInstant(date, "00:00", timezone));
}

type StoreChange = Partial<
  Omit<Store, "id" | "orgId" | "codeKey" | "createdAt" | "archivedAt" | "history">
>;

/** The store after a change. Its dated settings keep the values that they had. */
export function changedStore(store: Store, change: StoreChange, now: number): Store {
  // A store that has yet to start keeps its start date in a new timezone.
  const startsAt =
    change.timezone && change.timezone !== store.timezone && store.startsAt > now
      ? startOn(localDate(store.startsAt, store.timezone), change.timezone, now)
      : store.startsAt;
  const next = { ...store, startsAt, ...change };
  const { timezone, archived, closedWeekdays, closedDates } = next;
  const { history } = changeSettings(
    store.history,
    { timezone, archived, closedWeekdays, closedDates },
    now,
  );
  const [archiving] = takeRightWhile(history, (settings) => settings.archived);
  return {
    ...omit(next, ["archivedAt"]),
    codeKey: storeCodeKey(next.code),
    history,
    ...(archiving && { archivedAt: archiving.from }),
  };
}

export const newStoreSchema = z.object({
  /** Chosen by the caller, so that a repeated request adds one store. */
  requestId: z.uuid(),
  name: storeSchema.shape.name,
  code: storeSchema.shape.code,
  timezone: timezoneField,
  presets: z.array(z.enum(PRESET_IDS)).check(z.maxLength(PRESET_IDS.length)),
  /** Left out, the store starts at once. */
  startDate: z.optional(dateField),
});
export type NewStore = z.output<typeof newStoreSchema>;

export const addStore = serverCall<{ storeId: string }>()("addStore", "admin", newStoreSchema);
