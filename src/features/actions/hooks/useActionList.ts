import { useState } from "react";
import { filterActions, type ActionFilter } from "@/domain/actionFilter";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { actionsQuery, useActionsStore, useFoldedActions } from "@/stores/useActionsStore";
import { useNow, useOnline } from "@/stores/useDeviceStore";
import { useMe } from "@/stores/useSessionStore";

/** The actions that pass a filter, a page at a time: at once from the device, then from the server. */
export function useActionList(filter: ActionFilter, pageSize: number) {
  const now = useNow();
  const online = useOnline();
  const [limit, setLimit] = useState(pageSize);
  // The one past the page tells whether there is another.
  const { records, error } = useLiveRecords(actionsQuery(useMe(), filter, limit + 1));
  const kept = useActionsStore((mirror) => mirror.records);
  const confirmed = records !== null && online;
  const known = useFoldedActions(confirmed ? records : kept.concat(records ?? []));
  const matching = filterActions(known, filter, now);
  const hasMore =
    matching.length > limit || filterActions(records ?? [], filter, now).length > limit;
  return {
    actions: matching.slice(0, limit),
    /** False while these are only what the device keeps. */
    confirmed,
    offline: !online || error?.code === "offline",
    error,
    hasMore,
    showMore: () => hasMore && setLimit(limit + pageSize),
  };
}
