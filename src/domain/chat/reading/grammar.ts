import { partition } from "es-toolkit/array";
import type { ChatSources } from "../chatSources";
import { notFollowed } from "../declined";
import { holds, isOf, type Tag } from "./meaning";
import type { Token } from "./tokens";

/** These stand between words without parting them. */
const ASIDES: Tag[] = [
  "us",
  "overall",
  "allDay",
  "sameDays",
  "total",
  "hours",
  "mended",
  "served",
  "car",
  "ticket",
];
const AMONG_OTHERS: Tag[] = ["rank", "compare", "peers", "except", "ask:fix"];
const ONE_RECORD =
  /(inspection|audit|visit|reading|temp|flag|action|task|batch|check|checklist|car|ticket|timing)$/;
const VERB_WITH_PARTICLE =
  /^(add|check|clean|clear|clos|cook|cool|cover|fak|finish|fix|gave|get|giv|got|hold|keep|kept|log|look|made|mak|mark|meet|met|open|ran|run|serv|slip|tak|took|walk)(es?|[gnpt]?(ed|en|ing))?$/;
const FAULTS = ["failed", "missed", "flagged", "late", "overdue", "critical", "cameBack"];

/** A tag, with the words that it came from and those on either side of them. */
export interface Placed {
  tag: Tag;
  text: string;
  before: string;
  after: string;
}

/** Gives what a tag becomes among its neighbours, or nothing to leave it be. */
type Rule = (
  here: Placed,
  around: { last?: Placed; behind: Placed[]; ahead: Placed[] },
  sources: ChatSources,
) => Tag[] | undefined;

export const touches = (first?: Placed, second?: Placed) =>
  Boolean(first && first.after === second?.text);
const isVisit = (tag?: Tag) =>
  tag === "noun:inspection" || tag === "noun:score" || tag === "noun:grade";

const RULES: Rule[] = [
  // "came back out of range", "came back with a D"
  ({ tag, after }, { ahead: [next] }) => {
    if (!holds(tag, "state") || tag.state !== "cameBack" || tag.negated) return;
    const isResult = next?.text === after && (holds(next.tag, "state") || holds(next.tag, "bound"));
    return isResult || /^(as|with)$/.test(after) ? [] : undefined;
  },
  // "Are flags up?" asks for a trend, and "who made up readings?" does not.
  ({ text, before }) =>
    /^(up|down)$/.test(text) && VERB_WITH_PARTICLE.test(before) ? notFollowed() : undefined,
  // "Has Lakeview come up since May?"
  ({ tag, after }, { last, ahead: [next] }) => {
    const isOfStore = !last && holds(tag, "facet") && tag.facet === "store";
    const rises = after === "come up" && next?.text.startsWith("since");
    return isOfStore && rises ? [tag, "change:up"] : undefined;
  },
  // "no last week" corrects, and "no flags last week" denies.
  ({ tag, text, before }, { ahead }) =>
    tag === "none" &&
    text === "no" &&
    !before &&
    !ahead.some((each) => holds(each.tag, "state") || isOf(each.tag, "noun"))
      ? ["also"]
      : undefined,
  // "The restrooms failed inspection" is about an item, and not a grade.
  ({ tag, text, before }, { behind }) => {
    if (tag !== "noun:grade" || !/^(fail|pass)(ed|ing) (?!grade|score)/.test(text)) return;
    const isOfItems = behind.some(
      (each) =>
        each.tag === "noun:item" ||
        (holds(each.tag, "facet") && /item|category/.test(each.tag.facet)),
    );
    const isVerb = !/^(in|on|of|a|the|their|its|our|during|from|caused?|behind)$/.test(before);
    return (isOfItems && isVerb) || before === "what" ? [] : undefined;
  },
  // Only a target is met here, and never a person.
  ({ text, after }, { ahead: [next] }) => {
    const isOfPerson =
      holds(next?.tag, "facet") && next.tag.facet === "person" && next.text === after;
    return /^(meet|meeting|met)$/.test(text) && (isOfPerson || after === "with")
      ? notFollowed()
      : undefined;
  },
  // "that inspection"
  ({ tag, text, before }) =>
    isOf(tag, "noun") && /^(that|this)$/.test(before) && ONE_RECORD.test(text)
      ? [tag, "refer:record"]
      : undefined,
  // No query picks out the actions "for it".
  ({ tag, before }, { behind }) =>
    tag === "refer:thing" && before === "for" && behind.some((each) => each.tag === "noun:action")
      ? notFollowed()
      : undefined,
  // "Add Harbor" widens a comparison, and "add action" is a command.
  ({ tag, text }, { ahead }) =>
    text === "add" && tag === "compare" && !holds(ahead[1]?.tag, "facet")
      ? notFollowed()
      : undefined,
  // "Chicken deliveries" are not poultry checks and deliveries.
  (here, { ahead: [next] }) => {
    const kindOf = (tag?: Tag) => holds(tag, "facet") && tag.facet === "food" && tag.values;
    const [kinds, others] = [kindOf(here.tag), kindOf(next?.tag)];
    return kinds && others && touches(here, next) && kinds.join() !== others.join()
      ? notFollowed()
      : undefined;
  },
  // "Where is Elm weakest?" asks within the store.
  ({ tag, text }, { ahead }) => {
    const stores = ahead.filter((each) => holds(each.tag, "facet") && each.tag.facet === "store");
    const isAmongOthers = ahead.some((each) => AMONG_OTHERS.includes(each.tag));
    return tag === "by:store" && text === "where" && stores.length === 1 && !isAmongOthers
      ? ["by:category"]
      : undefined;
  },
  // A share is always of all the records, so "what percent of flags were at Elm" has no query.
  ({ tag, after }, { ahead }) => {
    if (tag !== "stat:rate" || after !== "of") return;
    const base = ahead.findIndex(
      (each) => holds(each.tag, "state") && FAULTS.includes(each.tag.state),
    );
    const verb = ahead.findIndex((each) =>
      /^(is|are|was|were|came|come|does|did|happen)/.test(each.after),
    );
    return base >= 0 && base <= verb && verb < ahead.length - 1 ? notFollowed() : undefined;
  },
  // "by Tom", "did Priya do" and "I logged" name an author. "Rick's flags" and "was I inspected" do not.
  ({ tag, text, before, after }, { ahead }) => {
    if (holds(tag, "facet") && tag.facet === "person")
      return before === "by" || /^(do|done|did|give)$/.test(after) ? [tag, "did"] : undefined;
    const acts = ahead.some(
      (each) => each.tag === "did" || (holds(each.tag, "state") && each.tag.state === "done"),
    );
    const isPassive = [before, after].some((word) => /^(was|am|been|get|got)$/.test(word));
    return text === "by me" || (text === "i" && acts && !isPassive) ? [tag, "iDid"] : undefined;
  },
  // "Rick's store"
  (here, { ahead: [next] }, { people, stores }) => {
    const { tag } = here;
    if (!holds(tag, "facet") || tag.facet !== "person") return;
    if (next?.tag !== "by:store" || !touches(here, next)) return;
    const theirs = people.find(({ id }) => id === tag.values[0])?.storeIds ?? [];
    const values = stores.map(({ id }) => id).filter((id) => theirs.includes(id));
    return values.length > 0 ? ["theirStores", { facet: "store", values }] : notFollowed();
  },
  // "the Elm Street store", "the kitchen lane", "the freezer unit", "the sanitiser check"
  (here, { last, ahead: [next] }) => {
    const isNamedBy = (other?: Tag) =>
      holds(other, "facet") &&
      (here.tag === `by:${other.facet}` ||
        (here.tag === "by:piece" && other.facet === "equipment") ||
        (here.tag === "noun:check" && other.facet === "item"));
    const isAsked =
      /^(which|what|by|per|each|every)$/.test(here.before) || isOf(last?.tag, "order");
    const follows = isNamedBy(last?.tag) && touches(last, here);
    return follows || (isNamedBy(next?.tag) && touches(here, next) && !isAsked) ? [] : undefined;
  },
  // In "how many did my stores do?", neither the asker nor one store is singled out.
  ({ tag, text, before }, { behind, ahead }) => {
    if (tag === "me" && isOf(ahead[0]?.tag, "by") && text === "my") return [];
    const isCounted = behind.some((each) => isOf(each.tag, "stat") && each.after !== "of");
    const isPlain =
      isCounted && !ahead.some((each) => isOf(each.tag, "order") || holds(each.tag, "bound"));
    return tag === "by:store" && /^(my|our)$/.test(before) && isPlain ? ["chain"] : undefined;
  },
  // "by store", "flags a day"
  ({ tag, before }) => (isOf(tag, "by") && /^(by|a)$/.test(before) ? [tag, "each"] : undefined),
  // "how many stores" counts groups, not records.
  (here, { ahead: [next, then] }) => {
    const counted = next?.tag === "me" ? then : next;
    const isCount = here.tag === "stat:count" || here.tag === "stat:rate";
    const isOfGroups =
      touches(here, counted) ||
      (here.after === "of" && !/^(by|per|each)$/.test(counted?.before ?? ""));
    return isCount && isOf(counted?.tag, "by") && isOfGroups && !/times|often/.test(here.text)
      ? ["ask:which"]
      : undefined;
  },
  // "which freezer", "how many coolers"
  (here, { ahead: [next] }) => {
    const { tag, before } = here;
    if (!holds(tag, "facet") || tag.facet !== "equipment") return;
    const describes =
      touches(here, next) &&
      (isOf(next?.tag, "noun") || /s$/.test(next?.text ?? "")) &&
      next?.tag !== "past";
    const isAsked =
      /^(which|what|each|every|per)$/.test(before) ||
      (/^(how many|any)$/.test(before) && here.text.endsWith("s"));
    return isAsked && !describes ? [tag, "by:piece"] : undefined;
  },
  // "the last 3 inspections", but not "the last inspection with a critical fail"
  ({ tag, text, before }, { ahead, behind }) => {
    if (tag !== "order:latest") return;
    // "Did it fail last time?" is not "the last time that it failed".
    const isWhen = before === "the" || !before || behind.some((each) => each.tag === "ask:when");
    if (text === "last time") return isWhen ? undefined : ["lastVisit"];
    const at = ahead.findIndex(
      (each) =>
        !holds(each.tag, "number") && !(holds(each.tag, "facet") && each.tag.facet !== "grade"),
    );
    const tests = ({ tag: later }: Placed) =>
      holds(later, "state") ||
      holds(later, "bound") ||
      (holds(later, "facet") && later.facet === "grade");
    const isNarrowed =
      /^(with|that|where|which|to|without|below|under|above)\b/.test(ahead[at]?.after ?? "") &&
      ahead.some(tests);
    return isVisit(ahead[at]?.tag) && !isNarrowed ? ["lastVisit"] : undefined;
  },
  // "more than 3 flags"
  (here, { ahead: [next] }) => {
    const { tag } = here;
    if (!holds(tag, "bound") || tag.bound.unit || tag.bound.value === null || !touches(here, next))
      return;
    if (isOf(next?.tag, "by") && next?.text !== "anywhere") notFollowed();
    const counts =
      holds(next?.tag, "state") || (isOf(next?.tag, "noun") && next?.tag !== "noun:score");
    return counts ? [{ bound: { ...tag.bound, unit: "records" } }] : undefined;
  },
  // "better than last week", "compared with June", "up from May"
  ({ tag, text }, { last, behind }) => {
    const than = behind.findLastIndex((each) => each.tag === "compare" && each.text !== "compare");
    // In "raised versus closed in June", June is not what they are compared with.
    const isComparedWith =
      than >= 0 &&
      !behind.slice(than).some((each) => holds(each.tag, "state") || each.tag === "raised");
    const isComparedTo = behind.some(
      (each) => each.text === "compare" && /^(to|with)$/.test(each.after),
    );
    const isStart = isOf(last?.tag, "change") && text.startsWith("from");
    return holds(tag, "period") && (isComparedWith || isComparedTo || isStart)
      ? [tag, "yardstick"]
      : undefined;
  },
  // "scores and speed" asks for two figures, which no query gives.
  ({ tag, before }, { behind }) => {
    const other = behind.findLast((each) => isOf(each.tag, "noun") && each.tag !== tag);
    const isTwo = before === "and" && isOf(tag, "noun") && other;
    return isTwo && [tag, other.tag].includes("noun:speed") ? [tag, "joined"] : undefined;
  },
  // "Done by Friday" is not "done on Friday", and "those 3 days" are not the last three.
  ({ tag, text, before }) =>
    holds(tag, "period") && /^(by |(those|these) \d)/.test(`${before} ${text}`)
      ? notFollowed()
      : undefined,
  // "passed all", "missed every"
  ({ tag, after }, { ahead }) =>
    holds(tag, "state") &&
    /^(all|every)$/.test(after) &&
    !ahead.some((each) => isOf(each.tag, "by"))
      ? [tag, "always"]
      : undefined,
  // "0 flags"
  ({ tag }, { ahead: [next] }) =>
    holds(tag, "number") &&
    tag.number === 0 &&
    (holds(next?.tag, "state") || isOf(next?.tag, "noun"))
      ? ["none"]
      : undefined,
  // "without Elm Street", "did not miss any", "has not been inspected"
  (here, { last, ahead }) => {
    const { tag, text, after } = here;
    const [next] = ahead;
    if (text === "without" && holds(next?.tag, "facet") && next.tag.facet === "store")
      return ["except"];
    if (tag !== "not") return;
    if (!next) return ["none", "didNot"];
    if (holds(next?.tag, "facet") && /^(at|in|on|for|during|from|by)$/.test(after))
      return ["except"];
    // "at dinner, not lunch"
    if (holds(last?.tag, "facet") && holds(next?.tag, "facet") && last.tag.facet === next.tag.facet)
      return ["except"];
    if (holds(next?.tag, "bound") || isOf(next?.tag, "change") || isOf(next?.tag, "order"))
      notFollowed();
    const state = ahead.map((each) => each.tag).find((each) => holds(each, "state"));
    // Stores that "did not fail" have no fails, but those that "did not finish" have something unfinished.
    const isClearOf =
      (isOf(last?.tag, "by") || last?.tag === "ask:who" || here.before === "did") &&
      state &&
      FAULTS.includes(state.state) &&
      !state.negated;
    const hasNone =
      /^(have|had|get|got|gotten)$/.test(after) ||
      ahead.some((each) => each.tag === "any" || each.tag === "single");
    return !state || isClearOf || hasNone ? ["none"] : undefined;
  },
];

function applied(placed: Placed[], rule: Rule, sources: ChatSources): Placed[] {
  return placed.flatMap((here, at) => {
    const tags = rule(
      here,
      { last: placed[at - 1], behind: placed.slice(0, at), ahead: placed.slice(at + 1) },
      sources,
    );
    return tags?.map((tag) => ({ ...here, tag })) ?? here;
  });
}

/** Each tag of a question, once its neighbours have had their say. */
export function settledTags(tokens: readonly Token[], sources: ChatSources): Placed[] {
  const asTyped = tokens.flatMap(({ text, tags }, at) => {
    const [before = "", after = ""] = [tokens[at - 1]?.text, tokens[at + 1]?.text];
    return (tags ?? []).map((tag): Placed => ({ tag, text, before, after }));
  });
  const [asides, others] = partition(asTyped, ({ tag }) => ASIDES.includes(tag));
  return [...asides, ...RULES.reduce((all, rule) => applied(all, rule, sources), others)];
}
