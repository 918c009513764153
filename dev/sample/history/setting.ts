import { addDays, DAY, localDate } from "@/domain/calendar";
import type { CollectionName, Records } from "@/domain/collections";
import { PRESET_IDS } from "@/domain/equipment";
import type { Organisation } from "@/domain/organisation";
import { STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { changedStore } from "@/domain/store";
import { starterSettings } from "../../../functions/src/accounts/foundOrganisation";
import { newMember } from "../../../functions/src/accounts/newMember";
import { derivedId } from "../../../functions/src/platform/database";
import { newStore, presetEquipment } from "../../../functions/src/stores/createStore";
import type { ChainStory } from "./story";

const PAID_FOR = 100 * 365 * DAY;

export type RecordLists<Name extends CollectionName> = { [Each in Name]: Records[Each][] };

export interface Telling {
  /** Gives this copy of the chain its own ids, and its people addresses at <prefix>.test. */
  prefix: string;
  now: number;
}

export const orgIdFor = (prefix: string) => derivedId(prefix);
export const userIdFor = (prefix: string, key: string) => derivedId(prefix, "person", key);
export const storeIdFor = (prefix: string, code: string) => derivedId(prefix, "store", code);
export const emailFor = (prefix: string, key: string) => `${key}@${prefix}.test`;

export type Setting = ReturnType<typeof settingOf>;

/** The chain as its admin set it up, before the first day's work. */
export function settingOf(story: ChainStory, { prefix, now }: Telling) {
  const orgId = orgIdFor(prefix);
  const createdAt = now - (story.days + 1) * DAY;
  const templateVersionId = derivedId(prefix, "template");
  const organisation: Organisation = {
    id: orgId,
    orgId,
    name: story.name,
    timezone: story.timezone,
    templateVersionId,
    plan: "pro",
    trialEndsAt: createdAt,
    entitledUntil: now + PAID_FOR,
    lapses: [],
    createdAt,
  };
  const stores = story.stores.map(({ name, code, timezone, manager, closedWeekdays = [] }) => {
    const startDate = addDays(localDate(now, timezone), 1 - story.days);
    const ids = { id: storeIdFor(prefix, code), orgId };
    const added = newStore(ids, { name, code, timezone, startDate }, createdAt);
    const managerId = userIdFor(prefix, manager);
    return changedStore(added, { managerId, closedWeekdays }, createdAt);
  });
  const users = story.people.map(({ key, displayName, role }) => {
    const storeIds = story.stores
      .filter(({ manager, visitor, crew }) => [manager, visitor, ...crew].includes(key))
      .map(({ code }) => storeIdFor(prefix, code));
    const account = { id: userIdFor(prefix, key), email: emailFor(prefix, key) };
    return newMember({ ...account, orgId, displayName, role, storeIds }, createdAt);
  });
  return {
    organisations: [organisation] as [Organisation],
    users,
    stores,
    equipment: stores.flatMap((store) => presetEquipment(store, PRESET_IDS)),
    templateVersions: [{ id: templateVersionId, orgId, items: STARTER_QUESTIONS, createdAt }],
    ...starterSettings(orgId, createdAt),
  } satisfies Partial<RecordLists<CollectionName>>;
}
