import { act, screen } from "@testing-library/react-native";
import { range } from "es-toolkit/math";
import { router } from "expo-router";
import { localDate, MINUTE } from "@/domain/calendar";
import { PATIENCE } from "@/hooks/useWaitingError";
import { reopenStreams } from "@/services/keepListening";
import { watchReportSources } from "@/services/reportSources";
import { shareCsv } from "@/services/spreadsheets";
import { useOrganisationStore, useStoreListStore } from "@/stores/chainMirrors";
import { useDeviceStore } from "@/stores/useDeviceStore";
import { LINGER } from "@/stores/useReportStore";
import { submitted } from "../support/builders";
import { rollUp } from "../support/rollUp";
import { expectShown, tap } from "./support/gestures";
import { organisation, person, store } from "./support/records";
import { settle, startPhone } from "./support/startPhone";

jest.mock("@/services/reportSources");
jest.mock("@/services/keepListening", () => ({
  ...jest.requireActual("@/services/keepListening"),
  reopenStreams: jest.fn(async () => {}),
}));
// Jest cannot run the import() that loads the CSV writer.
jest.mock("@/services/spreadsheets");

function failedInspectionToday() {
  const today = localDate(Date.now(), store.timezone);
  const { inspection } = submitted(person("manager"), store, "version", {});
  const outcome = { scorePct: 66.7, grade: "D", failedItemIds: ["item2"] };
  const sources = {
    ...{ org: organisation, store, equipment: [], templates: [], tempLogs: [], checklistLogs: [] },
    ...{ inspections: [{ ...inspection, ...outcome }], timerSessions: [], actions: [] },
  };
  return rollUp({ from: today, to: today }, sources, Date.now());
}

async function connect() {
  act(() => {
    useDeviceStore.setState({ online: true });
    useOrganisationStore.setState({ live: true });
    useStoreListStore.setState({ live: true });
  });
  await settle();
}

test("an inspector has no Reports tab, and its address refuses them", async () => {
  await startPhone({ me: person("inspector"), at: "/reports" });
  expectShown("Managers only");
  expect(screen.queryByLabelText("Reports")).toBeNull();
  expect(watchReportSources).not.toHaveBeenCalled();
});

test("a report needs a connection, loads once, shares its tables and rests out of sight", async () => {
  const stop = jest.fn();
  watchReportSources.mockImplementation((_, { onSources }) => {
    onSources({ rollups: failedInspectionToday(), actions: [] });
    return stop;
  });
  await startPhone({ at: "/reports" });
  expectShown("Needs connection");

  await connect();
  expectShown("66.7%", /^Latest grade D/);
  await tap("7 days", { role: "radio" });
  await tap("Speed", { role: "tab" });
  expectShown("Nothing was timed");
  expect(watchReportSources).toHaveBeenCalledTimes(1);

  await tap("Export");
  await tap("Failed items");
  expect(shareCsv.mock.lastCall[1][1]).toEqual(["Item 2", "Guest Experience", 1, null, 1]);
  await tap("Close");

  await settle(LINGER);
  expect(stop).not.toHaveBeenCalled();
  act(() => router.navigate("/logs"));
  await settle(LINGER + 100);
  expect(stop).toHaveBeenCalledTimes(1);
});

test("an unanswered report offers another try, later in a larger chain, and still arrives", async () => {
  const expectLoading = () => expect(screen.getByLabelText("Loading")).toBeVisible();
  watchReportSources.mockImplementation(() => () => {});
  const stores = [store, ...range(199).map((number) => ({ ...store, id: `store-${number}` }))];
  await startPhone({ me: person("admin"), at: "/reports", cached: { stores }, items: [{}] });
  await connect();
  await settle(1.5 * PATIENCE);
  expectLoading();
  await settle(PATIENCE);
  expectShown("Taking longer than usual");

  reopenStreams.mockClear();
  await tap("Try again");
  expect(reopenStreams).toHaveBeenCalledTimes(1);
  expectLoading();
  await settle(MINUTE);
  expectShown("Taking longer than usual");

  const [, { onSources }] = watchReportSources.mock.lastCall;
  act(() => onSources({ rollups: failedInspectionToday(), actions: [] }));
  await settle();
  expectShown("66.7%");

  // The item that failed is no longer on the checklist, so its name is a query of its own.
  await tap("Failed items", { role: "tab" });
  expectLoading();
  await settle(PATIENCE);
  expectShown("Taking longer than usual", "Try again");
});
