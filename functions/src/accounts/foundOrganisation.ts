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

/** The settings that every organisation begins with. */
export function starterSettings(orgId: string, now: number) {
  return {
    templateItems: STARTER_QUESTIONS.map((question, position) => ({
      ...question,
      ...{ orgId, active: true, position },
    })),
    timerTargets: LANES.map((lane) => ({
      ...{ id: timerTargetId(orgId, lane), orgId, lane },
      ...firstSettings({ targetSeconds: DEFAULT_TARGETS[lane] }, now),
    })),
    checklistTemplates: CHECKLIST_KINDS.map((kind) => ({
      ...{ id: checklistTemplateId(orgId, kind), orgId, kind },
      ...firstSettings({ lines: STARTER_LINES[kind] }, now),
    })),
  };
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
    const { templateItems, timerTargets, checklistTemplates } = starterSettings(orgId, now);
    transaction.create(records("organisations").doc(orgId), {
      id: orgId,
      orgId,
      name: organisationName,
      timezone,
      plan: "trial",
      trialEndsAt: now + TRIAL_LENGTH,
      entitledUntil: now + TRIAL_LENGTH,
      lapses: [],
      templateVersionId: publishTemplate(transaction, orgId, templateItems, [], now),
      createdAt: now,
    });
    for (const target of timerTargets)
      transaction.create(records("timerTargets").doc(target.id), target);
    for (const template of checklistTemplates)
      transaction.create(records("checklistTemplates").doc(template.id), template);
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
