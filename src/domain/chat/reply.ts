import { differenceWith } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import type { FactSection } from "../coach/fact";
import { listed, quoted, say, type Phrase } from "../coach/phrase";
import { UNITS } from "../temperature";
import { paragraph, type Answer } from "./answering/answer";
import { answerOf, storesAndDates } from "./answering/answerOf";
import { deskOf, type Desk } from "./answering/desk";
import { remark } from "./answering/figureText";
import { otherReadings } from "./answering/otherReadings";
import { STARTER_PROMPTS } from "./chatCall";
import type { ChatSources } from "./chatSources";
import { Declined, notFollowed, notKnown } from "./declined";
import { promptsAfter } from "./prompts";
import type { Query } from "./query";
import { isYes, offerOf, whichOne } from "./questionsBack";
import { emptyMeaning, holds, type Meaning } from "./reading/meaning";
import { meaningOf } from "./reading/meaningOf";
import { strangeWordsOf, tokensOf } from "./reading/tokens";
import { wordsOf } from "./reading/words";
import { horizonOf } from "./understanding/dates";
import { isInDoubt, type Reading } from "./understanding/doubts";
import { readingsOf } from "./understanding/followUp";
import { aboutTheRecord } from "./understanding/oneRecord";
import { rivalMeanings } from "./understanding/rivals";
import { scopeAfter, threadAfter, type Thread } from "./understanding/thread";
import { understand } from "./understanding/understand";

const MOST_CLAUSES = 3;
const CLAUSE_BREAK =
  /\?+\s+(?=\w)|(?<=\w\s+\w+),?\s+(?=and (?:why|which|who|when|where|what|how)\b)/i;

const BY_ZONE = paragraph(
  remark(say`A store has a timezone and no city, so this goes by timezone.`),
);

export interface Reply {
  outcome: "answered" | "asked" | "offered" | "declined";
  sections: FactSection[];
  /** The stores and dates that an answer used. */
  footer?: Phrase;
  prompts: string[];
  strangeWords: string[];
  thread: Thread | null;
}

/** The first reading that makes a whole query. */
function firstUnderstood([meaning, ...others]: Meaning[], desk: Desk): Omit<Reading, "said"> {
  if (!meaning) notFollowed();
  try {
    return { meaning, query: understand(meaning, desk.sources, desk) };
  } catch (error) {
    if (!(error instanceof Declined) || error.help.awaitsReply || others.length === 0) throw error;
    return firstUnderstood(others, desk);
  }
}

function answered(query: Query, { sections, ranges }: Answer, thread: Thread, desk: Desk): Reply {
  return {
    ...{ outcome: "answered", sections, strangeWords: [], thread },
    footer: storesAndDates(query, ranges, desk),
    prompts: promptsAfter(query, desk.stores.size > 1),
  };
}

async function replyToReading(reading: Reading, earlier: Thread | null, desk: Desk) {
  const { said, meaning, query } = reading;
  const answer = await answerOf(query, desk);
  const thread = threadAfter(earlier, reading, answer);
  const sections = [
    ...answer.sections,
    ...(said.marks.includes("byZone") ? [BY_ZONE] : []),
    ...(await otherReadings(rivalMeanings(meaning, thread.rivals), { query, answer }, desk)),
  ];
  return answered(query, { ...answer, sections }, thread, desk);
}

/** The last line owns up to each mended word. It holds neither what was typed nor a person's name. */
function withMends(reply: Reply, mends: string[], { sources }: Desk): Reply {
  if (!reply.footer || mends.length === 0) return reply;
  const ofPeople = sources.people.flatMap(({ displayName }) => wordsOf(displayName));
  const taken = mends.map((word) => (ofPeople.includes(word) ? "the name above" : quoted(word)));
  return { ...reply, footer: say`${reply.footer} · spelling taken as ${listed(taken)}` };
}

function inUnitAsked({ marks }: Meaning, desk: Desk): Desk {
  const unit = UNITS.find((each) => marks.includes(`in${each}`)) ?? desk.sources.unit;
  return { ...desk, sources: { ...desk.sources, unit } };
}

function unanswered(
  { says, help }: Declined,
  earlier: Thread | null,
  scope: Meaning,
  asked?: Meaning,
): Reply {
  const { prompts = STARTER_PROMPTS.slice(0, 3), strangeWords = [], awaitsReply } = help;
  const focus = pick({ ...earlier?.focus, ...earlier?.meaning.facets, ...asked?.facets }, [
    "store",
  ]);
  return {
    ...{ outcome: awaitsReply ? "asked" : "declined", prompts, strangeWords },
    sections: [paragraph(remark(says))],
    thread:
      awaitsReply && asked
        ? { meaning: asked, focus, awaitsReply }
        : { meaning: scope, focus: {}, declined: true },
  };
}

async function replyToClause(text: string, earlier: Thread | null, usual: Desk): Promise<Reply> {
  let asked: Meaning | undefined;
  let strangeWords: string[] = [];
  let scope = emptyMeaning();
  try {
    if (earlier?.offered && isYes(text)) {
      const [said, desk] = [earlier.offered, inUnitAsked(earlier.offered, usual)];
      return await replyToReading({ said, ...firstUnderstood([said], desk) }, null, desk);
    }
    const { tokens, mends } = await tokensOf(text, usual.sources, usual.today);
    scope = scopeAfter(tokens, earlier);
    const said = meaningOf(tokens, usual.sources);
    strangeWords = strangeWordsOf(tokens);
    const desk = inUnitAsked(said, usual);
    const [unsure, alsoUnsure] = tokens
      .flatMap(({ tags }) => tags ?? [])
      .filter((tag) => holds(tag, "unsure"));
    if (alsoUnsure || (unsure && strangeWords.length > 0)) notFollowed();
    if (unsure)
      said.facets[unsure.unsure] = said.facets[unsure.unsure] ? notFollowed() : [unsure.values];
    const aside = strangeWords.length === 0 && earlier && aboutTheRecord(said, earlier);
    if (aside)
      return withMends(answered(aside, await answerOf(aside, desk), earlier, desk), mends, desk);

    asked = said;
    const readings = readingsOf(said, earlier, desk.today);
    asked = readings[0] ?? asked;
    if (unsure) return whichOne(unsure.unsure, unsure.values, asked, desk);

    const reading = { said, ...firstUnderstood(readings, desk) };
    asked = reading.meaning;
    if (strangeWords.length > 0 || isInDoubt(reading, earlier))
      return offerOf(reading, strangeWords, earlier, desk);
    return withMends(await replyToReading(reading, earlier, desk), mends, desk);
  } catch (error) {
    if (!(error instanceof Declined)) throw error;
    return unanswered(
      strangeWords.length > 0 ? notKnown(strangeWords) : error,
      earlier,
      scope,
      asked,
    );
  }
}

const linesOf = ({ sections }: Reply) =>
  sections.flatMap(({ facts }) => facts.map(({ says }) => says));

/** The facts that answer a question. "Which is worst, and why?" is a question and its follow-up. */
export async function replyTo(
  question: string,
  earlier: Thread | null,
  sources: ChatSources,
): Promise<Reply> {
  const desk = deskOf(sources, horizonOf(sources));
  const clauses = question.split(CLAUSE_BREAK);
  const [first = "", ...rest] = clauses.length > MOST_CLAUSES ? [question] : clauses;
  let reply = await replyToClause(first, earlier, desk);
  for (const clause of rest) {
    if (reply.outcome !== "answered") break;
    const next = await replyToClause(clause, reply.thread, desk);
    if (next.outcome !== "answered") return next;
    const isNew = differenceWith(linesOf(next), linesOf(reply), isEqual).length > 0;
    const footer = paragraph(!isEqual(next.footer, reply.footer) && remark(reply.footer ?? []));
    reply = isNew
      ? { ...next, sections: [...reply.sections, footer, ...next.sections] }
      : { ...reply, thread: next.thread };
  }
  return reply;
}
