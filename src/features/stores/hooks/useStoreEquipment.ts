import { sortBy } from "es-toolkit/array";
import { LIMITS } from "@/domain/limits";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useRouteStore } from "@/hooks/useRouteStore";

/** Archived pieces do not count towards the limit, so the list can run past it. */
const MOST_PIECES = 10 * LIMITS.equipmentPerStore;

/** The route's store and its equipment, in the order of the round with archived pieces last. */
export function useStoreEquipment() {
  const { store, error: storeError } = useRouteStore();
  const { records, error } = useLiveRecords(
    store && {
      collection: "equipment",
      orgId: store.orgId,
      storeIds: [store.id],
      limit: MOST_PIECES,
    },
  );
  return {
    store,
    pieces: records && sortBy(records, [({ archived }) => Number(archived), "position"]),
    error: storeError ?? error,
  };
}
