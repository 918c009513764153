import { partition } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { allFinished } from "@/lib/allFinished";
import { coalesced } from "@/lib/coalesced";
import { within } from "@/lib/deadline";
import { createQueue, type QueuePorts } from "./createQueue";
import { SMALL_COMMIT, type OutboxTransport, type OutboxUnit, type Work } from "./outboxUnit";
import { planBatches, sendable } from "./planBatches";

const FULL_ROUND = 500;
const SEND_WAIT = 30_000;
const FIRST_BACKOFF = 1000;
const LONGEST_BACKOFF = 30_000;

export interface OutboxPorts extends QueuePorts {
  transport: OutboxTransport;
  /** Keeps other copies of the app from sending meanwhile. */
  exclusively(task: () => Promise<void>): Promise<void>;
  /** Called once the server has these, just before they leave the queue. */
  onDelivered(units: OutboxUnit[]): Promise<void>;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** One person's unsent work. Only the server's word, or its author, takes a unit off the queue. */
export function createOutbox({ transport, exclusively, onDelivered, ...queuePorts }: OutboxPorts) {
  const queue = createQueue(queuePorts);
  let closed = false;
  let backoff = FIRST_BACKOFF;
  let roundSize = FULL_ROUND;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function deliver(sent: OutboxUnit[]) {
    // The shelf may be in other hands by now. These go again as repeats.
    if (closed) return;
    // Confirming a replaced unit would hide that its replacement is about to overwrite it.
    const units = await queue.unreplaced(sent);
    if (units.length === 0) return;
    await onDelivered(units);
    await queue.remove(units);
  }

  async function sendEachAlone(units: OutboxUnit[]) {
    const answered: OutboxUnit[] = [];
    async function send(unit: OutboxUnit) {
      // Sending a replaced unit again would undo its replacement.
      if (closed || (await queue.unreplaced([unit])).length === 0) return;
      const failure = (await transport.commit(unit.writes)) ? null : await transport.diagnose(unit);
      answered.push({ ...unit, failure });
    }
    // Every change to the queue redraws the screens, so a batch's answers are stored together.
    await allFinished(units.map(send)).finally(async () => {
      const [refused, taken] = partition(answered, ({ failure }) => failure !== null);
      await deliver(taken);
      if (!closed && refused.length > 0) await queue.mark(refused);
    });
  }

  function sendRound(round: OutboxUnit[]) {
    const refreshToken = once(() => transport.refreshToken());
    return allFinished(
      planBatches(round).map(async (units) => {
        if (await transport.commit(units.flatMap((unit) => unit.writes))) return deliver(units);
        if (!closed) await refreshToken();
        await sendEachAlone(units);
      }),
    );
  }

  async function drain() {
    while (!closed && sendable(queue.list()).length > 0) {
      await within(SEND_WAIT, transport.ready());
      // Takes in what another tab replaced while this one waited.
      await queue.unreplaced(queue.list());
      if (closed) return;
      const round = sendable(queue.list()).slice(0, roundSize);
      // Should this round fail, the next is small enough for a slow connection.
      roundSize = SMALL_COMMIT;
      await within(SEND_WAIT, sendRound(round));
      roundSize = FULL_ROUND;
      backoff = FIRST_BACKOFF;
    }
  }

  async function run() {
    clearTimeout(timer);
    try {
      await exclusively(drain);
    } catch {
      if (!closed) timer = setTimeout(flush, backoff);
      backoff = Math.min(backoff * 2, LONGEST_BACKOFF);
    }
  }

  /**
   * Resolves after an attempt that began after the call, and never rejects: what is left is tried
   * again after a back-off.
   */
  const flush = coalesced(run);

  return {
    load: queue.load,
    flush,
    /** Resolves once the work is stored on the device. */
    async put(work: Work) {
      await queue.put(work);
      void flush();
    },
    async retry(ids: readonly string[]) {
      const chosen = new Set(ids);
      const failed = queue.list().filter((unit) => unit.failure && chosen.has(unit.id));
      await queue.mark(failed.map((unit) => ({ ...unit, failure: null })));
      void flush();
    },
    /**
     * Only refused work can be discarded: anything else may already be on its way. What waited on
     * it is set aside, for its author to send or discard.
     */
    discard: queue.discard,
    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
