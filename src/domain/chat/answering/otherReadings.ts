import { isEqual } from "es-toolkit/predicate";
import type { FactSection } from "../../coach/fact";
import { say, strong } from "../../coach/phrase";
import { rangeText } from "../../reportFilter";
import { unlessDeclined } from "../declined";
import type { Query } from "../query";
import type { Meaning } from "../reading/meaning";
import { understand } from "../understanding/understand";
import { paragraph, type Answer } from "./answer";
import { answerOf } from "./answerOf";
import { storeDaysOf, type Desk } from "./desk";
import { storesText } from "./labels";

/** A line that nobody asked for must not slow the answer: this is a month of 100 stores. */
const MOST_STORE_DAYS = 3000;
/** The forms whose first line is their answer. */
const BRIEF: Query["form"][] = ["figure", "groups", "records", "change", "episodes"];

/** Its first fact, with the next if the first only leads up to it. */
function gistOf({ sections }: Answer) {
  const [lead, next] = sections.flatMap(({ facts }) => facts);
  const leadsUp = String(lead?.says.at(-1)).endsWith(":");
  return lead && next && leadsUp ? { ...next, says: say`${lead.says} ${next.says}.` } : lead;
}

/** A line for each other thing that the question may have meant, where the answer differs. */
export async function otherReadings(
  rivals: Meaning[],
  given: { query: Query; answer: Answer },
  desk: Desk,
): Promise<FactSection[]> {
  async function lineFor(rival: Meaning) {
    const query = understand(rival, desk.sources, desk);
    const storeIds = desk.idsIn(query);
    const isBrief = query.form === given.query.form && BRIEF.includes(query.form);
    if (!isBrief || storeDaysOf({ ...query, storeIds }) > MOST_STORE_DAYS) return null;
    const isSameStores = isEqual(storeIds, desk.idsIn(given.query));
    if (isSameStores && isEqual(query.range, given.answer.ranges[0] ?? query.range)) return null;
    const gist = gistOf(await answerOf(query, desk));
    const stores = query.facets.store ? storesText(query, desk) : "all your stores";
    const instead = isSameStores ? rangeText(query.range, desk.today) : stores;
    return gist && { ...gist, says: say`${strong(say`Or did you mean ${instead}?`)} ${gist.says}` };
  }
  const lines = await Promise.all(rivals.map((rival) => unlessDeclined(lineFor(rival))));
  return lines.map((line) => paragraph(line));
}
