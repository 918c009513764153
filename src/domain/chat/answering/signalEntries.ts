import { uniq } from "es-toolkit/array";
import { data, say } from "../../coach/phrase";
import { dueOn } from "../../dueLogs";
import { runWindow, SIGNAL_KINDS, SIGNAL_NAMES, signalsOn } from "../../trustSignals";
import type { Measure } from "../query";
import type { Desk } from "./desk";
import type { Entry } from "./entry";
import { recordOn } from "./rollupEntries";

/** A rollup does not say which records a signal is about, so its days are judged again. */
export async function signalEntries(measure: Measure, desk: Desk): Promise<Entry[]> {
  const { signalsIn = "tempLogs", range } = measure;
  const days = (await desk.days(measure)).filter(({ signals }) =>
    Object.values(signals).some(Boolean),
  );
  if (days.length === 0) return [];
  const scope = {
    facets: { store: [uniq(days.map(({ storeId }) => storeId))] },
    except: {},
    range: { ...range, from: runWindow(range.from).from },
  };
  const isOfLogs = signalsIn === "tempLogs";
  const [equipment, readings, visits] = await Promise.all([
    isOfLogs ? desk.equipment(scope) : [],
    isOfLogs ? desk.dated("tempLogs", scope) : [],
    isOfLogs ? [] : desk.dated("inspections", scope),
  ]);
  return days.flatMap(({ storeId, date }) => {
    const store = desk.stores.get(storeId);
    if (!store) return [];
    const tempLogs = readings.filter((each) => each.storeId === storeId);
    const inspections = visits.filter((each) => each.storeId === storeId);
    const { org } = desk.sources;
    const due = dueOn(date, { org, store, equipment, tempLogs, templates: [], checklistLogs: [] });
    const found = signalsOn(due, { tempLogs, inspections, timerSessions: [] });
    return SIGNAL_KINDS.flatMap((signal) =>
      found[signal].map((each): Entry => {
        const place = { id: each[signalsIn]?.[0]?.id ?? "", storeId, date, keys: { signal } };
        const what = say`${SIGNAL_NAMES[signal]} (${data(each.fact)})`;
        return {
          ...place,
          count: 1,
          states: {},
          record: recordOn(place, { show: signal }, what, desk),
        };
      }),
    );
  });
}
