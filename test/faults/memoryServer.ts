import { mapValues, toMerged } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { diagnoseRefusal } from "@/services/outbox/diagnoseRefusal";
import { AUTHORED, FOLDED } from "./work";

/** The parts of the rules and triggers that an outbox can notice. */
export function memoryServer() {
  const store = { id: "store", orgId: "org", timezone: "UTC" };
  const org = { id: "org", entitledUntil: Infinity };
  const people = ["manager", "inspector"].map((role) => ({
    id: role,
    role,
    orgId: org.id,
    storeIds: [store.id],
    disabled: false,
  }));
  const tables = Object.fromEntries(AUTHORED.map((name) => [name, new Map()]));
  const hasAccess = (person) => person.storeIds.length > 0;

  function allows(person, { collection, record, remove }) {
    const before = tables[collection].get(record.id);
    if (!record.id.startsWith(`${person.id}_`)) return false;
    if (remove) return !before || before.status === "draft";
    if (before && isEqual(toMerged(before, record), before)) return true;
    const open = !before || before.status === "draft" || before.storageKey === null;
    return open && hasAccess(person) && Date.now() < org.entitledUntil;
  }

  function apply({ collection, record, remove }) {
    if (remove) return tables[collection].delete(record.id);
    const merged = toMerged(tables[collection].get(record.id) ?? {}, record);
    // A corrected time makes the rules refuse a later repeat.
    for (const field of ["loggedAt", "submittedAt"])
      if (merged[field] > Date.now()) merged[field] = Date.now();
    tables[collection].set(record.id, merged);
  }

  const peekAs = (person) => async (name, id) =>
    ({ users: person, organisations: org })[name] ??
    (hasAccess(person) ? tables[name].get(id) : undefined);

  const server = {
    ...{ store, people, manager: people[0], templateVersionId: "template" },
    cooler: { id: "cooler", name: "Walk-in cooler", minC: 0, maxC: 5 },
    transportFor: (person) => ({
      ready: async () => {},
      refreshToken: async () => {},
      diagnose: (unit) => diagnoseRefusal(unit, person.id, peekAs(person)),
      async commit(writes) {
        const allowed = writes.every((write) => allows(person, write));
        if (allowed) writes.forEach(apply);
        return allowed;
      },
    }),
    saveAccess: () => {},
    setPlan: (entitledUntil) => Object.assign(org, { entitledUntil }),
    all: (name) => [...tables[name].values()],
    eventually: (check) => check(),
    snapshot() {
      const stored = mapValues(tables, (table) => [...table.values()]);
      return { ...stored, ...mapValues(FOLDED, (fold) => fold(stored, server)) };
    },
  };
  return server;
}
