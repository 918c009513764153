import { useState } from "react";
import { useCurrentStore, useStoreById } from "@/stores/chain";
import { useKnownStore } from "./useRouteStore";

/** The store that was current as the screen opened. An admin's change can make another current. */
export function useOpeningStore() {
  const { store: current, error } = useKnownStore(useCurrentStore()?.id);
  const [opening, setOpening] = useState(current);
  if (current && !opening) setOpening(current);
  return { store: useStoreById(opening?.id) ?? opening, error };
}
