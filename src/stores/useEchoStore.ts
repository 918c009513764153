import { uniqBy } from "es-toolkit/array";
import { create } from "zustand";
import { MINUTE } from "@/domain/calendar";
import type { RecordWrite } from "@/services/outbox/outboxUnit";
import { cacheEntry, withinBudget } from "./boundedCache";
import { useOrganisationStore } from "./chainMirrors";
import type { ShiftPart } from "./shiftPart";
import { onDeparture } from "./useOutboxStore";

const BUDGET_KB = 150;
/** By now the triggers have run and the listeners have caught up. */
const SETTLED_AFTER = 5 * MINUTE;

/** A write that the server took, kept until it comes back, so that the screen does not flicker. */
type Echo = RecordWrite & { deliveredAt: number };

/** Newest first. */
export const useEchoStore = create<{ echoes: Echo[] }>(() => ({ echoes: [] }));

let cache: ReturnType<typeof cacheEntry<Echo[]>> | null = null;
let stopListening = () => {};

async function keep(echoes: Echo[]) {
  useEchoStore.setState({ echoes });
  await cache?.write(withinBudget(echoes, BUDGET_KB));
}

function forgetSettled() {
  // The clock may have been set back since.
  const settled = (echo: Echo) => Math.abs(Date.now() - echo.deliveredAt) > SETTLED_AFTER;
  const { echoes } = useEchoStore.getState();
  if (echoes.some(settled)) void keep(echoes.filter((echo) => !settled(echo)));
}

export const echoPart: ShiftPart = {
  budgetKB: BUDGET_KB,
  async open(me) {
    cache = cacheEntry(me.id, "echoes");
    useEchoStore.setState({ echoes: (await cache.read()) ?? [] });
    stopListening = onDeparture(async (units, how) => {
      if (how !== "delivered") return;
      const deliveredAt = Date.now();
      const fresh = units.flatMap((unit) =>
        unit.writes.map((write) => ({ ...write, deliveredAt })),
      );
      await keep(uniqBy([...fresh, ...useEchoStore.getState().echoes], (echo) => echo.record.id));
    });
  },
  follow() {
    if (useOrganisationStore.getState().live) forgetSettled();
  },
  close() {
    stopListening();
    cache = null;
    useEchoStore.setState({ echoes: [] });
  },
};
