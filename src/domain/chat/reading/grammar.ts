import { partition } from "es-toolkit/array";
import type { ChatSources } from "../chatSources";
import { notFollowed } from "../declined";
import { holds, isOf, type Tag } from "./meaning";
import { FAULTS, touches, type Placed, type Rule } from "./placed";
import { SENSES } from "./senses";
import type { Token } from "./tokens";

/** These stand between words without parting them. */
const ASIDES: Tag[] = [
  "us",
  "overall",
  "there",
  "lately",
  "loose",
  "choice",
  "allDay",
  "sameDays",
  "total",
  "hours",
  "mended",
  "served",
  "car",
  "ticket",
];

const isVisit = (tag?: Tag) =>
  tag === "noun:inspection" || tag === "noun:score" || tag === "noun:grade";

/** How words group, count, compare and deny each other. */
const RULES: Rule[] = [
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
  return [
    ...asides,
    ...[...SENSES, ...RULES].reduce((all, rule) => applied(all, rule, sources), others),
  ];
}
