import { uniq } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { composeNote } from "@/domain/coach/composeNote";
import { rankedSections } from "@/domain/coach/fact";
import { fixFor } from "@/domain/coach/fixes";
import { inspectionBriefing } from "@/domain/coach/inspectionFacts";
import { noteParagraphs, noteParser } from "@/domain/coach/noteMarkdown";
import { data, link, markdownOf, person, say } from "@/domain/coach/phrase";
import { mondayAfter, summaryDueAt } from "@/domain/coach/week";
import { inspectionOutcome } from "@/domain/inspection";
import { selectedActions, selectedDays, selectionSchema } from "@/domain/reportRecords";
import { buildReport } from "@/domain/reports/report";
import { speedByLane } from "@/domain/reports/speed";
import { STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { LANE_NAMES, secondsText } from "@/domain/timing";
import { percentText } from "@/domain/wording";
import { sampleBriefings } from "../support/sampleBriefings";

const textOf = (briefing) => noteParagraphs(composeNote(briefing)).join("\n");
const inlineTokens = (body) => noteParser.parse(body, {}).flatMap((block) => block.children ?? []);

describe("users' text", () => {
  const markup = fc.constantFrom(
    ..."\\`*_[]()<>#&~|!-+.1 a\n",
    "](/x)",
    "![",
    "http://a.test",
    "&lt;",
    "(C)",
  );

  test("reads as it was typed, wherever it stands", () => {
    fc.assert(
      fc.property(fc.string({ unit: markup, minLength: 1 }), (typed) => {
        const shown = typed.trim().replace(/\s+/g, " ");
        fc.pre(shown !== "");
        const body = `- ${markdownOf(say`${data(typed)} and ${link(data(typed), "/logs")}`)}`;
        expect(noteParagraphs(body)).toEqual([`• ${shown} and ${shown}`]);
        expect(inlineTokens(body).map(({ type }) => type)).toEqual([
          "text",
          "link_open",
          "text",
          "link_close",
        ]);
      }),
    );
  });

  test("the parser makes no image, outside link or HTML of any note", () => {
    const body = "![a](https://a.test/a.png) [b](//a.test) [c](javascript:c) <b>d</b> a.test (C)";
    expect(inlineTokens(body)).toMatchObject([{ type: "text", content: body }]);
  });

  test("a person is stored as an id, and named when read", () => {
    const body = `### Late\n\n1. ${markdownOf(say`Ask ${person("u1")}.`)}`;
    expect(noteParagraphs(body, () => "Removed user")).toEqual(["Late:", "1. Ask Removed user."]);
  });
});

test("each starter item has its own fix, until its words change", () => {
  const general = STARTER_QUESTIONS.map((item) => fixFor({ ...item, text: "Something else" }));
  const own = STARTER_QUESTIONS.map(fixFor);
  expect(uniq(own)).toHaveLength(60);
  expect(own.filter((fix) => general.includes(fix))).toEqual([]);
});

test("a summary gives the change, the strengths, then critical and repeated fails first", () => {
  const items = [
    { id: "heavy", text: "Heavy", weight: 5, category: "guest" },
    { id: "repeat", text: "Repeat", weight: 1, category: "guest" },
    { id: "critical", text: "Critical", weight: 1, category: "product", critical: true },
    { id: "mended", text: "Mended", weight: 3, category: "brand" },
  ];
  const visit = (date, ...failed) => ({
    ...{ id: date, date },
    ...inspectionOutcome(items, (id) => (failed.includes(id) ? "fail" : "pass")),
  });
  const visits = [
    visit("2026-03-09", "heavy", "repeat", "critical"),
    visit("2026-03-02", "repeat", "mended"),
  ];
  expect(textOf(inspectionBriefing({ visits, items, cameBack: [] })).split("\n")).toEqual([
    "30.0%, grade F, down 30.0 points on the Mar 2 visit.",
    "Strengths:",
    "• Brand Standards passed in full.",
    "• The team put right 1 item that failed last time: “Mended”.",
    "Priority fixes:",
    `1. “Critical” is critical, and slipped since the last visit. ${fixFor(items[2])}`,
    `2. “Repeat” failed each of the last 2 visits. ${fixFor(items[1])}`,
    `3. “Heavy” slipped since the last visit. ${fixFor(items[0])}`,
  ]);

  const cameBack = [{ id: "fix", subjectId: "heavy" }];
  const body = composeNote(inspectionBriefing({ visits, items, cameBack }));
  expect(body).toMatch(/^\*\*1 fix did not hold/);
  expect(body).toContain("2. **“Heavy”** came back after [its fix](/actions/fix).");
});

test.each([
  ["America/New_York", "2026-03-02T12:00Z", "2026-03-09T10:00Z"],
  ["America/New_York", "2026-11-02T04:59Z", "2026-11-02T11:00Z"],
  ["Europe/London", "2026-03-29T00:30Z", "2026-03-30T05:00Z"],
  ["Asia/Kolkata", "2026-03-01T18:29Z", "2026-03-02T00:30Z"],
  ["Asia/Kolkata", "2026-03-01T18:30Z", "2026-03-09T00:30Z"],
  ["Asia/Kathmandu", "2026-03-04T00:00Z", "2026-03-09T00:15Z"],
  ["Australia/Lord_Howe", "2026-04-01T00:00Z", "2026-04-05T19:30Z"],
  ["America/St_Johns", "2026-03-04T00:00Z", "2026-03-09T08:30Z"],
])("in %s, the week of %s is summed up at %s", (zone, moment, due) => {
  expect(summaryDueAt(mondayAfter(Date.parse(moment), zone), zone)).toBe(Date.parse(due));
});

describe("on the sample chain", () => {
  const now = Date.parse("2026-07-16T19:20Z");
  const { chain, range, stores, weekly } = sampleBriefings(now);
  const reportOn = (storeId, days = range) =>
    buildReport({
      ...chain,
      stores: chain.stores.filter(({ id }) => !storeId || id === storeId),
      range: days,
      now,
    });
  const weeklies = [
    ["the chain", undefined, weekly],
    ...stores.map((each) => [each.store.name, each.store.id, each.weekly]),
  ];
  const planOf = (name) => stores.find(({ store }) => store.name === name).steps;

  test.each(weeklies)("the week of %s has the report's figures", (_name, storeId, briefing) => {
    const report = reportOn(storeId);
    const { scorePct, flags, readings, logsOnTimePct } = report.figures.current;
    const text = textOf(briefing);
    expect(composeNote(briefing)).toContain(`**${percentText(scorePct)}**`);
    expect(text).toContain(`${flags || "None"} of ${readings} readings`);
    expect(text).toContain(`${percentText(logsOnTimePct)} of logs were on time`);
    for (const { lane, allDay } of speedByLane(report)) {
      const { averageSeconds, count, withinTargetPct } = allDay.current;
      expect(text).toContain(
        `${LANE_NAMES[lane]} averaged ${secondsText(averageSeconds)} over ${count} timings: ${percentText(withinTargetPct)}`,
      );
    }
    expect(
      rankedSections(briefing).find(({ heading }) => heading === "Three priorities").facts,
    ).toHaveLength(3);
  });

  test.each(weeklies)(
    "each count in the week of %s leads to that many records",
    (_name, _id, briefing) => {
      const counts = [...composeNote(briefing).matchAll(/\[(\d+) [^\]]+\]\(\/records\?(.+?)\)/g)];
      expect(counts.length).toBeGreaterThan(3);
      for (const [claim, count, query] of counts) {
        const { from, to, store, ...rest } = Object.fromEntries(new URLSearchParams(query));
        const [report, selection] = [reportOn(store, { from, to }), selectionSchema.parse(rest)];
        const found =
          selectedActions(report, selection).length +
          sumBy(selectedDays(report, selection), (day) => day.count);
        expect(found, claim).toBe(Number(count));
      }
    },
  );

  test("a store's notes name no other store, and no note names a person", () => {
    for (const { store, ...notes } of stores) {
      const others = chain.stores
        .filter(({ id }) => id !== store.id)
        .flatMap(({ id, name }) => [id, name]);
      expect(others.filter((word) => JSON.stringify(notes).includes(word))).toEqual([]);
    }
    const all = JSON.stringify([weekly, stores]);
    expect(chain.users.filter(({ displayName }) => all.includes(displayName))).toEqual([]);
  });

  test("each plan has three to five steps, and finds its store's trouble", () => {
    for (const { steps } of stores) expect([3, 4, 5]).toContain(steps.length);
    expect(planOf("Elm Street").map(({ title }) => title)).toContain("Recheck Walk-in cooler");
    expect(planOf("Midway Plaza").map(({ why }) => why)).toContainEqual(
      expect.stringMatching(/^Drive-thru at lunch averaged/),
    );
    expect(textOf(weekly)).toMatch(/\d\. Harbor Road: /);
  });
});
