import {
  editChecklistLines,
  editOrganisation,
  editTargets,
  targetsByLane,
} from "@/domain/chainSettings";
import { checklistTemplateId } from "@/domain/checklist";
import { changeSettings } from "@/domain/dated";
import { changesIn } from "@/domain/edit";
import { AppError } from "@/domain/errors";
import { getInOrg, list, records, recordsOfOrg } from "../platform/database";
import { markSettings } from "../reports/marks";
import { settingChange } from "./settingChange";

/** Firestore holds 1 MiB in a document, and counts a little more than JSON does. */
const MOST_BYTES = 700_000;

export const chainChanges = [
  settingChange(editOrganisation, async (edit, { transaction, org }) => {
    const { name, timezone } = { ...org, ...changesIn(edit, org) };
    transaction.update(records("organisations").doc(org.id), { name, timezone });
  }),

  settingChange(editTargets, async (edit, { transaction, orgId, now }) => {
    const targets = await list(recordsOfOrg("timerTargets", orgId), transaction);
    const change = changesIn(edit, targetsByLane(targets));
    for (const target of targets) {
      const targetSeconds = change[target.lane];
      if (targetSeconds === undefined) continue;
      const settings = changeSettings(target.history, { targetSeconds }, now);
      transaction.set(records("timerTargets").doc(target.id), { ...target, ...settings });
    }
  }),

  settingChange(editChecklistLines, async ({ kind, ...edit }, { transaction, orgId, now }) => {
    const id = checklistTemplateId(orgId, kind);
    const checklist = await getInOrg("checklistTemplates", orgId, id, transaction);
    const { lines = checklist.lines } = changesIn(edit, checklist);
    const next = { ...checklist, ...changeSettings(checklist.history, { lines }, now) };
    if (Buffer.byteLength(JSON.stringify(next)) > MOST_BYTES) {
      const message = "This checklist's history is full, so it cannot take another change.";
      throw new AppError("over-limit", { message });
    }
    transaction.set(records("checklistTemplates").doc(id), next);
    markSettings(transaction, orgId, null);
  }),
];
