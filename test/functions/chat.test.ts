import { randomUUID } from "node:crypto";
import { collection, doc, getDoc, getDocs, orderBy, query, where } from "firebase/firestore/lite";
import { expect, test } from "vitest";
import { requestDeletion } from "@/domain/access";
import { askCoach, QUESTION_LENGTH } from "@/domain/chat/chatCall";
import { STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { answerQuestion, QUESTIONS } from "../../functions/src/chat";
import { builtInWriter } from "../../functions/src/coach/coachWriter";
import { erasePeople } from "../../functions/src/people/erasure";
import { spendAllowance } from "../../functions/src/platform/rateLimit";
import { completed, manualRaise, reading, submitted, timing } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { loopbackModel } from "../support/loopbackModel";
import { rebuildRollupsOf } from "../support/rollups";
import { stored } from "../support/server";

const asking = (question, followsId = null) => ({
  question,
  followsId,
  requestId: randomUUID(),
  unit: "F",
});
const chatOf = async (chain) =>
  (await chain.all("coachNotes")).filter(({ kind }) => kind === "chat");
const noteFrom = async (reply) => stored("coachNotes", (await reply).noteId);

/** Runs the operation here, so that the test can choose its writer. */
function askHere(person, sent, coachWriter = builtInWriter) {
  const account = { uid: person.id, orgId: person.orgId };
  return noteFrom(
    answerQuestion.run(sent, { account, services: { coachWriter }, now: Date.now() }),
  );
}

/** A store with a record of each kind, and this word in every name. */
async function storeMarked(chain, word) {
  const store = await chain.addStore(`${word} Corner`, { presets: ["cooler"] });
  const manager = await chain.addPerson("manager", [store], `${word}a Person`);
  const piece = (await chain.all("equipment")).find(({ storeId }) => storeId === store.id);
  piece.name = `${word}ish cooler`;
  await records("equipment").doc(piece.id).set(piece);
  const { templateVersionId } = await stored("organisations", chain.orgId);
  const client = await clientFor(manager);
  const results = completed(STARTER_QUESTIONS, { pests: "fail", floors: "pass" });
  await client.write(...submitted(manager, store, templateVersionId, results).writes);
  await client.write(
    ["tempLogs", reading(manager, store, piece, { value: 50 })],
    ["timerSessions", timing(manager, store)],
    ["actionEvents", manualRaise(manager, store, manager, { title: `Mend the ${word}` })],
  );
  const here = async (name) =>
    (await chain.all(name)).filter(({ storeId }) => storeId === store.id);
  await expect.poll(() => here("actions")).toHaveLength(2);
  await expect.poll(() => here("inspections")).toMatchObject([{ grade: "F" }]);
  await rebuildRollupsOf(chain.orgId);
  return { store, manager };
}

test("nothing of another organisation or an unassigned store reaches an answer or a model", async () => {
  const [chain, other] = await Promise.all([
    seedChain({ presets: [] }),
    seedChain({ presets: [] }),
  ]);
  const own = await storeMarked(chain, "Ownword");
  const hidden = await Promise.all([
    storeMarked(chain, "Unassignedword"),
    storeMarked(other, "Foreignword"),
  ]);
  const { writer, requests } = await loopbackModel();
  const answers = {
    "What should I fix first?": "Latest grade F",
    "How many flags do we have?": "1 of 1 reading out of range",
    "Which equipment is out of range most?": "Ownwordish cooler",
    "List open actions": "Mend the Ownword",
    "How many actions were completed?": "0 of 2 actions raised",
    "Show the last inspection of each store": "grade F",
    "What was the slowest car?": "3:20",
    "Which checklists were missed?": "Ownword Corner",
    "How many stores do we have?": "1 active store",
    "How many managers do we have?": "1 manager",
    "What did the inspector write about pests?": "Ownword Corner",
    "Any actions about the cooler?": "Ownwordish cooler at 50",
    "How is Unassignedword Corner doing?": "I can’t answer",
    "How many actions does Unassignedworda have?": "I can’t answer",
    "How warm is the Foreignwordish cooler?": "I can’t answer",
  };
  const told = [];
  for (const [question, answer] of Object.entries(answers)) {
    const { body, prompts, thread } = await askHere(own.manager, asking(question), writer);
    expect(body).toContain(answer);
    told.push(body, prompts, thread);
  }
  const marks = hidden.flatMap(({ store, manager }) => [store.id, manager.id]);
  expect(requests).toHaveLength(Object.keys(answers).length);
  expect(JSON.stringify([told, requests])).not.toMatch(
    new RegExp(["unassignedword", "foreignword", own.manager.displayName, ...marks].join("|"), "i"),
  );

  const before = await askHere(own.manager, asking("How many flags at Ownword Corner?"));
  await records("users")
    .doc(own.manager.id)
    .update({ storeIds: [chain.store.id] });
  const after = await askHere(own.manager, asking("and today?", before.id));
  expect([before.body, after.body]).toEqual([
    expect.stringContaining("1 of 1 reading"),
    expect.stringMatching(/^I can’t answer/),
  ]);
});

test("a chat is its asker's alone, is safe to repeat, and is erased with them", async () => {
  const chain = await seedChain({ presets: [] });
  const [manager, admin] = await Promise.all([chain.manager, chain.admin].map(clientFor));
  const sent = asking("How many flags at Elm Street?");
  const [{ noteId }] = await Promise.all([
    manager.call(askCoach, sent),
    manager.call(askCoach, sent),
  ]);
  await manager.call(askCoach, { ...sent, question: "Something else" });
  expect(await chatOf(chain)).toMatchObject([{ id: noteId, status: "ready", asking: sent }]);

  const filters = Object.entries({ orgId: chain.orgId, kind: "chat", askerId: chain.manager.id });
  const read = ({ reader }) =>
    getDocs(
      query(
        collection(reader, "coachNotes"),
        ...filters.map(([field, value]) => where(field, "==", value)),
        orderBy("createdAt", "desc"),
      ),
    );
  expect((await read(manager)).size).toBe(1);
  await expect(read(admin)).rejects.toMatchObject({ code: "permission-denied" });
  await expect(getDoc(doc(admin.reader, "coachNotes", noteId))).rejects.toMatchObject({
    code: "permission-denied",
  });
  const followUp = async (client) =>
    (await noteFrom(client.call(askCoach, asking("and today?", noteId)))).body;
  expect(await followUp(manager)).toContain("no readings");
  expect(await followUp(admin)).toMatch(/^I can’t answer/);

  await manager.call(requestDeletion, { successorId: null, closeOrganisation: false });
  await erasePeople.run();
  expect(await chatOf(chain)).toMatchObject([{ askerId: chain.admin.id }]);
});

test("the server refuses an inspector, a long question, too many questions, Starter and a lapse", async () => {
  const chain = await seedChain({ presets: [] });
  const [inspector, manager, admin] = await Promise.all(
    [chain.inspector, chain.manager, chain.admin].map(clientFor),
  );
  const refusal = (client, question = "Any flags?") => client.refusal(askCoach, asking(question));
  expect(await refusal(inspector)).toMatchObject({ code: "managers-only" });
  for (const question of [" ", "x".repeat(QUESTION_LENGTH + 1)])
    expect(await refusal(manager, question)).toMatchObject({
      code: "invalid-input",
      field: "question",
    });

  await spendAllowance(QUESTIONS, chain.manager.id, Date.now(), QUESTIONS.most - 1);
  expect(await refusal(manager, "x".repeat(QUESTION_LENGTH))).toBeNull();
  expect(await refusal(manager)).toMatchObject({ code: "too-many-attempts" });

  await chain.changeOrg({ plan: "starter" });
  expect(await refusal(admin)).toMatchObject({ code: "needs-pro" });
  await chain.changeOrg({ plan: "pro", entitledUntil: Date.now() - 1 });
  expect(await refusal(admin)).toMatchObject({ code: "plan-lapsed" });
  expect(await chatOf(chain)).toHaveLength(1);
});
