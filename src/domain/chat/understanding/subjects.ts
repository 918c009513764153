import { omit } from "es-toolkit/object";
import { notFollowed } from "../declined";
import type { Condition, Dimension, State, Subject } from "../query";
import type { Meaning, Noun, SaidState } from "../reading/meaning";
import { Clues } from "./clues";

interface Profile {
  /** Whether anything in the question points to this subject. */
  isMeant(clues: Clues): boolean;
  nouns: Noun[];
  dimensions: Dimension[];
  /** What each state means here. Null adds nothing, as in "inspections done". */
  states: Partial<Record<SaidState, State | `not ${State}` | null>>;
}

const EVERYWHERE: Dimension[] = ["store", "weekday", "day", "week", "month"];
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
  const asksWhat = clues.all("by").length + clues.all("stat").length === 0 && !clues.has("ask:who");
  if (
    clues.says("critical") &&
    asksWhat &&
    clues.has("order:most", "order:top") &&
    !clues.has("comparative")
  )
    return true;
  if (!clues.says("failed")) return false;
  if (clues.has("noun:problem") || clues.touches("category") || (asksWhat && clues.has("ask:what")))
    return true;
  return (
    !clues.has("noun:inspection") && asksWhat && clues.has("order:most", "order:top", "repeat")
  );
}

/** In the order in which they are tried. */
const PROFILES: Record<Subject, Profile> = {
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
      clues.says("overdue", "late", "acknowledged", "verified", "reopened") ||
      // "Is Elm Street open?" is not about actions.
      (clues.says("open", "done") && clues.has("noun:item", "noun:problem")) ||
      (clues.says("open") &&
        (clues.touches("person") || clues.has("ask:what", "ask:who", "stat:count"))),
    nouns: ["action", "item", "problem", "age", "time"],
    dimensions: ["person", "status"],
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

function fits({ nouns, dimensions, states }: Profile, clues: Clues): boolean {
  return (
    clues.all("noun").every((noun) => nouns.includes(noun)) &&
    clues.dimensions().every((each) => EVERYWHERE.includes(each) || dimensions.includes(each)) &&
    clues.meaning.conditions.every(({ state }) => state in states)
  );
}

/** The subject that accounts for every noun, state and dimension. Null if none is pointed to. */
export function subjectOf(clues: Clues): Subject | null {
  const meant = (Object.keys(PROFILES) as Subject[]).filter((each) =>
    PROFILES[each].isMeant(clues),
  );
  if (meant.length === 0) return clues.meaning.conditions.length > 0 ? notFollowed() : null;
  return meant.find((each) => fits(PROFILES[each], clues)) ?? notFollowed();
}

/** The states that the question names, as the subject's records have them. */
export function conditionsOf(subject: Subject, clues: Clues): Condition[] {
  if (!fits(PROFILES[subject], clues)) notFollowed();
  clues.takeAll("noun");
  return clues.meaning.conditions.flatMap(({ state, negated = false }) => {
    const meant = PROFILES[subject].states[state];
    if (!meant) return negated ? notFollowed() : [];
    return {
      state: meant.replace("not ", "") as State,
      negated: negated !== meant.startsWith("not "),
    };
  });
}

const ITEM_TWINS: Record<string, string> = {
  drive_thru: "drive-thru-time",
  window: "window-time",
  kitchen: "kitchen-time",
  "Hot holding": "hot-holding",
};
const CHECKLIST_TWINS: Record<string, string> = { breakfast: "opening", dinner: "closing" };

/** Some words name one thing among timings, and another among inspections or checklists. */
export function inContext(meaning: Meaning, itemIds: readonly string[]): Meaning {
  const clues = new Clues(meaning);
  const { facets, marks } = meaning;
  const without = (...gone: string[]) => marks.filter((mark) => !gone.includes(mark));
  const twinsOf = (named: string[][], twins: Record<string, string>) =>
    named.map(([value = ""]) => [twins[value] ?? notFollowed()]);

  if (facets.item) return { ...meaning, facets: omit(facets, ["category"]) };
  const isInspected = clues.has("noun:item", "noun:inspection");
  const twinned =
    (isInspected || !clues.has("noun:target") ? facets.lane : undefined) ??
    (isInspected ? facets.equipment : undefined);
  if (twinned && clues.says("failed", "passed")) {
    const item = twinsOf(twinned, ITEM_TWINS);
    if (!item.flat().every((id) => itemIds.includes(id))) notFollowed();
    const others = omit(facets, [facets.lane ? "lane" : "equipment"]);
    return { ...meaning, marks: without("noun:time"), facets: { ...others, item } };
  }
  const isScored =
    isInspected || clues.has("noun:score") || clues.touches("category") || clues.says("failed");
  if (clues.has("noun:speed") && isScored && !clues.has("noun:time", "joined")) {
    const category = [...(facets.category ?? []), ["speed"]];
    return { ...meaning, marks: without("noun:speed"), facets: { ...facets, category } };
  }
  if (facets.part && (facets.checklist || clues.has("noun:checklist"))) {
    const checklist = facets.checklist ?? twinsOf(facets.part, CHECKLIST_TWINS);
    return { ...meaning, facets: { ...omit(facets, ["part"]), checklist } };
  }
  // Every critical item and every temperature is a matter of food safety.
  if (clues.says("critical", "flagged") || clues.has("noun:check"))
    return { ...meaning, marks: without("noun:safety") };
  return meaning;
}
