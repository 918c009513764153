import { orderBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { mapValues } from "es-toolkit/object";
import { SIGNAL_KINDS, SIGNAL_NAMES } from "../trustSignals";
import { forBoth } from "./period";
import type { Report } from "./report";

/** The stores with a signal in the range, the most first. */
export function signalsByStore({ stores }: Report) {
  const rows = stores.map((store) => {
    const signals = mapValues(SIGNAL_NAMES, (_name, kind) =>
      forBoth(store.days, (days) => sumBy(days, (day) => day.signals[kind])),
    );
    return { ...store, signals, total: sumBy(SIGNAL_KINDS, (kind) => signals[kind].current) };
  });
  return orderBy(
    rows.filter(({ total }) => total > 0),
    ["total"],
    ["desc"],
  );
}

export type StoreSignals = ReturnType<typeof signalsByStore>[number];
