import { say } from "../../coach/phrase";
import { dateText } from "../../calendar";
import { rangeText } from "../../reportFilter";
import type { DateRange } from "../../reports/period";
import { notRecorded } from "../declined";
import type { Query, Scope } from "../query";
import type { Answer } from "./answer";
import { changeAnswer } from "./change";
import type { Desk } from "./desk";
import { episodesAnswer } from "./episodes";
import { groupsAnswer } from "./groups";
import { storesText } from "./labels";
import { overviewAnswer } from "./overview";
import { whyAnswer } from "./reasons";
import { figureAnswer, recordAnswer, recordsAnswer } from "./records";
import { prioritiesAnswer, riskAnswer } from "./risks";
import { setUpAnswer } from "./setUp";
import { versusAnswer } from "./versus";

/** An earlier question may name a store that is no longer the asker's. */
export function requireAskersStores({ facets }: Scope, desk: Desk): void {
  if (facets.store?.flat().some((id) => !desk.stores.has(id))) notRecorded();
}

export function storesAndDates(scope: Scope, ranges: DateRange[], desk: Desk) {
  const dates = ranges.map((range) => rangeText(range, desk.today)).join(", against ");
  return say`${storesText(scope, desk)} · ${dates || `as of ${dateText(desk.today)}`}`;
}

export async function answerOf(query: Query, desk: Desk): Promise<Answer> {
  requireAskersStores(query, desk);
  switch (query.form) {
    case "figure":
      return figureAnswer(query, desk);
    case "episodes":
      return episodesAnswer(query, desk);
    case "groups":
      return groupsAnswer(query, desk);
    case "record":
      return recordAnswer(query, desk);
    case "records":
      return recordsAnswer(query, desk);
    case "change":
      return changeAnswer(query, desk);
    case "why":
      return query.versus ? versusAnswer(query, desk) : whyAnswer(query, desk);
    case "overview":
      return overviewAnswer(query, desk);
    case "risk":
      return riskAnswer(query, desk);
    case "priorities":
      return prioritiesAnswer(query, desk);
    default:
      return setUpAnswer(query, desk);
  }
}
