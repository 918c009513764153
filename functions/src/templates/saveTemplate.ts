import { differenceBy, sortBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import {
  MOST_TEMPLATE_ITEMS,
  templateItemKey,
  templateSizeProblem,
  type TemplateEntry,
  type TemplateItem,
} from "@/domain/template";
import { requirePlan } from "../plans/requirePlan";
import { list, records, recordsOfOrg, transact } from "../platform/database";
import { publishTemplate } from "./publishTemplate";

/**
 * Changes the template and publishes it as a new version. `revise` is given the items as they stand,
 * in order, and returns them as they should be; any that it leaves out become inactive. It runs
 * again if someone else saves meanwhile. A revision that changes nothing writes nothing.
 */
export function saveTemplate(
  orgId: string,
  revise: (items: readonly TemplateItem[]) => readonly TemplateEntry[],
  now: number,
): Promise<{ templateVersionId: string }> {
  return transact(async (transaction) => {
    const org = await requirePlan(orgId, "write", now, transaction);
    const stored = await list(recordsOfOrg("templateItems", orgId), transaction);
    const before = sortBy(stored, ["position"]);
    const revised = revise(before);
    const activeItems = revised.filter(({ active }) => active).length;
    const problem = templateSizeProblem(activeItems);
    if (problem) throw problem;

    const leftOut = differenceBy(before, revised, ({ id }) => id);
    const entries = [...revised, ...leftOut.map((item) => ({ ...item, active: false }))];
    // The longest unused give way. The versions that asked them still hold their text.
    const surplus = entries.filter(({ active }) => !active).slice(MOST_TEMPLATE_ITEMS - activeItems);
    const items = differenceBy(entries, surplus, ({ id }) => id).map(
      ({ id, category, text, weight, required, critical, active }, position) => ({
        ...{ id, category, text, weight, required, critical },
        ...{ orgId, active, position },
      }),
    );
    if (isEqual(items, before)) return { templateVersionId: org.templateVersionId };

    for (const { id } of surplus)
      transaction.delete(records("templateItems").doc(templateItemKey({ orgId, id })));
    const templateVersionId = publishTemplate(transaction, orgId, items, before, now);
    transaction.update(records("organisations").doc(orgId), { templateVersionId });
    return { templateVersionId };
  });
}
