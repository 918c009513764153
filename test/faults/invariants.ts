import assert from "node:assert/strict";
import { omit } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { AUTHORED } from "./work";

/** What the server may correct after a wrong clock. */
const CORRECTED = ["date", "loggedAt", "startedAt", "submittedAt"];

/** What a photo's upload changes. */
const UPLOADED = ["uploadState", "storageKey", "deviceAt"];

function isStored(stored, { collection, record, remove }) {
  const copy = stored[collection].find(({ id }) => id === record.id);
  if (remove || !copy) return Boolean(remove) && !copy;
  const fixed = omit(record, [...CORRECTED, ...(record.uploadState === "pending" ? UPLOADED : [])]);
  return Object.entries(fixed).every(([field, value]) => isEqual(copy[field], value));
}

/** What this person saved here is on the server as they wrote it, or on their list of unsent work. */
export function checkNothingLost(world, session, stored) {
  for (const { work, device, person, saved, discarded } of world.ledger) {
    if (device !== session.device || person !== session.person) continue;
    // Replaceable work is checked by its kind, which knows what the latest should be.
    if (!saved || discarded || work.replaceable) continue;
    assert(
      work.writes.every((write) => isStored(stored, write)) ||
        session.units.some((unit) => isEqual(unit.writes, work.writes)),
      `Lost: ${work.label} ${work.id}`,
    );
  }
}

/** After healing, the server has everything once and in order, but for a second submit. */
export function checkAllArrived(world, session, stored) {
  checkNothingLost(world, session, stored);
  for (const { failure, label } of session.units)
    assert(failure === "already-submitted", `Stuck: ${label} (${failure})`);

  const made = new Set(
    world.ledger.flatMap(({ work }) => work.writes.map(({ record }) => record.id)),
  );
  for (const { id, source } of AUTHORED.flatMap((collection) => stored[collection]))
    assert(made.has(id) || source?.sourceType === "templog", `Duplicate: ${id}`);

  const arrival = (id) => world.arrivals.findIndex((ids) => ids.includes(id));
  const wasDiscarded = (id) =>
    world.ledger.some((entry) => entry.work.id === id && entry.discarded);
  for (const { work } of world.ledger.filter((entry) => arrival(entry.work.id) >= 0))
    for (const id of work.after ?? [])
      assert(wasDiscarded(id) || arrival(id) < arrival(work.id), `Out of order: ${work.id}`);
}
