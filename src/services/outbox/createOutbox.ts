import { within } from "@/lib/deadline";
import { createQueue, type QueuePorts } from "./createQueue";
import type { OutboxTransport, OutboxUnit, Work } from "./outboxUnit";
import { planBatches } from "./planBatches";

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
  let sending: Promise<void> | null = null;
  let askedAgain = false;
  let backoff = FIRST_BACKOFF;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function deliver(units: OutboxUnit[]) {
    await onDelivered(units);
    await queue.remove(units);
  }

  async function sendAlone(unit: OutboxUnit) {
    // Sending a replaced unit again would undo its replacement.
    if (!queue.list().some(({ revision }) => revision === unit.revision)) return;
    const failure = (await transport.commit(unit.writes)) ? null : await transport.diagnose(unit);
    await (failure ? queue.mark(unit, failure) : deliver([unit]));
  }

  async function sendBatch(units: OutboxUnit[]) {
    if (await transport.commit(units.flatMap((unit) => unit.writes))) return deliver(units);
    await transport.refreshToken();
    await Promise.all(units.map(sendAlone));
  }

  async function drain() {
    while (!closed && planBatches(queue.list()).length > 0) {
      await within(SEND_WAIT, transport.ready());
      await within(SEND_WAIT, Promise.all(planBatches(queue.list()).map(sendBatch)));
    }
  }

  /** Sends what it can, and never rejects: what is left is tried again after a back-off. */
  function flush(): Promise<void> {
    askedAgain = sending !== null;
    clearTimeout(timer);
    sending ??= exclusively(drain)
      .then(
        () => {
          backoff = FIRST_BACKOFF;
        },
        () => {
          if (!closed) timer = setTimeout(flush, backoff);
          backoff = Math.min(backoff * 2, LONGEST_BACKOFF);
        },
      )
      .finally(() => {
        sending = null;
        if (askedAgain && !closed) void flush();
      });
    return sending;
  }

  const failed = (ids: readonly string[]) =>
    queue.list().filter((unit) => unit.failure && ids.includes(unit.id));

  return {
    load: queue.load,
    flush,
    /** Resolves once the work is stored on the device. */
    async put(work: Work) {
      await queue.put(work);
      void flush();
    },
    async retry(ids: readonly string[]) {
      await Promise.all(failed(ids).map((unit) => queue.mark(unit, null)));
      void flush();
    },
    /** Only refused work can be discarded: anything else may already be on its way. */
    discard: (ids: readonly string[]) => queue.remove(failed(ids)),
    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
