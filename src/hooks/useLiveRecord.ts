import { useState } from "react";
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

/**
 * A record from the device, else from the server. A change of stores can take it off the device, so
 * its last copy stands until the server answers, and a form about it keeps what was typed.
 */
export function useKeptRecord<Name extends StoreCollection>(
  collection: Name,
  id: string,
  mirrored: Records[Name] | undefined,
  onDevice = mirrored,
) {
  const live = useLiveRecord(collection, onDevice ? null : id);
  const [last, setLast] = useState(mirrored);
  if (mirrored && mirrored !== last) setLast(mirrored);
  const meanwhile = last?.id === id && live.error !== NOT_FOUND ? last : null;
  return { record: onDevice ?? live.record ?? meanwhile, error: live.error };
}
