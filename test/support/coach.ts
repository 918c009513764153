import { DAY } from "@/domain/calendar";
import { builtInWriter } from "../../functions/src/coach/coachWriter";
import { followTimezone, writeWeeksDue } from "../../functions/src/coach/weeklyRuns";
import { submitted } from "./builders";
import { records } from "./chain";
import { rebuildRollupsOf } from "./rollups";

export const notesOf = async (chain, kind) =>
  (await chain.all("coachNotes")).filter((note) => note.kind === kind);

/** Stores an inspection by the admin, for the server to score. */
export async function inspect(chain, store, results, at = Date.now()) {
  const [{ templateVersionId }] = await chain.all("organisations");
  const { inspection, writes } = submitted(chain.admin, store, templateVersionId, results, { at });
  for (const [name, record] of writes.toReversed()) await records(name).doc(record.id).set(record);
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
