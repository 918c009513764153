import { compact, flatMapAsync, groupBy, partition, uniqBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import type { Action } from "@/domain/action";
import { addDays, DAY, localDate, localInstant } from "@/domain/calendar";
import {
  isFix,
  judgeFix,
  WATCHED_FOR,
  watchEndsAt,
  type Evidence,
  type Fix,
} from "@/domain/fixHold";
import type { Inspection } from "@/domain/inspection";
import type { Store } from "@/domain/store";
import { list, recordsOfStore } from "../platform/database";
import { unlessOvertaken } from "../platform/writes";

const placeOf = ({ orgId, id }: Store) => ({ orgId, storeId: id });

/** The fixes whose verdict could be changed by a record of this day or a later one. */
async function fixesOpenTo(store: Store, date: string) {
  // A day earlier, for a week that ended since the store's last midnight.
  const since = localInstant(addDays(date, -1), "00:00", store.timezone);
  const actions = recordsOfStore("actions", placeOf(store));
  const found = await Promise.all([
    actions.where("holdDate", ">=", addDays(date, -1)).get(),
    actions
      .where("holdDate", "==", null)
      .where("sourceType", "in", Object.keys(WATCHED_FOR))
      .where("verifiedAt", ">=", since - WATCHED_FOR.answer)
      .get(),
  ]);
  const documents = found.flatMap(({ docs }) => docs);
  return uniqBy(documents, ({ id }) => id).flatMap((document) => {
    const fix = document.data();
    return isFix(fix) && (fix.hold || watchEndsAt(fix) >= since) ? { fix, document } : [];
  });
}

async function readEvidence(store: Store, fixes: readonly Fix[]): Promise<Evidence> {
  const [ofItems, ofEquipment] = partition(fixes, (fix) => fix.sourceType === "answer");
  const inspectionsSince = (at: number) =>
    recordsOfStore("inspections", placeOf(store))
      .where("status", "==", "submitted")
      .where("submittedAt", ">", at)
      .orderBy("submittedAt", "desc");
  const readingsAround = (equipmentId: string, its: Fix[]) =>
    recordsOfStore("tempLogs", placeOf(store))
      .where("equipmentId", "==", equipmentId)
      .where("date", ">=", its.map((fix) => fix.date).sort()[0])
      .where("date", "<=", localDate(Math.max(...its.map(watchEndsAt)) + DAY, store.timezone))
      .orderBy("date", "desc");
  const [inspections, tempLogs] = await Promise.all([
    ofItems.length > 0
      ? list(inspectionsSince(Math.min(...ofItems.map((fix) => fix.verifiedAt))))
      : [],
    flatMapAsync(Object.entries(groupBy(ofEquipment, (fix) => fix.subjectId)), (piece) =>
      list(readingsAround(...piece)),
    ),
  ]);
  return { store, inspections, tempLogs };
}

/**
 * Brings a store's verdicts up to date after its records changed on or after a day. Gives the days
 * that gained or lost a verdict. Any write to an action marks it to be judged again, so one that
 * is overtaken here, or written from older evidence, is put right by the next run.
 */
export async function judgeFixes(store: Store, date: string, now: number): Promise<string[]> {
  const open = await fixesOpenTo(store, date);
  const fixes = open.map(({ fix }) => fix);
  const evidence = await readEvidence(store, fixes);
  return flatMapAsync(open, async ({ fix, document: { ref, updateTime } }) => {
    const verdict = judgeFix(fix, evidence, now);
    if (isEqual(verdict, { hold: fix.hold, holdDate: fix.holdDate })) return [];
    await unlessOvertaken(ref.update(verdict, { lastUpdateTime: updateTime }));
    return compact([fix.holdDate, verdict.holdDate]);
  });
}

/** The fixes that this scored inspection found undone. It does not wait for the stored verdicts. */
export async function fixesThatCameBackIn(inspection: Inspection, store: Store): Promise<Action[]> {
  const { id, date, failedItemIds = [] } = inspection;
  if (failedItemIds.length === 0) return [];
  const fixes = (await fixesOpenTo(store, date))
    .map(({ fix }) => fix)
    .filter((fix) => fix.sourceType === "answer" && failedItemIds.includes(fix.subjectId));
  const evidence = await readEvidence(store, fixes);
  return fixes.filter((fix) => judgeFix(fix, evidence, Date.now()).hold?.evidenceId === id);
}
