import { sortBy } from "es-toolkit/array";
import { useShallow } from "zustand/react/shallow";
import type { Equipment } from "@/domain/equipment";
import type { Organisation } from "@/domain/organisation";
import { canSeeStore, nameOf, type User } from "@/domain/people";
import type { Store } from "@/domain/store";
import { compareNames } from "@/domain/wording";
import {
  useEquipmentStore,
  useOrganisationStore,
  usePeopleStore,
  useStoreListStore,
} from "./chainMirrors";
import { followPerson, useOtherPeopleStore } from "./useOtherPeopleStore";
import { NEAR_STORES, usePreferencesStore } from "./usePreferencesStore";
import { useMe } from "./useSessionStore";

/** The stores that this person can work in, by name. */
export function workableStores(stores: readonly Store[], me: User): Store[] {
  return stores
    .filter((store) => !store.archived && canSeeStore(me, store.id))
    .sort((a, b) => compareNames(a.name, b.name));
}

/** The most recently used first, so the first is the current store. */
export function byRecentUse(stores: readonly Store[], recentIds: readonly string[]): Store[] {
  const recent = recentIds.flatMap((id) => stores.find((store) => store.id === id) ?? []);
  return [...new Set([...recent, ...stores])];
}

/** The stores whose settings and people the device keeps. */
export function nearStores(stores: readonly Store[], recentIds: readonly string[]): Store[] {
  return byRecentUse(stores, recentIds).slice(0, NEAR_STORES);
}

export function useWorkableStores(): Store[] {
  const stores = useStoreListStore((list) => list.records);
  const me = useMe();
  return workableStores(stores, me);
}

export function useNearStores(): Store[] {
  const stores = useWorkableStores();
  const recentIds = usePreferencesStore((preferences) => preferences.recentStoreIds);
  return nearStores(stores, recentIds);
}

export function useCurrentStore(): Store | null {
  return useNearStores()[0] ?? null;
}

export function useStoreById(storeId: string | undefined): Store | null {
  return useStoreListStore((list) => list.byId.get(storeId ?? "") ?? null);
}

export function useOrganisation(): Organisation | null {
  return useOrganisationStore((mirror) => mirror.records[0] ?? null);
}

/** Records hold ids. This gives the name to show for one, and fetches any that the device lacks. */
export function useNames(): (userId: string) => string {
  const people = usePeopleStore((mirror) => mirror.byId);
  const others = useOtherPeopleStore();
  return (userId) => {
    if (people.has(userId)) return nameOf(people.get(userId));
    if (others.whole || others.byId.has(userId))
      return nameOf(others.byId.get(userId) ?? undefined);
    followPerson(userId);
    return "A colleague";
  };
}

/** In the order of the round. */
export function useActiveEquipment(storeId: string): Equipment[] {
  return useEquipmentStore(
    useShallow(({ records }) =>
      sortBy(
        records.filter((piece) => piece.storeId === storeId && !piece.archived),
        ["position", "name"],
      ),
    ),
  );
}
