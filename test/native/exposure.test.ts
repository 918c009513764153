import { screen } from "@testing-library/react-native";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { MINUTE } from "@/domain/calendar";
import { reading } from "../support/builders";
import { expectShown, fill, tap } from "./support/gestures";
import { cacheFile, eraseFiles } from "./support/pictures";
import { cooler, person, store } from "./support/records";
import { startPhone } from "./support/startPhone";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
afterEach(eraseFiles);

const readAgo = (minutes, value) =>
  reading(person("manager"), store, cooler, { at: Date.now() - minutes * MINUTE, value });
const binderAt = `/stores/${store.id}/binder`;

test("a flag warns from 4 hours, books its recheck, and opens as an episode", async () => {
  const notifier = { schedule: jest.fn(async (_at, title) => title), cancel: async () => {} };
  await startPhone({
    at: `/reading/${cooler.id}`,
    cached: { tempLogs: [readAgo(270, 39)] },
    services: { notifier },
  });
  await tap("°F", { role: "radio" });
  await tap("4");
  await tap("5");
  expectShown(/^Last in range 4 h \d+ min ago, at 39 °F$/, /^4 hours or more/);
  await tap("Discarded", { role: "checkbox" });
  await tap("Save");
  expectShown("Recheck Walk-in cooler", "In 30 min");
  expect(notifier.schedule).toHaveBeenCalledWith(
    expect.anything(),
    "Elm Street: recheck Walk-in cooler now",
  );

  await tap("Logs", { role: /button|tab/ });
  await tap(/^Episode of 1 flag/);
  await fill({ "What did you do?": "Cleared the fan" });
  await tap("Mark 1 action done");
  await tap("Verify 1 action");
  expectShown("Verified", "Recheck now");
});

test("the binder opens from the device and is shared as a PDF", async () => {
  printToFileAsync.mockImplementation(async ({ html }) => ({ uri: cacheFile(html).uri }));
  const cached = {
    tempLogs: [readAgo(1, 37)],
    flagActions: [],
    foodLogs: [],
    checklistTemplates: [],
  };
  await startPhone({ at: binderAt, cached });
  expectShown(/^Complete from .* up to /, "Walk-in cooler · 37 °F");
  await tap("Export as PDF");
  expect(printToFileAsync.mock.lastCall[0].html).toContain("37 °F");
  expect(shareAsync.mock.lastCall[0]).toMatch(/linewalk-binder-0101-.*\.pdf$/);
});

test("a device that never had all the records shows no binder, rather than one full of gaps", async () => {
  await startPhone({ at: binderAt });
  expectShown("Other dates");
  expect(screen.queryByText(/^Complete from/)).toBeNull();
});
