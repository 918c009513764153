import { phraseAt, type Phrases } from "./lexicon";
import { holds } from "./meaning";
import { periodAt } from "./periods";
import { wordsIn } from "./words";

const WE_WILL = "(?:so |hi |hey )?(?:(?:i|we) )?(?:am |are |will )?(?:be )?";
const CALLING_AT =
  "visiting|inspecting|meeting(?: with)?|seeing|calling|talking (?:to|with)|(?:going|heading|headed|driving|off) (?:over |out )?to(?: visit| inspect| be at)?|(?:stopping|dropping|swinging) by|(?:pulling|walking) into|(?:have )?(?:got )?a (?:1:1|1 on 1|meeting|call) with|(?<=(?:i|we|am|are|be) )at";
const QUESTION = "(?:what|which|where|who|how|why|any|anything|is|are|give|show|brief) .+";
const ON_ARRIVAL =
  "(?:when|before) (?:i|we) (?:visit|inspect|go to|get to)|(?:on|for|during|before) (?:my|our) (?:next )?(?:visit|trip) (?:to|at)";

const PLANS = [
  new RegExp(`^${WE_WILL}(?:${CALLING_AT}) (?<visit>.+?) (?<question>${QUESTION})$`),
  new RegExp(`^(?<question>.+ should .+) (?:${ON_ARRIVAL}) (?<visit>.+)$`),
];
const VAGUE_TIME =
  /^(on|in|the|this|later|soon|morning|afternoon|evening|night|tonight|\d+|minutes)$/;

export const PLAN_WORDS = wordsIn([...PLANS, VAGUE_TIME]);

function undated(words: string[], today: string): string[] {
  const [first] = words;
  if (!first) return [];
  const skipped = periodAt(words, today)?.length ?? Number(VAGUE_TIME.test(first));
  return skipped
    ? undated(words.slice(skipped), today)
    : [first, ...undated(words.slice(1), today)];
}

/** Whether these words begin with a store's name, a person's or neither. */
function kindNamed(words: string[], names: Phrases) {
  const [tag] = phraseAt(words, names)?.tags ?? [];
  return holds(tag, "facet") ? tag.facet : holds(tag, "unsure") && tag.unsure;
}

/** In "I'm visiting Elm on Friday, what's overdue?", Friday dates the visit and not the records. */
export function withoutPlannedVisit(words: string[], names: Phrases, today: string): string[] {
  const text = words.join(" ");
  const { visit, question } = PLANS.map((plan) => plan.exec(text)).find(Boolean)?.groups ?? {};
  if (!visit || !question) return words;
  const [place, asked] = [undated(visit.split(" "), today), question.split(" ")];
  const kind = kindNamed(place, names);
  const namesAnother = asked.some((_, at) => kindNamed(asked.slice(at), names) === kind);
  return kind && !namesAnother ? [...asked, "at", ...place] : words;
}
