import { isSubset } from "es-toolkit/array";
import { throttle } from "es-toolkit/function";
import { isEqual } from "es-toolkit/predicate";
import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { MINUTE } from "@/domain/calendar";
import type { AppError } from "@/domain/errors";
import { buildReport, type Report, type ReportSources } from "@/domain/reports/report";
import type { Place } from "@/services/recordQuery";
import { watchReportSources, type LoadedSources } from "@/services/reportSources";
import type { ShiftPart } from "./shiftPart";

/** Listening again reads everything again, so a glance at one record does not end it. */
export const LINGER = 20_000;
/** A large chain changes all the time, and takes longer to add up. */
const PAUSE_PER_STORE = 5;

export interface ReportReach {
  /** All that the person may see. Listeners die when it narrows. */
  access: Place;
  storeId: string | null;
  storeCount: number;
  months: string[];
}

interface ReportState {
  reach: ReportReach | null;
  sources: LoadedSources | null;
  /** False while the sources are those of an earlier visit. */
  fresh: boolean;
  error: AppError | null;
  /** Stands still while no report is in sight, so that none is added up for nobody. */
  now: number;
}

/** What Reports and the lists behind its figures share. It is never kept on the device. */
export const useReportStore = create<ReportState>(() => ({
  reach: null,
  sources: null,
  fresh: false,
  error: null,
  now: 0,
}));

/** A shorter range, or one store of many, needs nothing more from the server. */
export function covers(held: ReportReach | null, wanted: ReportReach): boolean {
  return (
    held !== null &&
    isEqual(held.access, wanted.access) &&
    (held.storeId === null || held.storeId === wanted.storeId) &&
    isSubset(held.months, wanted.months)
  );
}

let viewers = 0;
let lingering: ReturnType<typeof setTimeout> | undefined;
let stopListening: (() => void) | null = null;

function loadReport(reach: ReportReach): void {
  stopListening?.();
  useReportStore.setState((held) => ({
    reach,
    sources: covers(held.reach, reach) ? held.sources : null,
    error: null,
  }));
  const show = throttle(
    (sources: LoadedSources) =>
      useReportStore.setState({ sources, fresh: true, error: null, now: Date.now() }),
    reach.storeCount * PAUSE_PER_STORE,
  );
  const place = reach.storeId ? { ...reach.access, storeIds: [reach.storeId] } : reach.access;
  const stop = watchReportSources(
    { ...reach, place },
    { onSources: show, onError: (error) => useReportStore.setState({ error }) },
  );
  const clock = setInterval(() => useReportStore.setState({ now: Date.now() }), MINUTE);
  stopListening = () => {
    stop();
    show.cancel();
    clearInterval(clock);
    stopListening = null;
    useReportStore.setState({ fresh: false });
  };
}

/** Keeps a report's sources up to date, until the screen that shows it calls the result. */
export function followReport(reach: ReportReach): () => void {
  viewers += 1;
  clearTimeout(lingering);
  const held = useReportStore.getState();
  if (!stopListening || held.error || !covers(held.reach, reach)) loadReport(reach);
  return () => {
    viewers -= 1;
    if (viewers === 0 && stopListening) lingering = setTimeout(stopListening, LINGER);
  };
}

let built: { sources: ReportSources; report: Report } | null = null;

/** The report, added up once for all the screens that show it. */
export function sharedReport(sources: ReportSources): Report {
  const parts = Object.keys(sources) as (keyof ReportSources)[];
  if (!built || !parts.every((part) => shallow(built?.sources[part], sources[part]))) {
    built = { sources, report: buildReport(sources) };
  }
  return built.report;
}

export const reportPart: ShiftPart = {
  async open() {},
  close() {
    clearTimeout(lingering);
    stopListening?.();
    built = null;
    useReportStore.setState(useReportStore.getInitialState());
  },
};
