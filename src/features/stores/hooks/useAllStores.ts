import type { Store } from "@/domain/store";
import { compareNames } from "@/domain/wording";
import { useStoreListStore } from "@/stores/chainMirrors";
import { hasEveryWord } from "@/ui/SearchField";

/** Active and archived stores, by name. Null until the device knows them. */
export function useAllStores(): Store[] | null {
  const stores = useStoreListStore(({ records, syncedAt }) => (syncedAt === null ? null : records));
  return stores && [...stores].sort((a, b) => compareNames(a.name, b.name));
}

export function storesMatching(stores: readonly Store[], search: string): Store[] {
  return stores.filter(({ name, code }) => hasEveryWord(`${name} ${code}`, search));
}
