import { useLocalSearchParams } from "expo-router";
import { useStoreById } from "@/stores/chain";
import { useStoreListStore } from "@/stores/chainMirrors";
import { NOT_FOUND } from "./useLiveRecords";
import { useWaitingError } from "./useWaitingError";

/** One of this person's stores. While it is null, show <Unavailable> with `error`. */
export function useKnownStore(storeId: string | undefined) {
  const store = useStoreById(storeId);
  const certain = useStoreListStore((mirror) => mirror.live);
  const waitingError = useWaitingError(!store && !certain);
  return { store, error: certain && !store ? NOT_FOUND : waitingError };
}

/** The store that the route's storeId names. */
export function useRouteStore() {
  return useKnownStore(useLocalSearchParams<{ storeId: string }>().storeId);
}
