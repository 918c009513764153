import { describe, expect, test } from "vitest";
import { HOUR, MINUTE } from "@/domain/calendar";
import { dueOn, dutyStatus } from "@/domain/dueLogs";
import { actionIdsOf, episodesOf, episodeWith } from "@/domain/episodes";
import {
  exposureIfFlagged,
  exposureOf,
  exposureText,
  outcomeText,
  rechecksOf,
} from "@/domain/exposure";
import { recheckReminders } from "@/domain/reminders";
import { standingReadings } from "@/domain/tempLog";
import { cooler, corrected, june, notInUse, org, read, store } from "./logRig";

const episodes = (...logs) => episodesOf(standingReadings(logs));
const shapes = (...logs) =>
  episodes(...logs).map(({ before, flags, end }) => [
    before?.enteredValue,
    flags.map((flag) => flag.enteredValue),
    end?.enteredValue,
  ]);
const good = read("02 10:00", 39);
const flag = read("02 13:50", 45);

describe("an episode", () => {
  test("runs from the first flag to the first good reading, overnight and in any order", () => {
    const logs = [good, flag, read("03 09:00", 41.1), read("03 09:30", 41), read("03 14:00", 31.9)];
    const expected = [
      [39, [45, 41.1], 41],
      [41, [31.9], undefined],
    ];
    expect(shapes(...logs)).toEqual(expected);
    expect(shapes(...logs.reverse())).toEqual(expected);
  });

  test("is neither ended nor joined by other equipment", () => {
    const other = (moment, value) => read(moment, value, { equipmentId: "reach-in" });
    expect(
      shapes(flag, other("02 13:55", 38), other("02 14:00", 50), read("02 14:20", 44)),
    ).toEqual([
      [undefined, [45, 44], undefined],
      [38, [50], undefined],
    ]);
  });

  test("follows corrections, at their originals' times", () => {
    const mended = corrected(flag, "02 18:00", 35);
    expect(shapes(good, flag, mended)).toEqual([]);
    expect(standingReadings([flag, mended]).flatMap(actionIdsOf)).toHaveLength(1);

    const ending = read("02 14:20", 34);
    expect(shapes(flag, ending, read("02 15:00", 46), corrected(ending, "02 18:00", 43))).toEqual([
      [undefined, [45, 43, 46], undefined],
    ]);

    const worse = corrected(flag, "02 18:00", 54);
    const episode = episodeWith(episodes(flag, worse), worse);
    expect(episode.id).toBe(flag.id);
    expect(episode.flags.flatMap(actionIdsOf)).toHaveLength(2);
  });

  test("ends when the equipment goes out of use, which is never called in range", () => {
    const [first, second] = episodes(good, flag, notInUse("02 14:10"), read("02 16:10", 50));
    expect(outcomeText(first)).toBe(
      "Taken out of use 20 min after the first flag. Out of range for up to 4 h 10 min",
    );
    expect(exposureText(exposureOf(second, june("02 16:10")), "ago")).toBe(
      "Not in use 2 h ago, and not seen in range since",
    );
  });
});

describe("the exposure clock", () => {
  const typed = (logs, now, correctsId = null) => {
    const exposure = exposureIfFlagged(standingReadings(logs), correctsId, now);
    return [exposureText(exposure, "ago"), exposure.overLimit];
  };

  test.each([
    [230 * MINUTE, "3 h 50 min", false],
    [4 * HOUR - 1, "3 h 59 min", false],
    [4 * HOUR, "4 h", true],
  ])("after %i ms reads %s", (elapsed, text, warned) => {
    const now = good.loggedAt + elapsed;
    expect(typed([good, flag], now)).toEqual([`Last in range ${text} ago, at 39 °F`, warned]);
    expect(exposureOf(episodes(good, flag)[0], now).overLimit).toBe(warned);
  });

  test("stops at the first good reading", () => {
    const [episode] = episodes(good, flag, read("02 13:59", 40));
    expect(exposureOf(episode, june("09 12:00"))).toMatchObject({
      length: 239 * MINUTE,
      overLimit: false,
    });
  });

  test("claims no more than it knows without a good reading", () => {
    expect(typed([], flag.loggedAt)[0]).toMatch(/^No earlier good reading is known/);
    expect(typed([flag], flag.loggedAt + 4 * HOUR)).toEqual([
      "Out of range for at least 4 h. No earlier good reading is known",
      true,
    ]);
  });

  test("judges a correction as of its original, ignoring that and what came after", () => {
    const wrong = read("02 12:00", 35);
    expect(typed([good, wrong, read("02 15:00", 37)], june("02 20:00"), wrong.id)).toEqual([
      "Last in range 2 h ago, at 39 °F",
      false,
    ]);
  });
});

describe("a recheck", () => {
  const daysOf = (...tempLogs) => {
    const sources = { org, store, equipment: [cooler], templates: [], checklistLogs: [], tempLogs };
    return { yesterday: dueOn("2025-06-01", sources), today: dueOn("2025-06-02", sources) };
  };

  test("falls due 30 minutes after the latest flag, past midnight too", () => {
    const rechecks = rechecksOf(daysOf(read("01 23:20", 45), read("01 23:50", 44)), [cooler]);
    const at = june("02 00:20");
    expect(
      [at - 1, at, at + MINUTE - 1, at + MINUTE].map((now) => dutyStatus(rechecks[0], now)),
    ).toEqual(["upcoming", "due", "due", "late"]);
    expect(recheckReminders("Elm", rechecks)).toEqual([{ at, title: "Elm: recheck Walk-in now" }]);
  });

  test("goes with a good reading, a correction, going out of use or archiving", () => {
    for (const next of [
      read("02 13:55", 40),
      corrected(flag, "02 13:51", 35),
      notInUse("02 14:00"),
    ])
      expect(rechecksOf(daysOf(flag, next), [cooler])).toEqual([]);
    expect(rechecksOf(daysOf(flag), [])).toEqual([]);
  });

  test("neither replaces the flag in its check nor fills a check that has not opened", () => {
    const { checks } = daysOf(read("02 10:00", 45), read("02 10:30", 39)).today;
    expect(checks.map((check) => check.reading?.enteredValue)).toEqual([45, undefined]);
  });
});
