import { uniq } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import * as z from "zod/mini";
import { localDate } from "./calendar";
import { changesIn, editOf, type Edit } from "./edit";
import { fieldError } from "./errors";
import { dateField, idField } from "./fields";
import { LIMITS } from "./limits";
import { serverCall } from "./serverCall";
import { changedStore, newStoreSchema, startOn, storeSchema, type Store } from "./store";
import { zoneAt } from "./storeZone";

const MOST_CLOSED_DATES = 120;

const inOrderOnce = z.overwrite((values: unknown[]) => uniq(values).sort());

export const storeDetailsSchema = z.object({
  ...z.pick(newStoreSchema, { name: true, code: true, timezone: true }).shape,
  managerId: storeSchema.shape.managerId,
  startDate: dateField,
  closedWeekdays: storeSchema.shape.closedWeekdays.check(inOrderOnce),
  closedDates: z
    .array(dateField)
    .check(
      inOrderOnce,
      z.maxLength(
        MOST_CLOSED_DATES,
        `A store can have up to ${MOST_CLOSED_DATES} closed dates. Archive it for a longer break.`,
      ),
    ),
});
export type StoreDetails = z.output<typeof storeDetailsSchema>;

export const editStore = serverCall()(
  "editStore",
  "admin",
  z.object({ storeId: idField, ...editOf(storeDetailsSchema.shape) }),
);

export const archiveStore = serverCall()("archiveStore", "admin", z.object({ storeId: idField }));
export const restoreStore = serverCall()("restoreStore", "admin", z.object({ storeId: idField }));

/** On Starter: makes these the only active stores. */
export const keepStores = serverCall()(
  "keepStores",
  "admin",
  z.object({
    storeIds: z
      .array(idField)
      .check(
        z.minLength(1, "Choose at least one store."),
        z.maxLength(LIMITS.starterStores, `Choose up to ${LIMITS.starterStores} stores.`),
        inOrderOnce,
      ),
  }),
);

export function storeDetails(store: Store): StoreDetails {
  return {
    ...pick(store, ["name", "code", "timezone", "managerId", "closedWeekdays", "closedDates"]),
    startDate: localDate(store.startsAt, store.timezone),
  };
}

/** Once its first day is over, moving a store's start would change what was due in the past. */
export function startIsFixed(store: Store, now: number): boolean {
  const zone = zoneAt(store, store.startsAt);
  return localDate(store.startsAt, zone) < localDate(now, zone);
}

export const PAST_DATE = "Choose today or a later date.";

/** The store after an edit, which may change today and the future only. */
export function editedStore(store: Store, edit: Edit<StoreDetails>, now: number): Store {
  const { startDate, closedDates, ...change } = changesIn(edit, storeDetails(store));
  const timezone = change.timezone ?? store.timezone;
  const today = localDate(now, timezone);

  if (startDate && startIsFixed(store, now))
    throw fieldError("startDate", "This store has already started. Add closed dates instead.");
  if (startDate && startDate < today) throw fieldError("startDate", PAST_DATE);
  if (closedDates?.some((date) => date < today && !store.closedDates.includes(date)))
    throw fieldError("closedDates", PAST_DATE);

  return changedStore(
    store,
    {
      ...change,
      ...(startDate && { startsAt: startOn(startDate, timezone, now) }),
      // Dates gone by stay in the history.
      ...(closedDates && { closedDates: closedDates.filter((date) => date >= today) }),
    },
    now,
  );
}
