import { throttle } from "es-toolkit/function";
import { create } from "zustand";
import { AppError } from "@/domain/errors";
import { openShelf } from "@/lib/deviceStorage";
import { randomId } from "@/lib/ids";
import { siblingWindows } from "@/lib/siblingWindows";
import { backend } from "@/lib/backend";
import { createOutbox, type Outbox } from "@/services/outbox/createOutbox";
import type { QueueState } from "@/services/outbox/createQueue";
import { firestoreTransport } from "@/services/outbox/firestoreTransport";
import type { OutboxUnit, Work } from "@/services/outbox/outboxUnit";
import { withPreviews } from "@/services/photos/withPreviews";
import { withMirrorsPaused } from "./createMirror";
import type { ShiftPart } from "./shiftPart";
import { refreshNow } from "./useDeviceStore";

export const OUTBOX_SHELF = "outbox";
const RELOAD_EVERY = 250;

export const useOutboxStore = create<QueueState>(() => ({ units: [], unreadable: 0 }));

export const unitOf = (workId: string) =>
  useOutboxStore.getState().units.find(({ id }) => id === workId);

/** Told of units just before they leave the queue. */
export type DepartureListener = (
  units: OutboxUnit[],
  how: "delivered" | "discarded",
) => Promise<unknown>;

const listeners = new Set<DepartureListener>();
let current: { outbox: Outbox; stopWatching(): void } | null = null;

export function onDeparture(listener: DepartureListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function announce(...departure: Parameters<DepartureListener>) {
  await Promise.all([...listeners].map((listener) => listener(...departure)));
}

function openOutbox(): Outbox {
  if (!current) throw new AppError("signed-out");
  return current.outbox;
}

/** Stores work on the device and sends it when it can. Show "Saved" only once this resolves. */
export async function saveWork(work: Work): Promise<void> {
  refreshNow();
  await openOutbox().put(work);
}

export async function sendNow(): Promise<void> {
  await current?.outbox.flush();
}

export const retryWork = (ids: readonly string[]) => openOutbox().retry(ids);

/** False if it was no longer refused, and so may be on its way. */
export async function discardWork({ id }: OutboxUnit): Promise<boolean> {
  const gone = await openOutbox().discard([id], (units) => announce(units, "discarded"));
  void sendNow();
  return gone.length > 0;
}

export const outboxPart: ShiftPart = {
  async open(me) {
    // A reply may come after its author signed out, and must not reach the next person's screen.
    const isCurrent = () => current?.outbox === outbox;
    const outbox: Outbox = createOutbox({
      shelf: openShelf(me.id, OUTBOX_SHELF),
      transport: withPreviews(firestoreTransport(backend(), me.id, withMirrorsPaused)),
      newRevision: () => randomId().slice(-12),
      exclusively: (task) => siblingWindows.exclusively(`linewalk-outbox-${me.id}`, task),
      onChange: (state) => isCurrent() && useOutboxStore.setState(state),
      onDelivered: async (units) => (isCurrent() ? announce(units, "delivered") : undefined),
    });
    // A tab that drains the queue tells of each unit, and a reload reads them all.
    const reload = throttle(() => {
      if (isCurrent()) outbox.load().then(outbox.flush, () => {});
    }, RELOAD_EVERY);
    const stopWatching = siblingWindows.watchShelf(OUTBOX_SHELF, reload);
    current = { outbox, stopWatching };
    await outbox.load();
  },
  close() {
    current?.outbox.close();
    current?.stopWatching();
    current = null;
    useOutboxStore.setState(useOutboxStore.getInitialState());
  },
};
