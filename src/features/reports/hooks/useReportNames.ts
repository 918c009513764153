import type { AppError } from "@/domain/errors";
import type { ReportNames } from "@/domain/reportRows";
import type { Report } from "@/domain/reports/report";
import { MOST_TEMPLATE_ITEMS, type Question } from "@/domain/template";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useNames, useOrganisation } from "@/stores/chain";
import { useMe } from "@/stores/useSessionStore";
import { useTemplatesStore } from "@/stores/useTemplatesStore";

interface LoadingNames extends ReportNames {
  ready: boolean;
  error: AppError | null;
}

const byId = (items: readonly Question[] | null | undefined) =>
  new Map(items?.map((item) => [item.id, item]));

/**
 * Names for people and items. The device has the current checklist, so the server is asked only
 * when an item that failed or was fixed in the given report is no longer on it.
 */
export function useReportNames(report: Report | null): LoadingNames {
  const { orgId } = useMe();
  const person = useNames();
  const versionId = useOrganisation()?.templateVersionId ?? "";
  const current = byId(useTemplatesStore(({ versions }) => versions[versionId]?.items));
  const lacking = !!report?.days.current.some(
    (day) =>
      day.inspections.some((each) => each.failedItemIds.some((id) => !current.has(id))) ||
      day.fixes.some(({ kind, subject }) => kind === "item" && !current.has(subject)),
  );
  const { records, error } = useLiveRecords(
    lacking ? { collection: "templateItems", orgId, limit: MOST_TEMPLATE_ITEMS } : null,
  );
  const others = byId(records);
  return {
    person,
    item: (itemId) => current.get(itemId) ?? others.get(itemId),
    ready: !lacking || records !== null,
    error,
  };
}
