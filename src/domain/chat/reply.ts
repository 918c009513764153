import { compact, differenceWith } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { dateText } from "../calendar";
import type { FactSection } from "../coach/fact";
import { data, listed, quoted, say, type Phrase } from "../coach/phrase";
import { rangeText } from "../reportFilter";
import { UNITS } from "../temperature";
import { listOfFirst, paragraph, type Answer } from "./answering/answer";
import { changeAnswer } from "./answering/change";
import { deskOf, type Desk } from "./answering/desk";
import { episodesAnswer } from "./answering/episodes";
import { remark } from "./answering/figureText";
import { groupsAnswer } from "./answering/groups";
import { labelOf, storesText } from "./answering/labels";
import { overviewAnswer } from "./answering/overview";
import { whyAnswer } from "./answering/reasons";
import { figureAnswer, recordAnswer, recordsAnswer } from "./answering/records";
import { prioritiesAnswer, riskAnswer } from "./answering/risks";
import { setUpAnswer } from "./answering/setUp";
import { STARTER_PROMPTS } from "./chatCall";
import type { ChatSources } from "./chatSources";
import { Declined, notFollowed, notRecorded } from "./declined";
import { promptsAfter } from "./prompts";
import type { Dimension, Query } from "./query";
import { emptyMeaning, holds, type Meaning } from "./reading/meaning";
import { meaningOf } from "./reading/meaningOf";
import { tokensOf } from "./reading/tokens";
import { wordsOf } from "./reading/words";
import { allTime, horizonOf } from "./understanding/dates";
import { readingsOf } from "./understanding/followUp";
import { aboutTheRecord } from "./understanding/oneRecord";
import { threadAfter, type Thread } from "./understanding/thread";
import { understand } from "./understanding/understand";

const MOST_CHOICES = 6;
const MOST_CLAUSES = 3;
const CLAUSE_BREAK =
  /\?+\s+(?=\w)|(?<=\w\s+\w+),?\s+(?=and (?:why|which|who|when|where|what|how)\b)/i;

const BY_ZONE = paragraph(
  remark(say`A store has a timezone and no city, so this goes by timezone.`),
);

export interface Reply {
  outcome: "answered" | "asked" | "declined";
  sections: FactSection[];
  /** The stores and dates that an answer used. */
  footer?: Phrase;
  prompts: string[];
  strangeWords: string[];
  thread: Thread | null;
}

async function answerOf(query: Query, desk: Desk): Promise<Answer> {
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
      return whyAnswer(query, desk);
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

/** The first reading that makes a whole query. */
function firstUnderstood(
  [meaning, ...others]: Meaning[],
  desk: Desk,
): { meaning: Meaning; query: Query } {
  if (!meaning) notFollowed();
  try {
    return { meaning, query: understand(meaning, desk.sources, desk) };
  } catch (error) {
    if (!(error instanceof Declined) || error.help.awaitsReply || others.length === 0) throw error;
    return firstUnderstood(others, desk);
  }
}

function whichOne(dimension: Dimension, keys: string[], meaning: Meaning, desk: Desk): Reply {
  const codeOf = (key: string) => desk.stores.get(key)?.code;
  const choice = (key: string) => {
    const code = codeOf(key);
    return remark(
      say`${labelOf(dimension, key, { range: allTime(desk) }, desk)}${code ? say` (${data(code)})` : ""}`,
    );
  };
  // A prompt is stored as text, so none is offered for a person.
  const promptFor = (key: string) =>
    ({ store: `Store ${codeOf(key)}`, item: desk.items.get(key)?.text, equipment: key })[
      dimension as string
    ];
  return {
    outcome: "asked",
    sections: [
      paragraph(remark(say`Which one do you mean?`)),
      ...listOfFirst(keys, choice, { most: MOST_CHOICES }),
    ],
    prompts: compact(keys.slice(0, MOST_CHOICES).map(promptFor)),
    strangeWords: [],
    thread: { meaning, focus: {}, awaitsReply: true },
  };
}

async function answered(
  query: Query,
  desk: Desk,
  threadOf: (answer: Answer) => Thread,
): Promise<Reply> {
  // An earlier question may name a store that is no longer the asker's.
  if (query.facets.store?.flat().some((id) => !desk.stores.has(id))) notRecorded();
  const answer = await answerOf(query, desk);
  const dates = answer.ranges.map((range) => rangeText(range, desk.today)).join(", against ");
  return {
    ...{ outcome: "answered", sections: answer.sections, strangeWords: [] },
    footer: say`${storesText(query, desk)} · ${dates || `as of ${dateText(desk.today)}`}`,
    prompts: promptsAfter(query, desk.stores.size > 1),
    thread: threadOf(answer),
  };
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

async function replyToClause(text: string, earlier: Thread | null, usual: Desk): Promise<Reply> {
  let asked: Meaning | undefined;
  try {
    const { tokens, mends } = await tokensOf(text, usual.sources, usual.today);
    const said = meaningOf(tokens, usual.sources);
    const desk = inUnitAsked(said, usual);
    const [unsure, alsoUnsure] = tokens
      .flatMap(({ tags }) => tags ?? [])
      .filter((tag) => holds(tag, "unsure"));
    if (alsoUnsure) notFollowed();
    if (unsure)
      said.facets[unsure.unsure] = said.facets[unsure.unsure] ? notFollowed() : [unsure.values];
    const aside = earlier && aboutTheRecord(said, earlier);
    if (aside) return withMends(await answered(aside, desk, () => earlier), mends, desk);

    asked = said;
    const readings = readingsOf(said, earlier, desk.today);
    asked = readings[0] ?? asked;
    if (unsure) return whichOne(unsure.unsure, unsure.values, asked, desk);

    const { meaning, query } = firstUnderstood(readings, desk);
    asked = meaning;
    const reply = await answered(query, desk, (answer) =>
      threadAfter(earlier, { said, meaning, query }, answer),
    );
    if (said.marks.includes("byZone")) reply.sections.push(BY_ZONE);
    return withMends(reply, mends, desk);
  } catch (error) {
    if (!(error instanceof Declined)) throw error;
    const { prompts = STARTER_PROMPTS.slice(0, 3), strangeWords = [], awaitsReply } = error.help;
    const focus = pick({ ...earlier?.focus, ...earlier?.meaning.facets, ...asked?.facets }, [
      "store",
    ]);
    return {
      ...{ outcome: awaitsReply ? "asked" : "declined", prompts, strangeWords },
      sections: [paragraph(remark(error.says))],
      thread:
        awaitsReply && asked
          ? { meaning: asked, focus, awaitsReply }
          : { meaning: emptyMeaning(), focus, declined: true },
    };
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
