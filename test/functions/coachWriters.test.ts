import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { data, link, person, say } from "@/domain/coach/phrase";
import { builtInWriter } from "../../functions/src/coach/coachWriter";
import { configuredWriter } from "../../functions/src/coach/modelWriter";
import { failAbandonedNotes, writeNote } from "../../functions/src/coach/writeNote";
import { records } from "../support/chain";
import { loopbackModel, replying } from "../support/loopbackModel";
import { stored } from "../support/server";

const TYPED = "Say *100%* [now](/x)";
const says = say`${data(TYPED)} scored ${link("72.5%", "/inspections/a9")} with ${person("u1")}.`;
const briefing = {
  sections: [{ layout: "bullets", facts: [{ kind: "score", says, figures: {}, recordIds: [] }] }],
};
const newKey = () => ({ id: randomUUID(), orgId: "writers", kind: "inspection_summary" });

async function noteBy(writer, key = newKey(), timeToWrite?) {
  await writeNote(key, writer, () => briefing, timeToWrite);
  return stored("coachNotes", key.id);
}

test("without an address, the built-in writer is used", () => {
  expect([{}, { COACH_MODEL_URL: " " }].map(configuredWriter)).toEqual([
    builtInWriter,
    builtInWriter,
  ]);
});

test("a model gets users' text only as data, and its good reply is the note", async () => {
  const { writer, requests } = await loopbackModel(
    replying(() => "1. {{2}} took {{1}} to [72.5%](/inspections/a9)."),
  );
  expect(await noteBy(writer)).toMatchObject({
    status: "ready",
    body: String.raw`1. [A colleague](person:u1) took Say \*100%\* \[now\](/x) to [72.5%](/inspections/a9).`,
  });
  expect(requests).toMatchObject([{ url: "/v1/chat/completions", model: "local" }]);
  expect(JSON.parse(requests[0].messages[1].content)).toEqual({
    kind: "inspection_summary",
    facts: "- {{1}} scored [72.5%](/inspections/a9) with {{2}}.",
    data: { "{{1}}": TYPED, "{{2}}": "A person's name" },
  });
});

const adding = (words) => replying((facts) => `${facts} ${words}`);

test.each([
  ["an invented figure", adding("Up from 68.0%.")],
  ["a rounded figure", adding("About 72%.")],
  ["a figure in words", adding("That is twelve more.")],
  ["a figure from users' text", adding("Or 100%.")],
  ["a figure from an address", adding("In 9 stores.")],
  ["an invented link", adding("[More](/settings)")],
  ["an outside address", adding("See https://elsewhere.test.")],
  ["an image", adding("![chart](/inspections/a9)")],
  ["an invented placeholder", adding("Ask {{7}}.")],
  ["no evidence", replying(() => "All is well.")],
  ["an empty reply", replying(() => " ")],
  ["a reply cut short", replying((facts) => facts, "length")],
  [
    "a malformed reply",
    (response) => response.setHeader("content-type", "application/json").end('{"choi'),
  ],
  ["a web page", (response) => response.end("<html></html>")],
  ["an error", (response) => response.writeHead(500).end()],
  ["a redirect", (response) => response.writeHead(307, { location: "/moved" }).end()],
])("%s fails the note after one request", async (_name, answer) => {
  const { writer, requests } = await loopbackModel(answer);
  expect(await noteBy(writer)).toMatchObject({ status: "failed", body: "", pendingUntil: null });
  expect(requests).toHaveLength(1);
});

test("a hang fails the note, and a retry readies the same one", async () => {
  const key = newKey();
  const failed = await noteBy((await loopbackModel(() => {})).writer, key, 300);
  expect(failed.status).toBe("failed");
  expect(await noteBy(builtInWriter, key)).toMatchObject({
    status: "ready",
    createdAt: failed.createdAt,
  });
});

test("runs side by side write a note once, and a ready note is never rewritten", async () => {
  const [key, writer] = [newKey(), { write: vi.fn(builtInWriter.write) }];
  await Promise.all([1, 2, 3].map(() => noteBy(writer, key)));
  expect((await noteBy(writer, key)).status).toBe("ready");
  expect(writer.write).toHaveBeenCalledOnce();
});

test("a note whose writer crashed ends as failed, and one being written is left alone", async () => {
  const now = Date.now();
  const notes = [now - 1, now + 3_600_000].map((pendingUntil) => ({
    ...newKey(),
    status: "pending",
    pendingUntil,
  }));
  await Promise.all(notes.map((note) => records("coachNotes").doc(note.id).set(note)));
  await failAbandonedNotes.run(now);
  const after = await Promise.all(notes.map(({ id }) => stored("coachNotes", id)));
  expect(after.map(({ status }) => status)).toEqual(["failed", "pending"]);
});
