import { beforeEach, expect, test, vi } from "vitest";
import { memoryDisk } from "../support/memoryDisk";
import { storageCopy } from "./storageCopy";

const ada = { id: "ada" };
const bo = { id: "bo" };
let monotonic = 0;

vi.mock("@/lib/deviceClocks", () => ({
  readClocks: () => ({ launch: "", slept: 0, monotonic: (monotonic += 5000), wall: monotonic }),
  watchClocks: () => () => {},
}));
vi.mock("@/services/recordReads", () => ({}));
vi.mock("@/stores/chainMirrors", () => ({}));
vi.mock("@/stores/ownRecords", () => ({ newRecordId: () => "ada_timer" }));
vi.mock("@/stores/plan", () => ({ requirePlan() {} }));
vi.mock("@/stores/useDeviceStore", () => ({}));
vi.mock("@/stores/useOutboxStore", () => ({ async saveWork() {} }));
vi.mock("@/stores/useSessionStore", () => ({ currentUser: () => ada }));

const mount = await storageCopy();
const drafts = await import("@/stores/useDraftsStore");
const templates = await import("@/stores/useTemplatesStore");
const { startTimer, stopTimer, timersPart, useTimersStore } =
  await import("@/stores/useTimersStore");

let disk;
beforeEach(() => void mount((disk = memoryDisk())));

async function handOver(part, person, underWay?) {
  part.close();
  await underWay;
  await part.open(person);
}

test("a timer started or stopped as its owner signs out stays theirs alone", async () => {
  const timers = () => useTimersStore.getState().timers;
  const store = { id: "elm", orgId: "org", timezone: "UTC" };
  const choice = { lane: "window", targetSeconds: 90, inspectionId: null };
  await timersPart.open(ada);
  await handOver(timersPart, bo, startTimer(store, choice));
  expect(timers()).toEqual([]);

  await handOver(timersPart, ada);
  expect(timers()).toMatchObject([{ id: "ada_timer" }]);
  await handOver(timersPart, bo, stopTimer(timers()[0]));
  expect(timers()).toEqual([]);
  await handOver(timersPart, ada);
  expect(timers()).toEqual([]);
});

test("a draft that could not be stored is no warning for the next person", async () => {
  await drafts.draftsPart.open(ada);
  disk.capacity = 0;
  drafts.showDraft({ id: "ada_draft" });
  const failing = drafts.storeDraft("ada_draft").catch(({ code }) => code);
  await handOver(drafts.draftsPart, bo, failing);
  expect(await failing).toBe("device-full");
  expect(drafts.useDraftsStore.getState()).toEqual({ drafts: {}, unstored: {} });
});

test("a freed template that another device's draft needs outlasts a restart", async () => {
  await templates.templatesPart.open(ada);
  for (const [createdAt, id] of ["unused", "needed", "newest"].entries())
    await templates.keepTemplate({ id, createdAt });
  await handOver(templates.templatesPart, ada);

  await templates.keepOnlyTemplates([]);
  templates.needTemplate("org", "needed");
  await expect
    .poll(() => [...disk.rows.keys()].sort())
    .toEqual(["linewalk/ada/templates/needed", "linewalk/ada/templates/newest"]);
});
