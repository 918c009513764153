import { notFollowed } from "../declined";
import {
  OF_EVERY_RECORD,
  type Condition,
  type Dimension,
  type State,
  type Subject,
} from "../query";
import type { Noun, SaidState } from "../reading/meaning";
import type { Clues } from "./clues";

interface Profile {
  /** Whether anything in the question points to this subject. */
  isMeant(clues: Clues): boolean;
  nouns: Noun[];
  dimensions: Dimension[];
  /** What each state means here. Null adds nothing, as in "inspections done". */
  states: Partial<Record<SaidState, State | `not ${State}` | null>>;
}

const DUTY_STATES: Profile["states"] = {
  done: "done",
  onTime: "onTime",
  compliant: "onTime",
  late: "doneLate",
  missed: "not done",
  overdue: "not done",
  open: "not done",
};

const isAboutDuty = (clues: Clues) =>
  clues.says("missed", "late", "onTime", "compliant", "overdue") || clues.has("due");
const isAboutHeat = (clues: Clues) =>
  clues.has("noun:reading", "noun:temperature", "order:warmest", "order:coldest") ||
  clues.touches("equipment", "piece");
const hasUnit = ({ meaning }: Clues, ...units: string[]) =>
  meaning.bounds.some(({ unit = "" }) => units.includes(unit));

/** "What failed" asks for items, and "which stores failed" for inspections. */
function failsItems(clues: Clues): boolean {
  if (clues.has("noun:item") || clues.touches("item")) return true;
  if (clues.has("noun:problem") && (clues.has("noun:inspection") || clues.touches("category")))
    return true;
  if (clues.says("critical") && (clues.touches("category") || clues.has("repeat"))) return true;
  const asksWhat = !clues.hasAny("by", "stat") && !clues.has("ask:who");
  if (
    clues.says("critical") &&
    asksWhat &&
    clues.has("order:most", "order:top") &&
    !clues.has("comparative")
  )
    return true;
  if (clues.says("passed")) return asksWhat && clues.has("ask:what");
  if (!clues.says("failed")) return false;
  if (clues.has("noun:problem") || clues.touches("category") || (asksWhat && clues.has("ask:what")))
    return true;
  return (
    !clues.has("noun:inspection") && asksWhat && clues.has("order:most", "order:top", "repeat")
  );
}

/** In the order in which they are tried. */
const PROFILES: Record<Subject, Profile> = {
  fixes: {
    isMeant: (clues) => clues.says("cameBack"),
    nouns: ["action", "item", "problem"],
    dimensions: ["item", "category", "equipment"],
    states: { cameBack: "cameBack", verified: null, done: null },
  },
  signals: {
    isMeant: (clues) => clues.has("noun:signal"),
    nouns: ["signal", "log", "reading", "temperature", "check", "inspection", "problem"],
    dimensions: ["signal"],
    states: {},
  },
  food: {
    // "How much chicken do we have?" is not about its checks.
    isMeant: (clues) =>
      clues.has("noun:food") ||
      (clues.touches("food", "dish") &&
        ((clues.has("did", "ask:how") && !clues.has("weHave")) ||
          clues.all("noun").length + clues.meaning.conditions.length > 0)),
    nouns: ["food", "check", "temperature", "log", "problem"],
    dimensions: ["food", "dish", "person", "part"],
    states: {
      ...{ flagged: "flagged", failed: "flagged", missed: "flagged", passed: "metLimit" },
      ...{ tooWarm: "tooWarm", tooCold: "tooCold", done: null },
    },
  },
  items: {
    isMeant: failsItems,
    nouns: ["item", "inspection", "problem", "score"],
    dimensions: ["item", "category", "person"],
    states: {
      failed: "failed",
      missed: "failed",
      passed: "not failed",
      compliant: "not failed",
      critical: "critical",
    },
  },
  inspections: {
    isMeant: (clues) =>
      clues.has("noun:inspection", "noun:score", "noun:grade") ||
      clues.touches("category", "grade") ||
      clues.says("failed", "passed", "critical"),
    nouns: ["inspection", "score", "grade"],
    dimensions: ["category", "grade", "person"],
    states: { failed: "failed", passed: "not failed", critical: "critical", done: null },
  },
  timings: {
    isMeant: (clues) =>
      clues.has("noun:timing", "noun:speed", "noun:time", "order:fastest", "order:slowest") ||
      (clues.has("stat:duration") && !clues.says("done")) ||
      clues.touches("lane", "part") ||
      clues.says("overTarget") ||
      (clues.has("noun:target") && clues.says("missed")) ||
      hasUnit(clues, "seconds"),
    nouns: ["timing", "speed", "time", "target"],
    dimensions: ["lane", "part", "person"],
    states: {
      overTarget: "overTarget",
      missed: "overTarget",
      onTime: "not overTarget",
      compliant: "not overTarget",
    },
  },
  checks: {
    isMeant: (clues) =>
      clues.has("noun:check") ||
      (isAboutHeat(clues) &&
        (isAboutDuty(clues) || (clues.has("noun:log") && !clues.has("stat:count")))),
    nouns: ["check", "temperature", "reading", "log"],
    dimensions: ["equipment", "piece", "round", "part", "person"],
    states: { ...DUTY_STATES, missed: "missed" },
  },
  readings: {
    isMeant: (clues) =>
      isAboutHeat(clues) ||
      clues.says("flagged", "tooWarm", "tooCold") ||
      hasUnit(clues, "degrees", "F", "C"),
    nouns: ["reading", "temperature", "check", "log", "problem"],
    dimensions: ["equipment", "piece", "part", "person"],
    states: {
      flagged: "flagged",
      failed: "flagged",
      passed: "not flagged",
      tooWarm: "tooWarm",
      tooCold: "tooCold",
      done: null,
    },
  },
  checklists: {
    isMeant: (clues) => clues.has("noun:checklist") || clues.touches("checklist"),
    nouns: ["checklist", "log"],
    dimensions: ["checklist", "person"],
    states: DUTY_STATES,
  },
  logs: {
    isMeant: (clues) =>
      clues.has("noun:log", "noun:checklist") || clues.says("missed", "onTime", "compliant"),
    nouns: ["log", "check", "checklist", "temperature", "safety"],
    dimensions: [],
    states: DUTY_STATES,
  },
  actions: {
    isMeant: (clues) =>
      clues.has("noun:action", "due", "assigned") ||
      clues.touches("title") ||
      clues.says("overdue", "late", "acknowledged", "verified", "reopened") ||
      // "Is Elm Street open?" is not about actions.
      (clues.says("open", "done") && clues.has("noun:item", "noun:problem")) ||
      (clues.says("open") &&
        (clues.touches("person") || clues.has("ask:what", "ask:who", "stat:count"))),
    nouns: ["action", "item", "problem", "age", "time"],
    dimensions: ["person", "status", "item", "equipment", "title"],
    states: {
      ...{ open: "not done", done: "done", overdue: "overdue", late: "overdue", onTime: "onTime" },
      ...{
        acknowledged: "acknowledged",
        verified: "verified",
        reopened: "reopened",
        critical: "critical",
      },
    },
  },
};

export function fits(subject: Subject, clues: Clues): boolean {
  const { nouns, dimensions, states } = PROFILES[subject];
  return (
    clues.all("noun").every((noun) => nouns.includes(noun)) &&
    clues
      .dimensions()
      .every((each) => OF_EVERY_RECORD.includes(each) || dimensions.includes(each)) &&
    clues.meaning.conditions.every(({ state }) => state in states)
  );
}

const pointedTo = (clues: Clues) =>
  (Object.keys(PROFILES) as Subject[]).filter((each) => PROFILES[each].isMeant(clues));

/** The subject that accounts for every noun, state and dimension. */
export const fittingSubject = (clues: Clues) => pointedTo(clues).find((each) => fits(each, clues));

/** Null if none is pointed to. If one is, and none fits, it declines. */
export function subjectOf(clues: Clues): Subject | null {
  const needsOne = pointedTo(clues).length + clues.meaning.conditions.length > 0;
  return fittingSubject(clues) ?? (needsOne ? notFollowed() : null);
}

/** The states that the question names, as the subject's records have them. */
export function conditionsOf(subject: Subject, clues: Clues): Condition[] {
  if (!fits(subject, clues)) notFollowed();
  clues.takeAll("noun");
  return clues.meaning.conditions.flatMap(({ state, negated = false }) => {
    const meant = PROFILES[subject].states[state];
    // A reading is done, but never fixed.
    const isMended = clues.has("mended") && subject !== "fixes";
    if (!meant) return negated || isMended ? notFollowed() : [];
    return {
      state: meant.replace("not ", "") as State,
      negated: negated !== meant.startsWith("not "),
    };
  });
}
