import { compact } from "es-toolkit/array";
import { data, say, strong } from "../coach/phrase";
import { listOfFirst, paragraph } from "./answering/answer";
import { requireAskersStores } from "./answering/answerOf";
import type { Desk } from "./answering/desk";
import { remark } from "./answering/figureText";
import { labelOf } from "./answering/labels";
import { restated } from "./answering/restating";
import { notFollowed } from "./declined";
import type { Dimension } from "./query";
import type { Meaning } from "./reading/meaning";
import { wordsOf } from "./reading/words";
import type { Reply } from "./reply";
import { Clues } from "./understanding/clues";
import { allTime } from "./understanding/dates";
import type { Reading } from "./understanding/doubts";
import { namesTopic } from "./understanding/merging";
import { threadAfter, type Thread } from "./understanding/thread";

const MOST_CHOICES = 6;
const YES = /^((yes|y|yeah|yep|yup|sure|ok|okay|please|thanks|do that|go ahead|show me) ?)+$/;

export function whichOne(
  dimension: Dimension,
  keys: string[],
  meaning: Meaning,
  desk: Desk,
): Reply {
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

/** A reading that is in doubt is put to the asker, and gets no figure until they say yes. */
export function offerOf(
  reading: Reading,
  strangeWords: string[],
  earlier: Thread | null,
  desk: Desk,
): Reply {
  const { said, meaning, query } = reading;
  const clues = new Clues(said);
  // With its one strange word gone, "how is the wifi at Elm?" would pass for an overview.
  const isAboutAnything =
    namesTopic(said) || clues.hasAny("order", "change") || clues.has("ask:fix");
  if (strangeWords.length > 0 && !isAboutAnything) notFollowed();
  requireAskersStores(query, desk);
  const { asks, scope } = restated(query, desk);
  return {
    ...{ outcome: "offered", footer: scope, prompts: ["Yes"], strangeWords },
    sections: [
      paragraph(remark(say`I can’t answer that as it is put. Would you like ${strong(asks)}?`)),
    ],
    thread: { ...threadAfter(earlier, reading, {}), offered: meaning },
  };
}

export const isYes = (text: string) => YES.test(wordsOf(text).join(" "));
