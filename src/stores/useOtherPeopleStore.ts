import { chunk } from "es-toolkit/array";
import { debounce } from "es-toolkit/function";
import { create } from "zustand";
import { nameOf, type User } from "@/domain/people";
import { MAX_DISJUNCTIONS } from "@/services/recordQuery";
import { readRecords, watchRecords } from "@/services/recordReads";
import { usePeopleStore } from "./chainMirrors";
import { everyoneIn, peopleWithIds } from "./peopleQueries";
import type { ShiftPart } from "./shiftPart";

/** Past this many, as in a chain-wide report, one query for everyone replaces the rest. */
const MOST_BY_ID = 20 * MAX_DISJUNCTIONS;

interface OtherPeople {
  /** Null where the server has no such person. */
  byId: ReadonlyMap<string, User | null>;
  /** It holds the whole organisation. */
  whole: boolean;
}

/** People whom a screen has named, beyond those of the near stores. */
export const useOtherPeopleStore = create<OtherPeople>(() => ({ byId: new Map(), whole: false }));

const wanted = new Set<string>();
const listeners = new Map<string, () => void>();
let openOrgId: string | null = null;

function lookUps(orgId: string, userIds: ReadonlySet<string>) {
  if (userIds.size > MOST_BY_ID) return [{ ids: null, query: everyoneIn(orgId) }];
  return chunk([...userIds], MAX_DISJUNCTIONS).map((ids) => ({
    ids,
    query: peopleWithIds(orgId, ids),
  }));
}

function learn(ids: string[] | null, people: User[]) {
  const byId = new Map(ids && useOtherPeopleStore.getState().byId);
  for (const id of ids ?? []) byId.set(id, null);
  for (const person of people) byId.set(person.id, person);
  useOtherPeopleStore.setState({ byId, whole: ids === null });
}

// Listeners, so that a name arrives after an outage and goes when its owner is removed. Ids keep
// their order, so new ones restart only the last listener.
function followWanted() {
  const needed = openOrgId ? lookUps(openOrgId, wanted) : [];
  for (const [key, stop] of listeners) {
    if (needed.some(({ ids }) => String(ids) === key)) continue;
    stop();
    listeners.delete(key);
  }
  for (const { ids, query } of needed) {
    if (listeners.has(String(ids))) continue;
    listeners.set(String(ids), watchRecords(query, { onRecords: (people) => learn(ids, people) }));
  }
}

const followSoon = debounce(followWanted, 0);

/** Safe while rendering: a repeat does nothing, and a screen's names are asked for together. */
export function followPerson(userId: string): void {
  if (!openOrgId || wanted.has(userId)) return;
  wanted.add(userId);
  followSoon();
}

/** For a file, where no name can arrive later. `build` runs twice: first to learn whom it names. */
export async function withEveryName<Built>(
  orgId: string,
  build: (name: (userId: string) => string) => Built,
): Promise<Built> {
  const known = new Map([
    ...useOtherPeopleStore.getState().byId,
    ...usePeopleStore.getState().byId,
  ]);
  const lacking = new Set<string>();
  build((userId) => {
    if (!known.has(userId)) lacking.add(userId);
    return "";
  });
  const found = await Promise.all(lookUps(orgId, lacking).map(({ query }) => readRecords(query)));
  for (const person of found.flat()) known.set(person.id, person);
  return build((userId) => nameOf(known.get(userId) ?? undefined));
}

export const otherPeoplePart: ShiftPart = {
  async open(me) {
    openOrgId = me.orgId;
  },
  close() {
    openOrgId = null;
    wanted.clear();
    followWanted();
    useOtherPeopleStore.setState(useOtherPeopleStore.getInitialState());
  },
};
