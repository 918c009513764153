import { range } from "es-toolkit/math";
import { actionIdFor } from "@/domain/action";
import { DAY } from "@/domain/calendar";
import { STARTER_LINES, STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { actionEvent, checklistTick, reading, submitted, timing } from "./builders";
import { foodReading } from "./food";

const DAYS = 7;
const TIMES_USUAL = 10;
export const USUAL_PHOTOS_A_WEEK = 14;
export const PHOTOS_IN_WEEK = TIMES_USUAL * USUAL_PHOTOS_A_WEEK;

function workOf(label, writes, after = []) {
  const { id } = writes[0][1];
  return {
    id,
    label,
    after,
    writes: writes.map(([collection, record]) => ({ collection, record })),
  };
}

/** Both checklists, three rounds, ten timings, five food checks, and a flag that is seen through. */
function usualDay({ manager, store, equipment, cooler }, at) {
  const one = (collection, label, record, after?) => workOf(label, [[collection, record]], after);
  const ticks = Object.entries(STARTER_LINES).flatMap(([kind, lines]) =>
    lines.map(({ id: lineId, text }) =>
      one(
        "checklistTicks",
        `${kind} checklist: ticked “${text}”`,
        checklistTick(manager, store, { at, kind, lineId }),
      ),
    ),
  );
  const readings = [equipment, equipment, equipment].flat().map((piece, index) => {
    const value = index === 0 ? cooler.maxC + 2 : (piece.minC + piece.maxC) / 2;
    return one(
      "tempLogs",
      `${piece.name} at ${value} °C`,
      reading(manager, store, piece, { at, value, unit: "C" }),
    );
  });
  const actionId = actionIdFor(readings[0].writes[0].record, "templog", readings[0].id);
  const steps = [];
  for (const [step, type] of ["acknowledged", "done", "verified"].entries()) {
    const event = actionEvent(manager, store, actionId, type, { at: at + step + 1 });
    const after = [readings[0], ...steps].map(({ id }) => id);
    steps.push(one("actionEvents", `Action ${type}: ${readings[0].label}`, event, after));
  }
  const timings = range(10).map(() =>
    one("timerSessions", "Drive-thru timing of 3:20", timing(manager, store, { at })),
  );
  const checks = range(5).map(() =>
    one(
      "foodReadings",
      "Chili: 170 °F",
      foodReading(manager, store, { at, kind: "reheating", value: 170 }),
    ),
  );
  return [...ticks, ...readings, ...steps, ...timings, ...checks];
}

/** The records of the last week at ten times a store's usual load, which has one inspection. */
export function offlineWeek(chain, templateVersionId) {
  const spread = (count) =>
    range(count).map((index) => Date.now() - DAYS * DAY + (index * DAYS * DAY) / count);
  const results = Object.fromEntries(STARTER_QUESTIONS.map(({ id }) => [id, "pass"]));
  const inspections = spread(TIMES_USUAL).map((at) => {
    const { writes } = submitted(chain.manager, chain.store, templateVersionId, results, { at });
    return workOf(`Inspection with ${STARTER_QUESTIONS.length} answers`, writes);
  });
  return [...spread(DAYS * TIMES_USUAL).flatMap((at) => usualDay(chain, at)), ...inspections];
}
