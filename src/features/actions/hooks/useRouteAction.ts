import { compact } from "es-toolkit/array";
import { useLocalSearchParams } from "expo-router";
import type { Action } from "@/domain/action";
import type { Store } from "@/domain/store";
import { useLiveRecord } from "@/hooks/useLiveRecord";
import { useStoreById } from "@/stores/chain";
import { useActionsStore, useFoldedActions } from "@/stores/useActionsStore";

export type ActionInStore = { action: Action; store: Store };

/** The action that the route's actionId names. While `found` is null, show <Unavailable> with `error`. */
export function useRouteAction() {
  const { actionId } = useLocalSearchParams<{ actionId: string }>();
  const kept = useActionsStore((mirror) => mirror.byId.get(actionId));
  const live = useLiveRecord("actions", actionId);
  const action = useFoldedActions(compact([kept, live.record])).find(({ id }) => id === actionId);
  const store = useStoreById(action?.storeId);
  return { found: action && store ? { action, store } : null, error: live.error };
}
