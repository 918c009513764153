import { rangeRight } from "es-toolkit/math";
import { addDays, localDate } from "@/domain/calendar";
import { storeDay } from "@/domain/storeDay";
import { derivedId } from "../../../functions/src/platform/database";
import { diceFor } from "./dice";
import { storeIdFor, userIdFor, type Setting, type Telling } from "./setting";
import type { ChainStory, Drift, StoreStory } from "./story";

export type Scene = ReturnType<typeof sceneOf>;
export type OpenDay = Scene["days"][number];

/** What each part of one store's history is written from. */
export function sceneOf(chain: ChainStory, story: StoreStory, setting: Setting, telling: Telling) {
  const { prefix, now } = telling;
  const storeId = storeIdFor(prefix, story.code);
  const store = setting.stores.find(({ id }) => id === storeId);
  if (!store) throw new Error(`${story.name} is not in the chain.`);
  const today = localDate(now, store.timezone);
  const idOf = (personKey: string) => userIdFor(prefix, personKey);
  return {
    chain,
    story,
    setting,
    store,
    now,
    idOf,
    crewIds: story.crew.map(idOf),
    equipment: setting.equipment.filter((piece) => piece.storeId === storeId),
    /** The days on which it was open, oldest first. */
    days: rangeRight(chain.days)
      .map((daysAgo) => ({
        ...storeDay(setting.organisations[0], store, addDays(today, -daysAgo)),
        daysAgo,
        level: ([first, last]: Drift) => last + ((first - last) * daysAgo) / chain.days,
      }))
      .filter((day) => day.expectsLogsAt(day.instantOf("12:00"))),
    dice: (...key: (string | number)[]) => diceFor(story.code, ...key),
    /** What a phone puts on every record. */
    stamp: (userId: string, date: string, at: number, key: string) => ({
      id: `${userId}_${derivedId(storeId, date, key)}`,
      orgId: store.orgId,
      storeId,
      userId,
      date,
      deviceAt: at,
    }),
  };
}
