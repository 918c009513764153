import type { CollectionName, Records } from "@/domain/collections";
import { visibleTo } from "@/services/recordQuery";
import { useMe } from "@/stores/useSessionStore";
import { NOT_FOUND, useLiveRecords } from "./useLiveRecords";

type StoreCollection = {
  [Name in CollectionName]: Records[Name] extends { storeId: string } ? Name : never;
}[CollectionName];

/** One record of any of this person's stores. It uses a query, which also sees one written later. */
export function useLiveRecord<Name extends StoreCollection>(collection: Name, id: string | null) {
  const me = useMe();
  const { records, error } = useLiveRecords<Name>(
    id === null ? null : { collection, ...visibleTo(me), where: [["id", "==", id]], limit: 1 },
  );
  return { record: records?.[0] ?? null, error: records?.length === 0 ? NOT_FOUND : error };
}
