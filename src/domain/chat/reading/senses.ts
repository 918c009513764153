import { notFollowed } from "../declined";
import { holds, isOf, type Tag } from "./meaning";
import { FAULTS, touches, type Placed, type Rule } from "./placed";

const AMONG_OTHERS: Tag[] = ["rank", "compare", "peers", "except", "ask:fix"];
const ONE_RECORD =
  /(inspection|audit|visit|reading|temp|flag|action|task|batch|check|checklist|car|ticket|timing)$/;
const VERB_WITH_PARTICLE =
  /^(add|check|clean|clear|clos|cook|cool|cover|fak|finish|fix|gave|get|giv|got|hold|keep|kept|log|look|made|mak|mark|meet|met|open|ran|run|serv|slip|tak|took|walk)(es?|[gnpt]?(ed|en|ing))?$/;

/** Which of its senses a word has, going by its neighbours. */
export const SENSES: Rule[] = [
  // "came back out of range", "came back with a D"
  ({ tag, after }, { ahead: [next] }) => {
    if (!holds(tag, "state") || tag.state !== "cameBack" || tag.negated) return;
    const isResult = next?.text === after && (holds(next.tag, "state") || holds(next.tag, "bound"));
    return isResult || /^(as|with)$/.test(after) ? [] : undefined;
  },
  // "Are flags up?" asks for a trend, and "who made up readings?" does not.
  ({ text, before }) =>
    /^(up|down)$/.test(text) && VERB_WITH_PARTICLE.test(before) ? notFollowed() : undefined,
  // Whoever "drops the checklist" moves no figure.
  ({ tag, after }, { ahead: [next] }) =>
    /^change:(up|down|worse)/.test(String(tag)) &&
    /^(the|their|its|an?)$/.test(after) &&
    !isOf(next?.tag, "order") &&
    next?.tag !== "noun:score"
      ? notFollowed()
      : undefined,
  // "Elm is behind Riverside"
  ({ text, after }, { ahead: [next] }) =>
    text === "behind" &&
    next?.text === after &&
    holds(next.tag, "facet") &&
    next.tag.facet === "store"
      ? ["order:worst", "comparative", "compare"]
      : undefined,
  // Actions "raised for Rick" are his, and those "raised for the freezer" are not assigned to it.
  ({ tag, text }, { ahead: [next] }) => {
    const isOfPerson =
      next?.tag === "me" ||
      next?.tag === "refer:person" ||
      (holds(next?.tag, "facet") && next.tag.facet === "person");
    return tag === "assigned" && /^(raised|created|opened) /.test(text) && !isOfPerson
      ? ["raised"]
      : undefined;
  },
  // "Which night?" asks for a day.
  ({ tag, text, before }) => {
    if (!/^(which|what)$/.test(before) || !/^(night|morning|evening)s?$/.test(text)) return;
    return holds(tag, "facet") ? ["by:day"] : undefined;
  },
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
  // "an action for it"
  ({ tag, before }, { behind }) =>
    tag === "refer:thing" &&
    /\b(for|on|about)$/.test(before) &&
    behind.some((each) => each.tag === "noun:action")
      ? [tag, "forIt"]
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
  ({ tag, text }, { ahead }, sources) => {
    const named = ahead.filter((each) => holds(each.tag, "facet") && each.tag.facet === "store");
    const isOfDates = (each: Placed) =>
      each.tag === "compare" && ahead.some(({ tag }) => holds(tag, "period"));
    const isAmongOthers = ahead.some((each) => AMONG_OTHERS.includes(each.tag) && !isOfDates(each));
    return tag === "by:store" &&
      text === "where" &&
      (named.length || sources.stores.length) === 1 &&
      !isAmongOthers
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
];
