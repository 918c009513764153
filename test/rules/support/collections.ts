import {
  checklistTick,
  draft,
  manualRaise,
  photo,
  reading,
  submitted,
  timing,
} from "../../support/builders";
import { foodReading } from "../../support/food";
import { author, org, store } from "./world";

const cooler = { id: "cooler", name: "Walk-in cooler", minC: 0, maxC: 5 };

/**
 * One row per collection. A row with only `readers` is written by functions alone.
 *
 * readers    "org", "store", "admin", "author" or "nobody"
 * build      a valid record that a person may create, or the batch that ends in it
 * edit       a change that only its author may make
 * deletable  its author may delete it
 * existing   the document to try, where any with an orgId and a storeId will not do
 * listBy     the filter that a list needs beside orgId, if it is not the store's
 */
export const COLLECTIONS = {
  organisations: { readers: "org", existing: org },
  users: { readers: "org", existing: author, edit: { displayName: "Ivy" } },
  invitations: { readers: "admin" },
  signInLinks: { readers: "nobody" },
  rateLimits: { readers: "nobody" },
  subscriptions: { readers: "nobody" },
  stores: { readers: "store", existing: store, listBy: ["id", "in", [store.id]] },
  equipment: { readers: "store" },
  templateItems: { readers: "org" },
  templateVersions: { readers: "org" },
  timerTargets: { readers: "org" },
  checklistTemplates: { readers: "org" },
  checklistLogs: { readers: "store" },
  foodLimits: { readers: "org" },
  foodLogs: { readers: "store" },
  actions: { readers: "store" },
  rollups: { readers: "store" },
  rollupMarks: { readers: "nobody" },
  // Who reads a note depends on its kind: see coachNotes.test.ts.
  coachNotes: { readers: "nobody" },
  weeklyRuns: { readers: "nobody" },
  alertCues: { readers: "nobody" },
  alertMarks: { readers: "nobody" },
  unheardOf: { readers: "nobody" },
  inspections: {
    readers: "store",
    build: (person, place, options) => draft(person, place, "v1", options),
    edit: { draft: { greeting: { result: "pass" } } },
    deletable: true,
  },
  inspectionAnswers: {
    readers: "store",
    build: (person, place, options) =>
      submitted(person, place, "v1", { greeting: "pass" }, options).writes,
  },
  tempLogs: {
    readers: "store",
    build: (person, place, options) => reading(person, place, cooler, options),
  },
  actionEvents: {
    readers: "store",
    build: (person, place, options) => manualRaise(person, place, person, options),
  },
  checklistTicks: { readers: "store", build: checklistTick },
  foodReadings: { readers: "store", build: foodReading },
  timerSessions: { readers: "store", build: timing },
  photos: {
    readers: "store",
    build: photo,
    edit: { uploadState: "uploaded", storageKey: "a.jpg" },
  },
};

export const AUTHORED = Object.keys(COLLECTIONS).filter((name) => COLLECTIONS[name].build);

/** The batch that creates one valid record, with `fields` laid over that record. */
export function creation(
  name,
  { person = author, place = store, at = Date.now(), fields = {} } = {},
) {
  const built = COLLECTIONS[name].build(person, place, { at });
  const writes = Array.isArray(built) ? built : [[name, built]];
  return writes.with(-1, [name, { ...writes.at(-1)[1], ...fields }]);
}
