import { orderBy } from "es-toolkit/array";
import { dateText } from "../calendar";
import { changeOf } from "../reports/period";
import { gradeFor } from "../scoring";
import { CATEGORIES, CATEGORY_NAMES } from "../template";
import { counted, percentText } from "../wording";
import { CAME_BACK_ADVICE } from "./advice";
import { actionPath, inspectionPath } from "./evidence";
import type { Briefing, Fact } from "./fact";
import { fixFor } from "./fixes";
import { movementText } from "./movement";
import { link, listed, quoted, say, strong, type Phrase } from "./phrase";
import { failuresOf, repeatText, type Failure, type RecentVisits, type Visit } from "./visits";

const FIXES_SHOWN = 5;
const MENDED_NAMED = 2;
const STRONG_FROM = 85;

function standing(visit: Visit, previous: Visit | undefined): Fact {
  const { scorePct, grade } = visit;
  const change = changeOf({ current: scorePct, before: previous?.scorePct ?? null });
  const compared =
    previous && change !== null
      ? say`, ${movementText(change)} ${link(`the ${dateText(previous.date)} visit`, inspectionPath(previous))}.`
      : ". This first visit sets the mark to beat.";
  const earned = gradeFor(scorePct);
  const capped =
    earned === grade ? "" : ` A critical fail took the grade from ${earned} to ${grade}.`;
  return {
    kind: "score",
    says: say`${strong(`${percentText(scorePct)}, grade ${grade}`)}${compared}${capped}`,
    figures: { scorePct, change },
    recordIds: [visit.id, ...(previous ? [previous.id] : [])],
  };
}

function undoneFixes({ cameBack }: RecentVisits): Fact[] {
  const count = cameBack.length;
  if (count === 0) return [];
  const says = strong(`${counted(count, "fix", "fixes")} did not hold.`);
  const recordIds = cameBack.map(({ id }) => id);
  return [{ kind: "cameBack", says, advice: [CAME_BACK_ADVICE], figures: { count }, recordIds }];
}

/** A category with a critical fail is no strength, whatever it scored. */
function strongCategories(visit: Visit, failures: readonly Failure[]): Fact[] {
  const scores = CATEGORIES.flatMap((category) => {
    const scorePct = visit.categoryPcts[category] ?? 0;
    const unsafe = failures.some(({ item }) => item.critical && item.category === category);
    return scorePct > 0 && !unsafe ? { name: CATEGORY_NAMES[category].full, scorePct } : [];
  });
  const [best] = orderBy(scores, ["scorePct"], ["desc"]);
  const standsAlone = Object.keys(visit.categoryPcts).length === 1 && failures.length > 0;
  if (!best || standsAlone) return [];
  const { scorePct } = best;
  const names = listed(scores.filter((each) => each.scorePct === scorePct).map(({ name }) => name));
  const verdict = `${scorePct >= STRONG_FROM ? "led" : "held up best,"} at ${percentText(scorePct)}`;
  const says =
    failures.length === 0
      ? say`Every item that was checked passed. Tell the team today.`
      : say`${names} ${scorePct === 100 ? "passed in full" : verdict}.`;
  return [{ kind: "strength", says, figures: { scorePct }, recordIds: [visit.id] }];
}

function mendedItems({ visits: [visit, previous], items }: RecentVisits): Fact[] {
  if (!visit || !previous) return [];
  const mended = orderBy(
    items.filter(
      ({ id }) => previous.failedItemIds.includes(id) && visit.passedItemIds.includes(id),
    ),
    ["critical", "weight"],
    ["desc"],
  );
  if (mended.length === 0) return [];
  const since = link(
    `${counted(mended.length, "item")} that failed last time`,
    inspectionPath(previous),
  );
  const named = listed(mended.slice(0, MENDED_NAMED).map(({ text }) => quoted(text)));
  return [
    {
      kind: "mended",
      says: say`The team put right ${since}${mended.length > MENDED_NAMED ? ", including" : ":"} ${named}.`,
      figures: { mended: mended.length },
      recordIds: [visit.id, previous.id],
    },
  ];
}

function howItFailed(failure: Failure, visits: readonly Visit[]): Phrase {
  const [, earlier] = failure.failedIn;
  const [, previous] = visits;
  if (failure.undoneFix)
    return say`came back after ${link("its fix", actionPath(failure.undoneFix))}`;
  if (earlier) return say`failed ${link(repeatText(failure, visits), inspectionPath(earlier))}`;
  return previous?.passedItemIds.includes(failure.item.id)
    ? say`slipped since ${link("the last visit", inspectionPath(previous))}`
    : say`failed`;
}

function priorityFix(failure: Failure, visits: readonly Visit[]): Fact {
  const { item, failedIn, risk } = failure;
  return {
    kind: "failedItem",
    says: say`${strong(quoted(item.text))} ${item.critical ? "is critical, and " : ""}${howItFailed(failure, visits)}.`,
    advice: [fixFor(item)],
    risk,
    figures: { fails: failedIn.length, visits: visits.length },
    recordIds: failedIn.map(({ id }) => id),
  };
}

function leftOver(visit: Visit, count: number): Fact[] {
  if (count <= 0) return [];
  const says = say`That leaves ${counted(count, "more failed item")} for when these are done.`;
  return [{ kind: "otherFailures", says, figures: { count }, recordIds: [visit.id] }];
}

/** The facts of the newest visit, set against those before it. */
export function inspectionBriefing(recent: RecentVisits): Briefing {
  const [visit, previous] = recent.visits;
  if (!visit) return { sections: [] };
  const failures = failuresOf(recent);
  return {
    sections: [
      { layout: "paragraph", facts: undoneFixes(recent) },
      { layout: "paragraph", facts: [standing(visit, previous)] },
      {
        heading: "Strengths",
        layout: "bullets",
        facts: [...strongCategories(visit, failures), ...mendedItems(recent)],
      },
      {
        heading: "Priority fixes",
        layout: "numbered",
        facts: failures.map((failure) => priorityFix(failure, recent.visits)),
        most: FIXES_SHOWN,
      },
      { layout: "paragraph", facts: leftOver(visit, failures.length - FIXES_SHOWN) },
    ],
  };
}
