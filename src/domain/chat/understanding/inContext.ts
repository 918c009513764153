import { without } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import type { ChatSources } from "../chatSources";
import { notFollowed } from "../declined";
import { hasCondition, isDuty } from "../query";
import { isOf, type Mark, type Meaning } from "../reading/meaning";
import { Clues } from "./clues";
import { namesTopic } from "./merging";
import { fittingSubject } from "./subjects";

const ITEM_TWINS: Record<string, string> = {
  drive_thru: "drive-thru-time",
  window: "window-time",
  kitchen: "kitchen-time",
  "Hot holding": "hot-holding",
};
const CHECKLIST_TWINS: Record<string, string> = { breakfast: "opening", dinner: "closing" };

const BY_TARGET: Partial<Record<Mark, Mark>> = {
  "order:slowest": "order:worst",
  "order:fastest": "order:best",
};

const twinsOf = (named: string[][], twins: Record<string, string>) =>
  named.map(([value = ""]) => [twins[value] ?? notFollowed()]);

/** Gives the parts of a meaning that it changes, if it applies. */
type Rule = (meaning: Meaning, clues: Clues, sources: ChatSources) => Partial<Meaning> | undefined;

const RULES: Rule[] = [
  // Whatever is asked of an action by its title, its line says.
  ({ marks, facets }, clues) => {
    if (!facets.title) return;
    if (clues.hasAny("order", "change") || clues.has("ask:why", "raised")) notFollowed();
    const nouns = marks.filter((mark) => isOf(mark, "noun"));
    return {
      marks: [...nouns, "raised"],
      conditions: [],
      facets: omit(facets, ["equipment", "item"]),
    };
  },
  // Any manager can verify an action, so it waits on no one person.
  ({ marks, conditions }, clues) =>
    hasCondition(conditions, "verified", true) &&
    clues.has("role:manager") &&
    !clues.hasAny("order")
      ? { marks: without(marks, "role:manager", "by:person") }
      : undefined,
  // "How far over target?" is answered by the average, which is given beside the target.
  ({ marks, conditions }, clues) =>
    clues.has("margin")
      ? {
          marks: [...without(marks, "margin", "stat:count", "stat:rate"), "stat:mean"],
          conditions: conditions.filter(({ state }) => state !== "overTarget"),
        }
      : undefined,
  // "Recurring issues" are fails, and fixes that "keep coming back" came back.
  ({ conditions }, clues) => {
    if (!clues.has("repeat") || conditions.length > 0) return;
    if (clues.has("noun:action")) return { conditions: [{ state: "cameBack" }] };
    const isOfItems = clues.all("noun").every((noun) => noun === "problem" || noun === "item");
    return isOfItems && !clues.hasAny("order") ? { conditions: [{ state: "failed" }] } : undefined;
  },
  // "Did the fix hold?" asks for no advice, and a verdict knows its equipment only by name.
  ({ marks }, clues) => {
    if (!clues.says("cameBack")) return;
    return {
      marks: without(marks, "ask:fix", "repeat").map((mark) =>
        mark === "by:piece" ? "by:equipment" : mark,
      ),
    };
  },
  // "Raised versus closed": those completed are always given beside those raised.
  ({ marks, periods }, clues) => {
    const isBoth = clues.has("raised") && clues.has("compare") && clues.says("done");
    return isBoth && periods.length < 2
      ? { marks: without(marks, "raised", "compare") }
      : undefined;
  },
  // "Is it slower at lunch?" and "all day, or just at lunch?" set lunch beside the rest of the day.
  ({ marks, facets, periods }, clues) => {
    const time = facets.part ? "part" : facets.weekday && "weekday";
    const hasRival =
      clues.has("compare", "peers", "ask:who", "ask:which", "ask:why") ||
      clues.hasAny("by", "change") ||
      periods.length > 1 ||
      clues.contrasts().length > 0;
    const isOnlyThen = clues.has("only") && clues.has("ask:whether") && !clues.has("also");
    if (!time || hasRival || !(isOnlyThen || clues.has("comparative", "allDay"))) return;
    const named = facets[time]?.flat() ?? [];
    if (time === "weekday" && named.length > 1)
      return { facets: { ...facets, weekday: [named, without([..."1234560"], ...named)] } };
    return { marks: [...marks, `by:${time}`, "each"], facets: omit(facets, [time]) };
  },
  // "Is the score above 85?" is answered by the score.
  ({ bounds }, clues) => {
    if (clues.hasAny("by") || clues.has("always", "ever", "ask:who")) return;
    const isOfMean = clues.has("present") && clues.has("noun:score", "stat:mean");
    return isOfMean && bounds.some(({ value }) => value !== null) ? { bounds: [] } : undefined;
  },
  // "How are we doing this morning?" is not about breakfast times.
  (meaning, clues) => {
    if (namesTopic(meaning) || clues.hasAny("order", "stat")) return;
    return clues.has("hours") && meaning.periods.length > 0
      ? { facets: omit(meaning.facets, ["part"]) }
      : undefined;
  },
  // "A speed problem" is a bad figure.
  ({ marks, facets, conditions }, clues) => {
    if (conditions.length > 0 || clues.hasAny("order", "stat") || clues.has("noun:signal")) return;
    const isOfFigure =
      clues.has("noun:speed", "noun:checklist", "noun:log") ||
      clues.touches("lane", "checklist") ||
      (clues.has("noun:risk") && facets.category);
    if (!isOfFigure || !clues.has("noun:problem", "noun:risk")) return;
    return { marks: [...without(marks, "noun:problem", "noun:risk"), "order:worst", "vague"] };
  },
  // Lanes have different targets and are not timed evenly through the day, so only their shares compare.
  ({ marks, facets, conditions }, clues) => {
    const isOfLanes = clues.has("by:lane") || clues.contrasts().includes("lane");
    const isJudged = isOfLanes
      ? clues.has("vague", "order:best", "order:worst")
      : clues.has("by:part") &&
        !facets.lane &&
        !clues.has("car", "ticket") &&
        !clues.hasAny("stat");
    if (!isJudged || conditions.length > 0 || fittingSubject(clues) !== "timings") return;
    if (clues.all("order").some((order) => !/best|worst|fastest|slowest/.test(order))) return;
    return {
      marks: marks.map((mark) => BY_TARGET[mark] ?? mark).concat("stat:rate"),
      conditions: [{ state: "overTarget", negated: true }],
    };
  },
  // "Are the floors clean?" names no category.
  ({ facets }) => facets.item && { facets: omit(facets, ["category"]) },
  // A lane that "failed" is an inspection item.
  ({ marks, facets }, clues, { items }) => {
    const isInspected = clues.has("noun:item", "noun:inspection");
    const twinned =
      (isInspected || !clues.has("noun:target") ? facets.lane : undefined) ??
      (isInspected ? facets.equipment : undefined);
    if (!twinned || facets.item || !clues.says("failed", "passed")) return;
    const item = twinsOf(twinned, ITEM_TWINS);
    if (!item.flat().every((twin) => items.some(({ id }) => id === twin))) notFollowed();
    const others = omit(facets, [facets.lane ? "lane" : "equipment"]);
    return { marks: without(marks, "noun:time"), facets: { ...others, item } };
  },
  // Speed with a score is the category.
  ({ marks, facets }, clues) => {
    const isScored =
      clues.has("noun:item", "noun:inspection", "noun:score") ||
      clues.touches("category") ||
      clues.says("failed");
    if (!clues.has("noun:speed") || !isScored || facets.item || clues.has("noun:time", "joined"))
      return;
    const category = [...(facets.category ?? []), ["speed"]];
    return { marks: without(marks, "noun:speed"), facets: { ...facets, category } };
  },
  // "The morning checklist"
  ({ facets }, clues) => {
    if (!facets.part || !(facets.checklist || clues.has("noun:checklist"))) return;
    const checklist = facets.checklist ?? twinsOf(facets.part, CHECKLIST_TWINS);
    return { facets: { ...omit(facets, ["part"]), checklist } };
  },
  // Cars are at the drive-thru and tickets in the kitchen, unless a lane is named.
  ({ facets }, clues) => {
    if (clues.has("car") === clues.has("ticket") || clues.touches("lane", "item")) return;
    return { facets: { ...facets, lane: [[clues.has("car") ? "drive_thru" : "kitchen"]] } };
  },
  // Every critical item and every temperature is a matter of food safety.
  ({ marks }, clues) =>
    clues.says("critical", "flagged") || clues.has("noun:check")
      ? { marks: without(marks, "noun:safety") }
      : undefined,
  // "Rick's score" and "how many flags does Rick have?" are about the stores that he manages.
  (meaning, clues, { people, stores }) => {
    const { person, ...others } = meaning.facets;
    const named = people.filter(({ id }) => person?.flat().includes(id));
    const theirs = named.map(({ storeIds }) =>
      stores.flatMap(({ id }) => (storeIds.includes(id) ? id : [])),
    );
    if (person && clues.has("hisStores"))
      return theirs.flat().length > 0 ? { facets: { ...others, store: theirs } } : notFollowed();
    if (!person || named.some(({ role }) => role !== "manager")) return;
    const subject = fittingSubject(new Clues({ ...meaning, facets: others }));
    if (subject === "actions" || !(subject || clues.has("ask:fix", "ask:how", "compare"))) return;
    // Whoever manages several stores also inspects them.
    const inspects =
      (subject === "inspections" || subject === "items") && theirs.some(({ length }) => length > 1);
    const isAuthor = (clues.has("did") || clues.says("done")) && !(subject && isDuty(subject));
    if (inspects || isAuthor) return;
    const isTheirs = others.store?.flat().every((id) => theirs.flat().includes(id));
    const rivals = (clues.has("compare") && others.store) || [];
    return { facets: isTheirs ? others : { ...others, store: [...rivals, ...theirs] } };
  },
];

/** Some words mean one thing or another, depending on what else the question says. */
export const inContext = (said: Meaning, sources: ChatSources): Meaning =>
  RULES.reduce(
    (meaning, rule) => ({ ...meaning, ...rule(meaning, new Clues(meaning), sources) }),
    said,
  );
