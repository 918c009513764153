import { orderBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { mapValues } from "es-toolkit/object";
import { SIGNAL_KINDS, SIGNAL_NAMES } from "../trustSignals";
import type { Report } from "./report";

/** The stores with a signal in the range, the most first. */
export function signalsByStore({ stores }: Report) {
  const rows = stores.map((store) => {
    const signals = mapValues(SIGNAL_NAMES, (_name, kind) =>
      sumBy(store.days.current, (day) => day.signals[kind]),
    );
    return { ...store, signals, total: sumBy(SIGNAL_KINDS, (kind) => signals[kind]) };
  });
  return orderBy(
    rows.filter(({ total }) => total > 0),
    ["total"],
    ["desc"],
  );
}
