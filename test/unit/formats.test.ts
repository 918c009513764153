import { readdirSync, readFileSync } from "node:fs";
import { difference, partition } from "es-toolkit/array";
import { describe, expect, test, vi } from "vitest";
import { coachNoteSchema } from "@/domain/coachNote";
import { foldFoodLog } from "@/domain/food/foodFold";
import { buildReport } from "@/domain/reports/report";
import { FORMAT, SHELVES } from "@/lib/deviceStorage";
import { CONVERSATION } from "../formats/conversation";
import { loadFixtures } from "../formats/fixtures";
import { SCHEMAS } from "../formats/schemas";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: {} }));

const fixtures = loadFixtures();

describe.each(fixtures)("version $version", ({ documents, all }) => {
  test("has documents that pass their schemas", () => {
    for (const { collection, id, data } of documents)
      expect(SCHEMAS[collection].safeParse(data).error, `${collection}/${id}`).toBeUndefined();
  });

  test("has a food log that its readings still fold into", () => {
    expect(all("foodLogs")).toEqual([foldFoodLog(all("foodReadings"))]);
  });

  test("has rollups that give the day's figures", () => {
    const { figures, openActions } = buildReport({
      ...{ range: { from: "2025-06-02", to: "2025-06-02" }, now: Date.now() },
      ...{ stores: all("stores"), rollups: all("rollups"), actions: all("actions") },
    });
    expect(figures.current).toMatchObject({
      ...{ inspections: 1, scorePct: 50, readings: 2, flags: 1, logsOnTimePct: 20 },
      checks: { due: 3, onTime: 1, missed: 2 },
      checklists: { due: 2, missed: 2 },
      speed: { count: 1, withinTargetPct: 100 },
    });
    expect(openActions).toHaveLength(1);
  });
});

describe("the newest version", () => {
  const { documents, rows, all, onShelf } = fixtures.at(-1);
  const rules = readFileSync("firestore.rules", "utf8")
    .split(/(?=match \/\w+\/\{id\})/)
    .slice(1);
  const nameOf = (rule) => rule.split("/")[1];

  /** Those that no client reads have no rule, and are named only in the functions. */
  function serverCollections() {
    const files = readdirSync("functions/src", { recursive: true }).filter((file) =>
      file.endsWith(".ts"),
    );
    const source = files.map((file) => readFileSync(`functions/src/${file}`, "utf8")).join("");
    return [...source.matchAll(/(?:\.collection|expiringRecords<.*>)\("(\w+)"/g)].map(
      ([, name]) => name,
    );
  }

  test("has a document of every collection", () => {
    expect(new Set(documents.map(({ collection }) => collection))).toEqual(
      new Set([...rules.map(nameOf), ...serverCollections()]),
    );
  });

  test("has a finished coach note of every kind", () => {
    const finished = all("coachNotes").filter(({ status }) => status === "ready");
    expect(new Set(finished.map(({ kind }) => kind))).toEqual(
      new Set(coachNoteSchema.shape.kind.options),
    );
  });

  test("has a thread for each question, and a store move under way", () => {
    const threaded = all("coachNotes").filter(({ thread }) => thread);
    expect(new Set(threaded.map(({ asking }) => asking.question))).toEqual(
      new Set(CONVERSATION.map(({ question }) => question)),
    );
    expect(all("organisations")[0].storeMove).toMatchObject({ grant: { plan: "starter" } });
  });

  test("has a row on every shelf, in the format that the app writes", () => {
    expect(SHELVES.filter((shelf) => onShelf(shelf).length === 0)).toEqual([]);
    expect(rows.find(({ key }) => key.includes("/session/")).row.format).toBe(FORMAT);
  });

  test("has failed and waiting work in every collection that a person adds to", () => {
    const authored = rules.filter((rule) => rule.includes("allow create")).map(nameOf);
    expect(authored).toContain("tempLogs");
    for (const units of partition(onShelf("outbox"), ({ failure }) => Boolean(failure))) {
      const present = units.flatMap(({ writes }) => writes.map(({ collection }) => collection));
      expect(difference(authored, present)).toEqual([]);
    }
  });
});
