import { takeWhile } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import type { Transaction } from "firebase-admin/firestore";
import { MINUTE } from "@/domain/calendar";
import { LIMITS } from "@/domain/limits";
import type { Organisation, StoreMove } from "@/domain/organisation";
import { withGrant } from "@/domain/planGrant";
import { count, getInOrg, list, records, transact } from "../platform/database";
import { job } from "../platform/job";
import { serveDue } from "../platform/serveDue";
import { activeStores } from "./storeGuards";
import { storesAwaitingChoice, writeStanding } from "./storeStanding";

const MOST_STORES_A_PART = 250;
/** A transaction holds 10 MiB. The largest store, whose history fills its 1 MiB, fits in this. */
const MOST_BYTES_A_PART = 2_000_000;
/** By now the call that began a move has ended, one way or another. */
const ABANDONED_AFTER = 2 * MINUTE;

async function nextPart(transaction: Transaction, orgId: string, { to, keptIds }: StoreMove) {
  const source = to === "awaitingChoice" ? activeStores(orgId) : storesAwaitingChoice(orgId);
  const found = await list(source.limit(MOST_STORES_A_PART + keptIds.length + 1), transaction);
  const room =
    to === "active" ? LIMITS.stores - (await count(activeStores(orgId), transaction)) : Infinity;
  const left = found.filter(({ id }) => !keptIds.includes(id)).slice(0, room);
  let bytes = 0;
  const part = takeWhile(left.slice(0, MOST_STORES_A_PART), (store) => {
    bytes += Buffer.byteLength(JSON.stringify(store));
    return bytes <= MOST_BYTES_A_PART;
  });
  return { part, isLast: part.length === left.length };
}

/**
 * Moves as many stores as a transaction holds, and writes the organisation: with the move while any
 * are left, and with the move's plan once none is. It belongs between the caller's reads and writes,
 * and `finishMove` follows the caller's transaction.
 */
export async function moveStores(
  transaction: Transaction,
  org: Organisation,
  move: StoreMove,
  now: number,
): Promise<Organisation> {
  const { part, isLast } = await nextPart(transaction, org.id, move);
  const ended = omit(move.grant ? withGrant(org, move.grant, now) : org, ["storeMove"]);
  const next = isLast ? ended : { ...org, storeMove: move };
  writeStanding(transaction, part, move.to, now);
  transaction.set(records("organisations").doc(org.id), next);
  return next;
}

/** Each part reads the move again, since a later change of plan replaces it. */
export async function finishMove(org: Organisation, now: number): Promise<Organisation> {
  if (!org.storeMove) return org;
  const next = await transact(async (transaction) => {
    const latest = await getInOrg("organisations", org.id, org.id, transaction);
    return latest.storeMove ? moveStores(transaction, latest, latest.storeMove, now) : latest;
  });
  return finishMove(next, now);
}

export const finishStoreMoves = job({
  name: "finishStoreMoves",
  schedule: "every 5 minutes",
  timeARun: 4 * MINUTE,
  serve: ({ now, timeUp }) =>
    serveDue(records("organisations").where("storeMove.beganAt", "<=", now - ABANDONED_AFTER), {
      timeUp,
      atOnce: 1,
      serve: ([org]) => finishMove(org.data(), now),
    }),
});
