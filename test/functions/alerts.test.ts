import { beforeEach, describe, expect, test } from "vitest";
import { actionIdFor } from "@/domain/action";
import { chooseAlerts } from "@/domain/alerts";
import { DAY, HOUR, MINUTE } from "@/domain/calendar";
import { leaveCues } from "../../functions/src/alerts/cues";
import { escalationAlert } from "../../functions/src/alerts/escalationAlert";
import { alertMarks } from "../../functions/src/alerts/marks";
import { list } from "../../functions/src/platform/database";
import {
  addresses,
  cuesLeft,
  mailedAt,
  mailServer,
  runAlerts,
  sendAlertsAt,
} from "../support/alerts";
import { sendEvents } from "../support/actions";
import { actionEvent, manualRaise, reading, submitted } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { foodReading } from "../support/food";
import { redeliver, stored } from "../support/server";

const FLAG = /^(Elm Street|2 stores)/;
const ESCALATION = /^Not acknowledged/;

let chain;
beforeEach(async () => {
  chain = await seedChain({ presets: ["cooler"], since: Date.now() - 2 * DAY });
});

const cued = (kind, count) => expect.poll(() => cuesLeft(chain, kind)).toBe(count);
const mailed = (subject, after = 0) => mailedAt(chain, Date.now() + after, subject);
const actionOf = (log) => actionIdFor(log, "templog", log.id);
const change = (collection, { id }, fields) => records(collection).doc(id).update(fields);

async function log(value, minutesAgo = 0, fields = {}) {
  const at = Date.now() - minutesAgo * MINUTE;
  const taken = reading(chain.inspector, chain.store, chain.cooler, { value, at, ...fields });
  await records("tempLogs").doc(taken.id).set(taken);
  return taken;
}

async function flag(...details) {
  const taken = await log(...details);
  await cued("flag", 1);
  return taken;
}

async function cookChicken(value, fields = {}) {
  const details = { kind: "poultry", food: "Chicken", value, ...fields };
  const taken = foodReading(chain.inspector, chain.store, details);
  await records("foodReadings").doc(taken.id).set(taken);
  return taken;
}

async function failInspection(store) {
  const version = await chain.setTemplate([{ critical: true }, { critical: true }, {}]);
  const results = { "item-1": "fail", "item-2": "fail", "item-3": "fail" };
  const visit = submitted(chain.admin, store, version, results);
  await (await clientFor(chain.admin)).write(...visit.writes);
  return visit;
}

async function step(taken, type, fields) {
  await sendEvents(actionEvent(chain.manager, chain.store, actionOf(taken), type, fields));
  await expect.poll(() => stored("actions", actionOf(taken))).toMatchObject({ eventCount: 2 });
}

describe("a flag", () => {
  test("mails the store's manager once an episode, in whatever order it arrives", async () => {
    await chain.addPerson("manager", [chain.store]);
    const first = await flag(45, 50);
    const [mail, ...others] = await mailed(FLAG);
    expect(others).toEqual([]);
    expect(mail).toMatchObject({
      to: chain.manager.email,
      subject: "Elm Street: Walk-in cooler at 45 °F",
    });
    expect(mail.text).toContain("Noted at the time: Moved the food");
    expect(mail.text).toContain(`/actions/${actionOf(first)}`);

    await redeliver("actions", await stored("actions", actionOf(first)));
    expect(await mailed(FLAG)).toEqual([]);
    for (const minutesAgo of [40, 60]) {
      await flag(46, minutesAgo);
      expect(await mailed(FLAG)).toEqual([]);
    }

    await flag(47, 10);
    await log(38, 20);
    expect(await mailed(FLAG)).toMatchObject([{ subject: "Elm Street: Walk-in cooler at 47 °F" }]);
  });

  test("is not mailed once corrected, and is if it is corrected back", async () => {
    const { id: correctsId, date } = await flag(83, 3);
    await log(38, 2, { correctsId, date, reason: "Swapped two digits" });
    expect(await mailed(FLAG)).toEqual([]);
    await flag(48, 1, { correctsId, date, reason: "Misread" });
    expect(await mailed(FLAG)).toMatchObject([{ subject: "Elm Street: Walk-in cooler at 48 °F" }]);
  });

  test("that is corrected to another bad value is mailed and escalated as it stands", async () => {
    const { id: correctsId, date } = await flag(83, 3);
    const corrected = await log(48, 2, { correctsId, date, reason: "Misread" });
    await cued("flag", 2);
    await cued("escalation", 2);
    const mails = [...(await mailed(FLAG)), ...(await mailed(ESCALATION, 2 * HOUR))];
    expect(mails.map(({ subject }) => subject)).toEqual([
      "Elm Street: Walk-in cooler at 48 °F",
      "Not acknowledged: Walk-in cooler at 48 °F (Elm Street)",
    ]);
    for (const { text } of mails) {
      expect(text).toContain(`/actions/${actionOf(corrected)}`);
      expect(text).not.toMatch(/83 °F|more flag/);
    }
  });

  test("on food is mailed when it stands again, and escalated after time to answer", async () => {
    const { id: correctsId, logId } = await cookChicken(158, { at: Date.now() - 3 * HOUR });
    const correct = (value) => cookChicken(value, { logId, correctsId, reason: "Misread" });
    await cued("flag", 1);
    await cued("escalation", 1);
    await correct(168);
    await expect
      .poll(() => list(records("actions").where("orgId", "==", chain.orgId)))
      .toMatchObject([{ title: "Flag withdrawn: Chicken" }]);
    expect(await mailed(/Chicken/, HOUR)).toEqual([]);

    await correct(158);
    await cued("flag", 1);
    await cued("escalation", 1);
    expect(await mailed(/Chicken/)).toMatchObject([
      { to: chain.manager.email, subject: "Elm Street: Chicken cooked to 158 °F" },
    ]);
    expect(await mailed(ESCALATION, 30 * MINUTE)).toMatchObject([{ to: chain.admin.email }]);
  });

  test("on food is cued again when one late fold takes its withdrawal and its return", async () => {
    const { id: correctsId, logId } = await cookChicken(158, { at: Date.now() - 3 * HOUR });
    const action = async () => (await chain.all("actions"))[0];
    await cued("flag", 1);
    const before = await action();
    for (const [earlier, value] of [168, 158].entries()) {
      await cookChicken(value, { logId, correctsId, reason: "Misread" });
      await expect.poll(action).toMatchObject({ eventCount: earlier + 2 });
    }
    await mailed(/Chicken/);
    const record = await action();
    await leaveCues[0].run({ before, record, receivedAt: Date.now() });
    await cued("flag", 1);
    const org = await stored("organisations", chain.orgId);
    expect(await escalationAlert.address(record.id, org, Date.now())).toEqual({
      askAgainAt: record.updatedAt + 30 * MINUTE,
    });
  });

  test("shares one mail with the rest of a backlog, which may arrive over several runs", async () => {
    const oak = await chain.addStore("Oak Avenue");
    await change("users", chain.manager, { storeIds: [chain.store.id, oak.id] });
    for (const [index, value] of [45, 46, 38, 50].entries()) await log(value, 600 - index * 60);
    await cued("flag", 3);
    const server = mailServer();
    await runAlerts(chain, Date.now(), server);

    await cookChicken(158);
    await failInspection(oak);
    await cued("flag", 2);
    await sendAlertsAt(chain, Date.now() + MINUTE, server);

    expect(server.about(FLAG)).toMatchObject([{ subject: "2 stores: 4 problems to look at" }]);
    expect(server.about(FLAG)[0].text).toMatch(
      /45 °F\. 1 more flag followed.*50 °F.*Chicken cooked to 158 °F.*Oak Avenue.*Item 1; Item 2\n/s,
    );
    expect(server.about(ESCALATION)).toEqual([]);
    await cued("escalation", 4);
    expect(await mailed(ESCALATION, 30 * MINUTE)).toMatchObject([
      { to: chain.admin.email, subject: "Not acknowledged: 2 problems" },
    ]);
  });

  test("is mailed once by runs side by side, and hostile words stay text", async () => {
    await change("stores", chain.store, { name: "Elm Street\r\nBcc: x@example.test <b>" });
    await flag(45, 0, { correctiveNote: '<img src="x">' });
    const [server, now] = [mailServer(), Date.now()];
    await Promise.all([1, 2, 3].map(() => sendAlertsAt(chain, now, server)));
    expect(server.about(FLAG)).toMatchObject([
      { subject: "Elm Street Bcc: x@example.test <b>: Walk-in cooler at 45 °F" },
    ]);
    expect(server.about(FLAG)[0].html).not.toMatch(/<b>|<img/);
  });
});

describe("an escalation", () => {
  test("goes to the other managers and the admins when due, once an episode", async () => {
    const other = await chain.addPerson("manager", [chain.store]);
    await chain.addPerson("manager", [await chain.addStore("Oak Avenue")]);
    await change("users", await chain.addPerson("admin", []), { disabled: true });
    const { loggedAt } = await log(45, 30);
    await log(46);
    await cued("escalation", 2);

    expect(await mailedAt(chain, loggedAt + 2 * HOUR - 2 * MINUTE, ESCALATION)).toEqual([]);
    const mails = await mailedAt(chain, loggedAt + 2 * HOUR, ESCALATION);
    expect(addresses(mails)).toEqual(addresses([chain.admin, other]));
    expect(mails[0].text).toContain("Walk-in cooler at 45 °F. Assigned to Max Manager");
    expect(await mailed(ESCALATION, 5 * HOUR)).toEqual([]);
  });

  test("goes once for an inspection, as its first mail does", async () => {
    const { inspection, answers } = await failInspection(chain.store);
    for (const [index, { id: sourceId, templateItemId: subjectId }] of answers.entries()) {
      const source = {
        sourceType: "answer",
        sourceId,
        subjectId,
        inspectionId: inspection.id,
        critical: index < 2,
      };
      const dueAt = Date.now() + (index + 1) * 2 * HOUR;
      const actionId = actionIdFor(inspection, "answer", sourceId);
      await sendEvents(
        manualRaise(chain.admin, chain.store, chain.manager, { source, dueAt, actionId }),
      );
    }
    await cued("flag", 1);
    await cued("escalation", 2);
    expect(await mailed(FLAG)).toMatchObject([
      { to: chain.manager.email, subject: "Elm Street: Inspection with 2 critical fails" },
    ]);
    expect(await mailed(ESCALATION, 2 * HOUR)).toMatchObject([{ to: chain.admin.email }]);
    expect(await mailed(ESCALATION, 8 * HOUR)).toEqual([]);
  });

  test("is called off by an acknowledgement", async () => {
    await step(await flag(45), "acknowledged");
    expect(await mailed(ESCALATION, 3 * HOUR)).toEqual([]);
  });

  test("follows a changed due time", async () => {
    await step(await flag(45), "edited", { terms: { dueAt: Date.now() + 6 * HOUR } });
    expect(await mailed(ESCALATION, 3 * HOUR)).toEqual([]);
    expect(await mailed(ESCALATION, 6 * HOUR)).toHaveLength(1);
  });
});

describe("sending", () => {
  async function overdueFlag() {
    await flag(45);
    await cued("escalation", 1);
    return Date.now() + 2 * HOUR;
  }
  const marksOf = ({ id }, kind) =>
    list(alertMarks().where("userId", "==", id).where("kind", "==", kind));

  test("a refused address holds up nobody, and is tried again at the person's address by then", async () => {
    const other = await chain.addPerson("admin", []);
    const due = await overdueFlag();
    const server = mailServer(chain.admin);
    await sendAlertsAt(chain, due, server);
    expect(addresses(server.about(ESCALATION))).toEqual([other.email]);

    const [mark] = await marksOf(chain.admin, "escalation");
    expect(JSON.stringify(mark)).not.toMatch(/@|cooler|Ada /);
    expect(mark.expiresAt.toMillis()).toBe(due + 30 * DAY);

    await change("users", chain.admin, { email: "mended@example.test" });
    expect(addresses(await mailedAt(chain, due + HOUR, ESCALATION))).toEqual([
      "mended@example.test",
    ]);
  });

  test("an address that is refused for a day is given up", async () => {
    await flag(45);
    await runAlerts(chain, Date.now(), mailServer());
    const { docs } = await alertMarks().where("userId", "==", chain.manager.id).get();
    await Promise.all(docs.map(({ ref }) => ref.update({ failures: 28 })));
    await runAlerts(chain, Date.now() + HOUR, mailServer(chain.manager));
    expect(await marksOf(chain.manager, "flag")).toHaveLength(1);
    await runAlerts(chain, Date.now() + 2 * HOUR, mailServer(chain.manager));
    expect(await marksOf(chain.manager, "flag")).toEqual([]);
  });

  test.each([
    { disabled: true },
    { storeIds: [] },
    { role: "inspector" },
    { mutedAlerts: ["flag"] },
  ])("a waiting mail is dropped once its reader has %j", async (fields) => {
    await flag(45);
    await runAlerts(chain, Date.now(), mailServer());
    expect(await marksOf(chain.manager, "flag")).toHaveLength(1);
    await change("users", chain.manager, fields);
    expect(await mailed(FLAG)).toEqual([]);
  });

  test("turning one kind off leaves the others, and needs no plan", async () => {
    const [manager, admin] = await Promise.all([chain.manager, chain.admin].map(clientFor));
    for (const client of [manager, admin])
      await client.call(chooseAlerts, { mutedAlerts: ["escalation"] });
    const server = mailServer();
    await sendAlertsAt(chain, await overdueFlag(), server);
    expect(server.about(FLAG)).toHaveLength(1);
    expect(server.about(ESCALATION)).toEqual([]);

    await chain.changeOrg({ entitledUntil: Date.now() - 1 });
    expect(await manager.refusal(chooseAlerts, { mutedAlerts: ["post"] })).not.toBeNull();
    await manager.call(chooseAlerts, { mutedAlerts: ["flag"], role: "admin" });
    expect(await stored("users", chain.manager.id)).toMatchObject({
      mutedAlerts: ["flag"],
      role: "manager",
    });
  });
});
