import { submittedOutcome, type Inspection } from "@/domain/inspection";
import { findInOrg, list, recordsOfStore } from "../platform/database";

/** Scores exactly the listed answers, by the template version that the inspection began with. */
export async function readOutcome(inspection: Inspection) {
  const { id, orgId, templateVersionId, itemIds } = inspection;
  const [template, answers] = await Promise.all([
    findInOrg("templateVersions", orgId, templateVersionId),
    list(recordsOfStore("inspectionAnswers", inspection).where("inspectionId", "==", id)),
  ]);
  if (!template) return null;
  const listed = new Set(itemIds);
  const results = new Map(answers.map((answer) => [answer.templateItemId, answer.result]));
  return submittedOutcome(template.items, (itemId) =>
    listed.has(itemId) ? results.get(itemId) : null,
  );
}
