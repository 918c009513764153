import { getFirestore } from "firebase-admin/firestore";
import { DAY } from "@/domain/calendar";
import { builtInWriter } from "../../functions/src/coach/coachWriter";
import { followTimezone, writeWeeksDue } from "../../functions/src/coach/weeklyRuns";
import { completed, submitted } from "./builders";
import { records } from "./chain";
import { rebuildRollupsOf } from "./rollups";
import { stored } from "./server";

export const notesOf = async (chain, kind) =>
  (await chain.all("coachNotes")).filter((note) => note.kind === kind);

/** Stores an inspection by the admin, for the server to score. */
export async function inspect(chain, store, results, at = Date.now()) {
  const [{ templateVersionId }] = await chain.all("organisations");
  const { items } = await stored("templateVersions", templateVersionId);
  const all = completed(items, results);
  const { inspection, writes } = submitted(chain.admin, store, templateVersionId, all, { at });
  const batch = getFirestore().batch();
  for (const [name, record] of writes) batch.set(records(name).doc(record.id), record);
  await batch.commit();
  return inspection;
}

/** Runs the weekly job for one organisation, without waiting for its triggers. */
export async function runWeekly(chain, now = Date.now(), writer = builtInWriter, timeUp?) {
  const [record] = await chain.all("organisations");
  await followTimezone.run({ record, before: null });
  await rebuildRollupsOf(chain.orgId, undefined, now);
  await writeWeeksDue(now, writer, { orgId: chain.orgId, timeUp });
  return notesOf(chain, "weekly");
}

export const onPro = (chain) =>
  chain.changeOrg({ plan: "pro", entitledUntil: Date.now() + 99 * DAY });
