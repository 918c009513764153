import { sumBy } from "es-toolkit/math";
import { getCountFromServer, limit, query } from "firebase/firestore";
import type { CollectionName } from "@/domain/collections";
import { within } from "@/lib/deadline";
import { rethrowExplained } from "./firebaseErrors";
import { firestoreQueries, type RecordQuery } from "./recordQuery";
import { READ_WAIT } from "./recordReads";

/** How many records match, up to the limit, without reading them. */
export async function countRecords<Name extends CollectionName>(request: RecordQuery<Name>) {
  const counting = firestoreQueries(request).map((part) =>
    getCountFromServer(query(part, limit(request.limit))),
  );
  const counts = await within(READ_WAIT, Promise.all(counting)).catch(rethrowExplained);
  return Math.min(
    request.limit,
    sumBy(counts, (snapshot) => snapshot.data().count),
  );
}
