import { difference, unionBy } from "es-toolkit/array";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { MAX_DISJUNCTIONS, type RecordQuery } from "@/services/recordQuery";
import { useNearStores } from "@/stores/chain";
import { usePeopleStore } from "@/stores/chainMirrors";
import { assignedTo, everyoneIn } from "@/stores/peopleQueries";
import { useMe } from "@/stores/useSessionStore";

/** The people on the device at once, and those of the query when the server answers. */
function useKeptAnd(query: RecordQuery<"users"> | null) {
  const kept = usePeopleStore((mirror) => mirror.records);
  const { records, error } = useLiveRecords(query);
  const complete = query === null || records !== null;
  const advice = error?.code === "offline" ? "Check your connection." : "Linewalk keeps trying.";
  const shortfall = error ? `Some people could not be loaded. ${advice}` : "Loading more people…";
  return {
    people: records ? unionBy(records, kept, ({ id }) => id) : kept,
    complete,
    loading: !complete && !error,
    error,
    /** What to say beside a list that is not complete. */
    caveat: complete ? null : shortfall,
  };
}

export function useEveryone(needed = true) {
  const { orgId } = useMe();
  return useKeptAnd(needed ? everyoneIn(orgId) : null);
}

/** At least everyone who can work in these stores. Near stores need no connection. */
export function usePeopleOf(storeIds: readonly string[]) {
  const { orgId } = useMe();
  const nearIds = useNearStores().map(({ id }) => id);
  const far = difference(storeIds, nearIds);
  const query = far.length > MAX_DISJUNCTIONS ? everyoneIn(orgId) : assignedTo(orgId, far);
  return useKeptAnd(far.length > 0 ? query : null);
}
