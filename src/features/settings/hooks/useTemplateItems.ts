import { sortBy } from "es-toolkit/array";
import { MOST_TEMPLATE_ITEMS } from "@/domain/template";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useMe } from "@/stores/useSessionStore";

/** Every item, active or not, in order. While it is null, show <Unavailable> with `error`. */
export function useTemplateItems() {
  const { orgId } = useMe();
  const { records, error } = useLiveRecords({
    collection: "templateItems",
    orgId,
    limit: MOST_TEMPLATE_ITEMS,
  });
  return { items: records && sortBy(records, ["position"]), error };
}
