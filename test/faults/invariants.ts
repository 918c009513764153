import assert from "node:assert/strict";
import { omit } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { SERVER_AUTHOR } from "@/domain/action";
import { AUTHORED } from "./work";

/** What the server may correct after a wrong clock. */
const CORRECTED = ["date", "loggedAt", "startedAt", "submittedAt"];

/** Times that the server may only move earlier, from a fast clock to when they arrived. */
const PULLED_BACK = { actionEvents: "at", photos: "takenAt" };

/** What a photo's upload changes. */
const UPLOADED = ["uploadState", "storageKey", "deviceAt"];

/** The server raises a flagged reading, and hands on the actions of someone who leaves a store. */
const isServersOwn = ({ source, userId }) =>
  source?.sourceType === "templog" || userId === SERVER_AUTHOR;

const removes = (id) => (write) => write.remove && write.record.id === id;

/** Its author discarded it, on any device, and the server took that. */
export const wasRemoved = (world, id) =>
  world.arrivals.some(({ writes }) => writes.some(removes(id)));

/** Only another device, which still had answers to send, may bring a discarded draft back. */
function staysRemoved(world, device, id) {
  const fromHere = world.arrivals.flatMap((each) => (each.device === device ? each.writes : []));
  const at = fromHere.findLastIndex(removes(id));
  const all = world.arrivals
    .flatMap(({ writes }) => writes)
    .filter(({ record }) => record.id === id);
  const next = all[all.lastIndexOf(fromHere[at]) + 1];
  return at >= 0 && !fromHere.includes(next);
}

function isStored(stored, { collection, record }) {
  const copy = stored[collection].find(({ id }) => id === record.id);
  if (!copy) return false;
  const uploading = collection === "photos" && record.uploadState !== "uploaded";
  const time = PULLED_BACK[collection];
  const pulledBack = copy[time] < record[time] ? [time] : [];
  const fixed = omit(record, [...CORRECTED, ...pulledBack, ...(uploading ? UPLOADED : [])]);
  return Object.entries(fixed).every(([field, value]) => isEqual(copy[field], value));
}

/** What this person saved here is on the server as they wrote it, or on their list of unsent work. */
export function checkNothingLost(world, session, stored) {
  for (const { work, device, person, saved, discarded } of world.ledger) {
    if (device !== session.device || person !== session.person) continue;
    // Replaceable work is checked by its kind, which knows what the latest should be.
    if (!saved || discarded || work.replaceable) continue;
    assert(
      work.writes.every((write) =>
        write.remove ? staysRemoved(world, device, work.id) : isStored(stored, write),
      ) || session.units.some((unit) => isEqual(unit.writes, work.writes)),
      `Lost: ${work.label} ${work.id}`,
    );
  }
}

/** After healing, the server has everything once and in order, but for a second submit. */
export function checkAllArrived(world, session, stored) {
  checkNothingLost(world, session, stored);
  const wasDiscarded = (id) =>
    world.ledger.some((entry) => entry.work.id === id && entry.discarded);
  for (const { id, failure, label } of session.units) {
    const halfDiscarded = failure === "photo-unreadable" && wasDiscarded(id);
    assert(failure === "already-submitted" || halfDiscarded, `Stuck: ${label} (${failure})`);
  }

  const made = new Set(
    world.ledger.flatMap(({ work }) => work.writes.map(({ record }) => record.id)),
  );
  for (const record of AUTHORED.flatMap((collection) => stored[collection]))
    assert(made.has(record.id) || isServersOwn(record), `Duplicate: ${record.id}`);

  const arrival = (id) =>
    world.arrivals.findIndex(({ writes }) => writes.some(({ record }) => record.id === id));
  for (const { work } of world.ledger.filter((entry) => arrival(entry.work.id) >= 0))
    for (const id of work.after ?? [])
      assert(wasDiscarded(id) || arrival(id) < arrival(work.id), `Out of order: ${work.id}`);
}
