import { say, type Phrase } from "../../coach/phrase";
import type { MeasureQuery, Query, StoreQuery } from "../query";
import { storesAndDates } from "./answerOf";
import type { Desk } from "./desk";
import { figureName, recordsName, valueText } from "./figureText";
import { narrowedText, rangesOf } from "./grouping";
import { GROUP_NOUNS, namesOf } from "./labels";

const DATED: Partial<Record<StoreQuery["form"], string>> = {
  overview: "an overview",
  risk: "which stores are at risk, and why",
  priorities: "what to fix first",
};
const UNDATED: Partial<Record<StoreQuery["form"], string>> = {
  staff: "who works there",
  stores: "a list of the stores",
  managers: "who manages each store",
  targets: "the target times",
  limits: "the safe temperatures",
};

function measureName(query: MeasureQuery, desk: Desk): string {
  const figure = `the ${figureName(query, desk)}`;
  const by = "by" in query && query.by ? `, by ${GROUP_NOUNS[query.by][0]}` : "";
  switch (query.form) {
    case "change":
      return `the change in ${figure}${by}`;
    case "why":
      return `what lies behind ${figure}`;
    case "episodes":
      return "how long equipment was out of range";
    case "records": {
      const end = query.sort === "at" && { highest: "latest", lowest: "earliest" }[query.first];
      return `${query.most ? `the ${end || query.first}` : "a list"} of the ${recordsName(query, desk)}`;
    }
    case "groups": {
      const tests = (query.having ?? []).map(({ is, value }) =>
        typeof value === "number"
          ? `, where it is ${is} ${valueText(value, query, desk)}`
          : `, where it is ${is} the ${value ?? "average"}`,
      );
      return `${figure}${by}${tests.join("")}${query.first ? `, ${query.first} first` : ""}`;
    }
    default:
      return figure;
  }
}

/** A query in the coach's own words, with no figure. */
export function restated(query: Query, desk: Desk): { asks: Phrase; scope: Phrase } {
  if ("subject" in query)
    return {
      asks: say`${measureName(query, desk)}${narrowedText(query, "store", desk)}`,
      scope: storesAndDates(query, rangesOf(query, query.looksBack), desk),
    };
  const people = query.facets.person?.flat();
  const whose = people ? say` (${namesOf("person", people, query, desk)})` : "";
  return {
    asks: say`${DATED[query.form] ?? UNDATED[query.form] ?? ""}${whose}`,
    scope: storesAndDates(query, DATED[query.form] ? [query.range] : [], desk),
  };
}
