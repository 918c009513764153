import { localInstant } from "@/domain/calendar";
import { firstSettings } from "@/domain/dated";
import { reading } from "../support/builders";

const timezone = "America/New_York";

/** From "02 13:30", in June 2025. */
export const june = (moment) => localInstant(...`2025-06-${moment}`.split(" "), timezone);

const began = june("01 00:00");
export const org = { entitledUntil: Infinity, lapses: [] };
export const store = {
  ...{ id: "elm", orgId: "org", name: "Elm Street", code: "0101", startsAt: began },
  ...firstSettings({ timezone, archived: false, closedWeekdays: [], closedDates: [] }, began),
};
export const cooler = {
  ...{ id: "cooler", orgId: "org", storeId: "elm", name: "Walk-in", position: 0 },
  ...firstSettings({ minC: 0, maxC: 5, checkTimes: ["10:00", "14:00"], archived: false }, began),
};

export const read = (moment, value, fields = {}) =>
  reading({ id: "ivy" }, store, cooler, { at: june(moment), value, ...fields });
export const notInUse = (moment) =>
  read(moment, 38, { enteredValue: null, readingC: null, reason: "Being repaired" });
export const corrected = (wrong, moment, value) =>
  read(moment, value, { correctsId: wrong.id, date: wrong.date, reason: "Mistyped" });
