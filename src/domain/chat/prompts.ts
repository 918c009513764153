import { compact } from "es-toolkit/array";
import { STARTER_PROMPTS } from "./chatCall";
import { standsNow, type Query } from "./query";

/** What a manager might ask after this answer. */
export function promptsAfter(query: Query, severalStores: boolean): string[] {
  if (!("subject" in query)) {
    if (!query.facets.store)
      return STARTER_PROMPTS.slice(query.form === "priorities" ? 1 : 0).slice(0, 3);
    return compact([
      query.form !== "priorities" && "What should I fix first there?",
      "Which items fail most there?",
      "What is overdue there?",
    ]);
  }
  const { form, facets, subject, stat, latestEach, looksBack, frame } = query;
  const isDated =
    !standsNow(query) &&
    !latestEach &&
    !looksBack &&
    frame !== "due" &&
    form !== "change" &&
    form !== "record";
  const isPlain = form === "figure" && !(subject === "readings" && stat === "mean");
  return compact([
    isPlain && isDated && "Why?",
    isPlain && severalStores && !facets.person && "By store",
    isPlain && isDated && "What is the trend?",
    isDated && "And last week?",
    `What should I fix first${facets.store ? " there" : ""}?`,
  ]).slice(0, 4);
}
