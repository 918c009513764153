import { chunk } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { sumBy } from "es-toolkit/math";
import type { Query } from "firebase-admin/firestore";
import { MOST_RECORDS, type ChatSources } from "@/domain/chat/chatSources";
import type { Organisation } from "@/domain/organisation";
import type { User } from "@/domain/people";
import type { Unit } from "@/domain/temperature";
import { findAllInOrg, list, recordsOfOrg } from "../platform/database";
import { listWhereIn, MOST_IN_A_QUERY } from "../platform/listWhereIn";
import { loadReport } from "../reports/loadReport";
import { peopleAround } from "../stores/findStoreManager";

/** Null if there are too many. Counting them first is far cheaper than reading them to find out. */
async function listUpToLimit<Record>(query: Query<Record>, storeIds: string[]) {
  const limited = query.limit(MOST_RECORDS + 1);
  const counts = await Promise.all(
    chunk(storeIds, MOST_IN_A_QUERY).map((ids) =>
      limited.where("storeId", "in", ids).count().get(),
    ),
  );
  const isTooMany = sumBy(counts, (each) => each.data().count) > MOST_RECORDS;
  return isTooMany ? null : listWhereIn(limited, "storeId", storeIds);
}

/** The one place where chat meets the database. Whatever is asked of it, it reads only `me`'s stores. */
export async function loadSources(
  me: User,
  org: Organisation,
  unit: Unit,
  now: number,
): Promise<ChatSources> {
  const { orgId } = me;
  const isAdmin = me.role === "admin";
  const inMyStores = <Record>(query: Query<Record>, field: string) =>
    isAdmin ? list(query) : listWhereIn(query, field, me.storeIds);
  const [stores, users, items] = await Promise.all([
    inMyStores(recordsOfOrg("stores", orgId), "id"),
    isAdmin
      ? list(recordsOfOrg("users", orgId).limit(MOST_RECORDS))
      : peopleAround(orgId, me.storeIds),
    list(recordsOfOrg("templateItems", orgId)),
  ]);
  const myStoreIds = new Set(stores.map(({ id }) => id));
  const mine = (storeIds: string[]) => storeIds.filter((id) => myStoreIds.has(id));
  const people = users.filter(({ deletionRequestedAt }) => deletionRequestedAt === null);

  return {
    ...{ org, askerId: me.id, now, unit, stores, people, items },
    equipment: once(() => inMyStores(recordsOfOrg("equipment", orgId), "storeId")),
    targets: once(() => list(recordsOfOrg("timerTargets", orgId))),
    checklistTemplates: once(() => list(recordsOfOrg("checklistTemplates", orgId))),
    report(asked, range) {
      const storeIds = mine(asked);
      const isWholeChain = isAdmin && storeIds.length === stores.length;
      return loadReport({ orgId, storeIds: isWholeChain ? null : storeIds }, range, now);
    },
    dated(collection, storeIds, { from, to }) {
      const all = recordsOfOrg(collection, orgId);
      const counted = collection === "inspections" ? all.where("status", "==", "submitted") : all;
      const within = counted.where("date", ">=", from).where("date", "<=", to);
      return listUpToLimit(within.orderBy("date", "desc"), mine(storeIds));
    },
    async answers(ids) {
      const found = await findAllInOrg("inspectionAnswers", orgId, ids);
      return found.filter(({ storeId }) => myStoreIds.has(storeId));
    },
    actions(storeIds, which) {
      const all = recordsOfOrg("actions", orgId);
      const query =
        "status" in which
          ? all.where("status", "==", which.status).orderBy("dueAt")
          : all
              .where("updatedAt", ">=", which.changedSince)
              .orderBy("updatedAt", "desc")
              .orderBy("date", "desc");
      return listUpToLimit(query, mine(storeIds));
    },
  };
}
