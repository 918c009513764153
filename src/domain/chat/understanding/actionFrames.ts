import { addDays } from "../../calendar";
import { isWithin } from "../../reports/period";
import { Declined, notFollowed } from "../declined";
import { hasCondition, type Condition, type Measure, type State } from "../query";
import type { Clues } from "./clues";
import { datesOf, type Dates, type Horizon } from "./dates";

type Framing = Pick<Measure, "frame" | "clock" | "byRaiser" | "conditions"> & { dates: Dates };

function onlyKnownNow(): never {
  throw new Declined(
    "I can’t answer that for past dates: open and overdue actions are known only as they stand now.",
    {
      prompts: [
        "How many actions are overdue?",
        "How many actions raised last month are still open?",
      ],
    },
  );
}

/** The one kind of period that may lie ahead. */
function dueDates(clues: Clues, { today, firstDay }: Horizon): Dates {
  const [period, another] = clues.takePart("periods");
  if (!period || another) notFollowed();
  const shift = period.recurs && period.to < today && !clues.has("past") ? 7 : 0;
  const from = clues.take("dueBy") ? firstDay : addDays(period.from, shift);
  return { range: { from, to: addDays(period.to, shift) }, given: true };
}

export const asksHowLong = (clues: Clues) =>
  clues.has(
    "stat:duration",
    "noun:time",
    "order:fastest",
    "order:slowest",
    "order:longest",
    "order:shortest",
  );

/** Which actions a question means: those that stand open, or those that reached a step in its dates. */
export function frameActions(said: Condition[], clues: Clues, horizon: Horizon): Framing {
  const has = (state: State, negated = false) => hasCondition(said, state, negated);
  const without = (...states: State[]) => said.filter(({ state }) => !states.includes(state));
  const isDated = clues.meaning.periods.length > 0;
  const byRaiser = clues.has("raised") && !clues.has("assigned");
  const isCohort = clues.take("raised") || (clues.take("assigned") && isDated);
  clues.take("assigned", "now");

  // Actions are never picked by the day on which they were acknowledged or reopened.
  const isOfStep = has("acknowledged") || has("reopened");
  if (isOfStep && clues.has("ask:when", "order:latest", "order:earliest")) notFollowed();
  if (clues.take("due") && isDated) {
    const dates = dueDates(clues, horizon);
    const isAhead = dates.range.to >= horizon.today && said.length === 0;
    return { frame: "due", dates, conditions: isAhead ? [{ state: "done", negated: true }] : said };
  }
  const dates = datesOf(clues, horizon);
  const isShare = clues.has("stat:rate", "order:best", "order:worst");
  const raised: Framing = { frame: "raised", clock: "toDone", byRaiser, dates, conditions: said };
  if (has("done") && has("overdue")) {
    const conditions: Condition[] = [...without("done", "overdue"), { state: "doneLate" }];
    return { ...raised, frame: isCohort ? "raised" : "done", conditions };
  }
  if (isCohort || clues.has("by:status")) return raised;

  const isTimed = asksHowLong(clues) && !has("done", true) && !has("overdue");
  if (isTimed)
    return without("done", "critical").length > 0
      ? notFollowed()
      : { ...raised, conditions: without("done") };

  const isBare =
    without("critical").length === 0 &&
    !dates.given &&
    !clues.has("past", "by:week", "by:month", "by:day");
  const isOpen =
    has("done", true) ||
    has("overdue") ||
    has("overdue", true) ||
    (has("acknowledged", true) && !isDated);
  if (isOpen || isBare || has("verified", true)) {
    if (!isWithin(horizon.today, dates.range) || dates.against || clues.hasAny("change"))
      onlyKnownNow();
    if (has("verified", true))
      return { frame: "unverified", dates, conditions: without("verified", "done") };
    if (has("done")) notFollowed();
    const isJudged = isBare && clues.has("order:best", "order:worst");
    const clock = has("overdue") && !clues.has("noun:age") ? "lateness" : "age";
    return {
      frame: "open",
      clock,
      dates,
      conditions: isJudged ? [...said, { state: "overdue" }] : without("done"),
    };
  }
  if (has("onTime") || has("onTime", true))
    return { ...raised, frame: "done", conditions: without("done") };
  if (has("verified") && !isShare) {
    // The person could be who did it, or who verified it.
    if (clues.touches("person") || clues.has("ask:who", "me")) notFollowed();
    return { ...raised, frame: "verified", conditions: without("verified", "done") };
  }
  return has("done") && !isShare
    ? { ...raised, frame: "done", conditions: without("done") }
    : raised;
}
