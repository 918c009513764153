import { compact, groupBy, mapAsync, sortBy } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import type { Action } from "@/domain/action";
import { addDays } from "@/domain/calendar";
import { actionIdsOf, episodesOf, type Episode } from "@/domain/episodes";
import { foodActionId } from "@/domain/food/foodFlag";
import { isFoodFlag } from "@/domain/food/foodLog";
import { canSeeStore, type AlertKind, type User } from "@/domain/people";
import type { Store } from "@/domain/store";
import { storeTimeText } from "@/domain/storeZone";
import { standingReadings } from "@/domain/tempLog";
import { findAllInOrg, findInOrg, getInOrg, list, recordsOfStore } from "../platform/database";
import type { Occasion } from "./alert";
import { wasToldOfAny } from "./marks";

/** How far either side of a flag its episode is followed. A longer one is linked by its marks. */
const EPISODE_DAYS = 7;
const AT_ONCE = { concurrency: 10 };

/** An episode, a food flag or an inspection, with those of its actions that were asked about. */
export interface Problem {
  store: Store;
  /** Oldest first. */
  actions: [Action, ...Action[]];
}

export const momentText = (store: Store, at: number) => storeTimeText(store, at, "MMM D, HH:mm");

/** Those of the marked records that are in this collection, and that the person may still see. */
export async function markedRecords<Name extends "actions" | "inspections">(
  name: Name,
  { person, refIds }: Occasion,
) {
  const found = await findAllInOrg(name, person.orgId, refIds);
  return found.filter(({ storeId }) => canSeeStore(person, storeId));
}

async function episodesNear(flag: Action): Promise<Episode[]> {
  const logs = await list(
    recordsOfStore("tempLogs", flag)
      .where("equipmentId", "==", flag.subjectId)
      .where("date", ">=", addDays(flag.date, -EPISODE_DAYS))
      .where("date", "<=", addDays(flag.date, EPISODE_DAYS))
      .orderBy("date", "desc"),
  );
  return episodesOf(standingReadings(logs));
}

/** The ids of every action of the same problem. None once its flag is corrected or withdrawn. */
async function kinOf(action: Action, episodes: typeof episodesNear): Promise<string[]> {
  const { id, orgId, sourceType, sourceId, inspectionId } = action;
  if (sourceType === "templog") {
    const near = await episodes(action);
    const episode = near.find(({ flags }) => flags.some((flag) => flag.id === sourceId));
    return episode?.flags.flatMap(actionIdsOf) ?? [];
  }
  if (sourceType === "foodlog") {
    const log = sourceId && (await findInOrg("foodLogs", orgId, sourceId));
    return log && isFoodFlag(log) && foodActionId(log) === id ? [id] : [];
  }
  if (inspectionId === null) return [id];
  const fails = recordsOfStore("actions", action).where("inspectionId", "==", inspectionId);
  return (await fails.select().get()).docs.map((fail) => fail.id);
}

/** Gathers actions into the problems of which this person has had no mail of this kind. */
export async function untoldProblems(person: User, kind: AlertKind, actions: readonly Action[]) {
  const episodes = memoize(episodesNear, {
    getCacheKey: ({ storeId, subjectId, date }: Action) => `${storeId} ${subjectId} ${date}`,
  });
  const traced = await mapAsync(
    sortBy(actions, ["createdAt", "id"]),
    async (action) => ({
      action,
      kin: await kinOf(action, episodes),
    }),
    AT_ONCE,
  );
  const standing = traced.filter(({ kin }) => kin.length > 0);
  const problems = await mapAsync(
    Object.values(groupBy(standing, ({ kin }) => String(kin[0]))),
    async ([first, ...rest]): Promise<Problem | null> => {
      if (!first || (await wasToldOfAny(person, kind, first.kin))) return null;
      const store = await getInOrg("stores", person.orgId, first.action.storeId);
      return { store, actions: [first.action, ...rest.map(({ action }) => action)] };
    },
    AT_ONCE,
  );
  return { problems: compact(problems), standingIds: standing.map(({ action }) => action.id) };
}
