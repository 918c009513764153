import { omit } from "es-toolkit/object";
import { notFollowed } from "../declined";
import type { Meaning } from "../reading/meaning";
import { Clues } from "./clues";

const ITEM_TWINS: Record<string, string> = {
  drive_thru: "drive-thru-time",
  window: "window-time",
  kitchen: "kitchen-time",
  "Hot holding": "hot-holding",
};
const CHECKLIST_TWINS: Record<string, string> = { breakfast: "opening", dinner: "closing" };

/** Some words mean one thing or another, depending on what else the question says. */
export function inContext(meaning: Meaning, itemIds: readonly string[]): Meaning {
  const clues = new Clues(meaning);
  const { facets, marks } = meaning;
  const without = (...gone: string[]) => marks.filter((mark) => !gone.includes(mark));
  const twinsOf = (named: string[][], twins: Record<string, string>) =>
    named.map(([value = ""]) => [twins[value] ?? notFollowed()]);

  if (clues.says("cameBack")) {
    // A verdict knows its equipment only by name.
    const named = without("ask:fix", "repeat").map((mark) => (mark === "by:piece" ? "by:equipment" : mark));
    return { ...meaning, marks: named };
  }
  if (clues.has("repeat") && meaning.conditions.length === 0) {
    if (clues.has("noun:action")) return inContext({ ...meaning, conditions: [{ state: "cameBack" }] }, itemIds);
    if (clues.all("noun").every((noun) => noun === "problem" || noun === "item") && clues.all("order").length === 0)
      return { ...meaning, conditions: [{ state: "failed" }] };
  }
  // Those completed are given beside those raised.
  if (clues.has("raised") && clues.has("compare") && clues.says("done") && meaning.periods.length < 2)
    return { ...meaning, marks: without("raised", "compare") };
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
  if (clues.has("car") !== clues.has("ticket") && !clues.touches("lane"))
    return { ...meaning, facets: { ...facets, lane: [[clues.has("car") ? "drive_thru" : "kitchen"]] } };
  // Every critical item and every temperature is a matter of food safety.
  if (clues.says("critical", "flagged") || clues.has("noun:check"))
    return { ...meaning, marks: without("noun:safety") };
  return meaning;
}
