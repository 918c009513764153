import type { Transaction } from "firebase-admin/firestore";
import type { Founding } from "@/domain/account";
import { CHECKLIST_KINDS, checklistTemplateId } from "@/domain/checklist";
import { firstSettings } from "@/domain/dated";
import { TRIAL_LENGTH } from "@/domain/entitlement";
import type { User } from "@/domain/people";
import { STARTER_LINES, STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { DEFAULT_TARGETS, LANES, timerTargetId } from "@/domain/timing";
import { records, transact } from "../platform/database";
import { publishTemplate } from "../templates/publishTemplate";
import { writeClaims } from "./claims";
import { newMember } from "./newMember";

function writeDefaults(transaction: Transaction, orgId: string, now: number) {
  for (const lane of LANES) {
    const id = timerTargetId(orgId, lane);
    const settings = firstSettings({ targetSeconds: DEFAULT_TARGETS[lane] }, now);
    transaction.create(records("timerTargets").doc(id), { id, orgId, lane, ...settings });
  }
  for (const kind of CHECKLIST_KINDS) {
    const id = checklistTemplateId(orgId, kind);
    const settings = firstSettings({ lines: STARTER_LINES[kind] }, now);
    transaction.create(records("checklistTemplates").doc(id), { id, orgId, kind, ...settings });
  }
}

/** Makes the account the admin of a new organisation. A repeat only writes the claims again. */
export async function foundOrganisation(
  { uid, email }: { uid: string; email: string },
  { displayName, organisationName, timezone }: Founding,
  now: number,
): Promise<User> {
  const member = await transact(async (transaction) => {
    const existing = (await transaction.get(records("users").doc(uid))).data();
    if (existing) return existing;

    const orgId = records("organisations").doc().id;
    const items = STARTER_QUESTIONS.map((question, position) => ({
      ...question,
      orgId,
      active: true,
      position,
    }));
    transaction.create(records("organisations").doc(orgId), {
      id: orgId,
      orgId,
      name: organisationName,
      timezone,
      plan: "trial",
      trialEndsAt: now + TRIAL_LENGTH,
      entitledUntil: now + TRIAL_LENGTH,
      lapses: [],
      templateVersionId: publishTemplate(transaction, orgId, items, [], now),
      createdAt: now,
    });
    writeDefaults(transaction, orgId, now);
    const admin = newMember(
      { id: uid, orgId, email, displayName, role: "admin", storeIds: [] },
      now,
    );
    transaction.create(records("users").doc(uid), admin);
    return admin;
  });
  await writeClaims(member);
  return member;
}
