import { notFollowed } from "../declined";
import { betterEnd, opposite, type Direction, type Measure, type Subject } from "../query";
import type { Order } from "../reading/meaning";
import type { Clues } from "./clues";

/** Words that fit only the amounts of certain subjects. */
const OF_AMOUNTS: Partial<Record<Order, [Direction, ...Subject[]]>> = {
  slowest: ["highest", "timings", "actions"],
  longest: ["highest", "timings", "actions"],
  fastest: ["lowest", "timings", "actions"],
  shortest: ["lowest", "timings", "actions"],
  warmest: ["highest", "readings"],
  coldest: ["lowest", "readings"],
};

const bestEnd = (measure: Measure) => betterEnd(measure) ?? notFollowed();

function endOf(order: Order, measure: Measure): Direction {
  const [end, ...subjects] = OF_AMOUNTS[order] ?? [];
  if (end)
    return subjects.some((each) => each === measure.subject) && measure.stat === "mean"
      ? end
      : notFollowed();
  if (order === "best") return bestEnd(measure);
  if (order === "worst") return opposite(bestEnd(measure));
  if (order === "top") return measure.stat === "mean" ? bestEnd(measure) : "highest";
  if (order === "latest" || order === "earliest") return notFollowed();
  return order === "most" || order === "highest" ? "highest" : "lowest";
}

/** The end of the figure that is asked for first. In "top 3 worst", "top" adds nothing. */
export function firstEnd(clues: Clues, measure: Measure): Direction | undefined {
  const orders = clues.takeAll("order");
  clues.take("vague", "comparative");
  const telling = orders.length > 1 ? orders.filter((order) => order !== "top") : orders;
  return telling.map((order) => endOf(order, measure))[0];
}

/** The way in which the figure is asked to have moved. */
export function wayMoved(clues: Clues, measure: Measure): Direction | undefined {
  const ways = clues.takeAll("change").filter((way) => way !== "any" && way !== "trend");
  const [way, another] = ways;
  if (!way) return clues.has("comparative") ? firstEnd(clues, measure) : undefined;
  // "Improved the most" and "the biggest drop" only ask for the usual order.
  clues.take(
    "order:most",
    "order:top",
    "order:fastest",
    "order:worst",
    "order:best",
    "comparative",
  );
  if (another) return undefined;
  if (way === "up" || way === "down") return way === "up" ? "highest" : "lowest";
  return way === "better" ? bestEnd(measure) : opposite(bestEnd(measure));
}
