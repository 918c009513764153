import { quoted, say } from "../../coach/phrase";
import { answerId } from "../../inspection";
import { excerpt } from "../../lastFail";
import { LONGEST_LIST } from "./answer";
import type { Desk } from "./desk";
import type { Entry } from "./entry";

/** Answers, with the start of the inspector's note on each fail that a list shows. */
export async function withNotes(entries: Entry[], { sources }: Desk): Promise<Entry[]> {
  const idOf = ({ id, keys }: Entry) => answerId(id, keys.item ?? "");
  const fails = entries.slice(0, LONGEST_LIST).filter(({ states }) => states.failed);
  const answers = await sources.answers(fails.map(idOf));
  return entries.map(({ record, ...entry }) => {
    const note = excerpt(answers.find(({ id }) => id === idOf(entry))?.note ?? null);
    const line = () => say`${record?.line() ?? ""}${note ? say`: ${quoted(note)}` : ""}`;
    return { ...entry, record: record && { ...record, line } };
  });
}
