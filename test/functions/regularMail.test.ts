import { describe, expect, test } from "vitest";
import { digestDueAt, nextDigestDate } from "@/domain/alerts";
import { addDays, DAY, dateText, HOUR, MINUTE } from "@/domain/calendar";
import { mondayAfter, summaryDueAt } from "@/domain/coach/week";
import { alertMarks } from "../../functions/src/alerts/marks";
import { builtInWriter } from "../../functions/src/coach/coachWriter";
import { weeklyRuns, writeWeeksDue } from "../../functions/src/coach/weeklyRuns";
import { deletionMarks, erasePeople } from "../../functions/src/people/erasure";
import { list } from "../../functions/src/platform/database";
import { sendEvents } from "../support/actions";
import { addresses, cuesLeft, mailedAt } from "../support/alerts";
import { manualRaise } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { rebuildRollupsOf } from "../support/rollups";
import { redeliver, stored } from "../support/server";

const ZONE = "America/New_York";
const change = ({ id }, fields) => records("users").doc(id).update(fields);

describe("the morning digest", () => {
  const DIGEST = /^Your morning/;

  /** A chain whose people each await a digest, and the instant of its first and later mornings. */
  async function chainAtDawn(options) {
    const chain = await seedChain({ timezone: ZONE, presets: ["cooler"], ...options });
    await expect.poll(() => cuesLeft(chain, "digest")).toBe(3);
    const date = nextDigestDate(Date.now() + HOUR, ZONE);
    const morning = (days = 0) => digestDueAt(addDays(date, days), ZONE);
    const digests = (now) => mailedAt(chain, now, DIGEST);
    await digests(morning() - HOUR);
    return { chain, date, morning, digests };
  }

  /** Nothing is rolled up, so no log counts as missed. */
  async function chainWithActions(...dueMornings) {
    const dawn = await chainAtDawn();
    const { admin, store, inspector, all } = dawn.chain;
    for (const days of dueMornings) {
      const terms = { title: `Job ${days}`, dueAt: dawn.morning(days) };
      await sendEvents(manualRaise(admin, store, inspector, terms));
    }
    await expect.poll(() => all("actions")).toHaveLength(dueMornings.length);
    return dawn;
  }

  test("goes once each morning, only to a person with something to do", async () => {
    const { chain, morning, digests } = await chainWithActions(-1, 9);
    const handedOver = (await chain.all("actions")).find(({ title }) => title === "Job 9");
    const history = [{ ...handedOver.history[0], at: morning() - HOUR }];
    await records("actions").doc(handedOver.id).update({ history });

    expect(await digests(morning() - 2 * MINUTE)).toEqual([]);
    const mails = await digests(morning());
    expect(addresses(mails)).toEqual([chain.inspector.email]);
    expect(mails[0].text).toMatch(
      /1 overdue action:\s+• Elm Street: Job -1.*1 new action:\s+• Elm Street: Job 9/s,
    );
    expect(await digests(morning() + HOUR)).toEqual([]);
    expect(await digests(morning(1))).toMatchObject([
      { subject: expect.stringMatching(/: 1 overdue action$/) },
    ]);
    expect(await digests(morning(5)), "after days without a run").toHaveLength(1);
  });

  test("stops when it is turned off, and starts when it is turned on", async () => {
    const { chain, morning, digests } = await chainWithActions(-1);
    await change(chain.inspector, { mutedAlerts: ["digest"] });
    expect(await digests(morning())).toEqual([]);
    await change(chain.inspector, { mutedAlerts: [] });
    await expect.poll(() => cuesLeft(chain, "digest")).toBe(1);
    expect(await digests(morning() + HOUR)).toEqual([]);
    expect(await digests(morning(1))).toHaveLength(1);
  });

  test("follows its reader to another organisation, and tells nothing of the first", async () => {
    const { chain, morning, digests } = await chainWithActions(-1);
    const next = await seedChain({ timezone: ZONE, presets: [] });
    const moved = { ...chain.inspector, orgId: next.orgId, storeIds: [next.store.id] };
    await change(moved, moved);
    await expect.poll(() => cuesLeft(next, "digest")).toBe(4);
    const terms = { title: "New job", dueAt: morning(-1) };
    await sendEvents(manualRaise(next.admin, next.store, moved, terms));
    await expect.poll(() => next.all("actions")).toHaveLength(1);

    const theirs = (mails) => mails.filter(({ to }) => to === moved.email);
    const [mail] = theirs(await digests(morning()));
    expect(mail.text).toContain("New job");
    expect(mail.text).not.toContain("Job -1");
    expect(theirs(await mailedAt(next, morning(1), DIGEST))).toHaveLength(1);
  });

  test("follows its reader's store west, without a second that day", async () => {
    const { chain, date, morning, digests } = await chainWithActions(-1);
    const timezone = "Pacific/Honolulu";
    await records("stores").doc(chain.store.id).update({ timezone });
    expect(await digests(morning())).toHaveLength(1);
    expect(await digests(digestDueAt(date, timezone))).toEqual([]);
    expect(await digests(morning(1))).toEqual([]);
    expect(await digests(digestDueAt(addDays(date, 1), timezone))).toHaveLength(1);
  });

  test("lists yesterday's missed logs of its reader's stores, and rests during a lapse", async () => {
    const { chain, date, morning, digests } = await chainAtDawn({ since: Date.now() - 3 * DAY });
    await chain.addStore("Oak Avenue");
    await change(chain.inspector, { disabled: true });
    await rebuildRollupsOf(chain.orgId, undefined, morning(2));
    const mails = await digests(morning());
    expect(addresses(mails)).toEqual(addresses([chain.admin, chain.manager]));
    const textFor = ({ email }) => mails.find(({ to }) => to === email).text;
    const checks = `${chain.cooler.checkTimes.length} temperature checks`;
    expect(textFor(chain.manager)).toContain(
      `Elm Street: ${checks} and 2 checklists on ${dateText(addDays(date, -1))}`,
    );
    expect(textFor(chain.manager)).not.toContain("Oak Avenue");
    expect(textFor(chain.admin)).toContain("Oak Avenue");

    await chain.changeOrg({ entitledUntil: Date.now() - HOUR });
    expect(await digests(morning(1))).toEqual([]);
    await chain.changeOrg({ plan: "pro", entitledUntil: morning(30) });
    await expect.poll(() => cuesLeft(chain, "digest")).toBe(2);
    await digests(morning(1) + HOUR);
    expect(await digests(morning(2))).toHaveLength(2);
  });

  test("keeps to 06:00 when the clocks change", () => {
    const after = (moment) => new Date(digestDueAt(nextDigestDate(Date.parse(moment), ZONE), ZONE));
    expect(after("2026-03-07T11:00Z")).toEqual(new Date("2026-03-08T10:00Z"));
    expect(after("2026-10-31T10:00Z")).toEqual(new Date("2026-11-01T11:00Z"));
    expect(after("2026-11-01T10:59Z")).toEqual(new Date("2026-11-01T11:00Z"));
  });

  test("leaves no mark or choice of an erased person", async () => {
    const { inspector } = (await chainAtDawn()).chain;
    const marks = () => list(alertMarks().where("userId", "==", inspector.id));
    expect(await marks()).toHaveLength(1);
    await change(inspector, { mutedAlerts: ["weekly"], ...deletionMarks(Date.now()) });
    await erasePeople.run(Date.now());
    expect(await marks()).toEqual([]);
    expect(await stored("users", inspector.id)).not.toHaveProperty("mutedAlerts");
  });
});

test("the latest weekly summary is one mail a person, however many stores they have", async () => {
  const WEEKLY = /^The week to/;
  const chain = await seedChain({ presets: ["cooler"], since: Date.now() - 8 * DAY });
  await chain.changeOrg({ plan: "pro", entitledUntil: Date.now() + 30 * DAY });
  const both = [chain.store, await chain.addStore("Oak Avenue")];
  const area = await chain.addPerson("manager", both);
  await change(await chain.addPerson("manager", both), { mutedAlerts: ["weekly"] });
  const { timezone } = chain.store;
  const monday = mondayAfter(Date.now(), timezone);
  const now = summaryDueAt(monday, timezone);
  await expect.poll(async () => (await weeklyRuns().doc(chain.orgId).get()).exists).toBe(true);
  await rebuildRollupsOf(chain.orgId, undefined, now);
  await writeWeeksDue(now, builtInWriter, { orgId: chain.orgId });
  const ofChain = (await chain.all("coachNotes")).filter(({ storeId }) => storeId === null);
  expect(ofChain.length).toBeGreaterThan(1);
  await expect.poll(() => cuesLeft(chain, "weekly")).toBe(ofChain.length);

  const mails = await mailedAt(chain, now, WEEKLY);
  const week = `The week to ${dateText(addDays(monday, -1))} at`;
  expect(mails.map(({ to, subject }) => [to, subject]).sort()).toEqual(
    [
      [chain.admin.email, `${week} Test Grill`],
      [chain.manager.email, `${week} Elm Street`],
      [area.email, `${week} 2 stores`],
    ].sort(),
  );
  expect(mails.find(({ to }) => to === area.email).text).toContain("— Oak Avenue —");
  expect(mails.find(({ to }) => to === chain.manager.email).text).not.toContain("Oak Avenue");

  for (const note of ofChain) await redeliver("coachNotes", note);
  expect(await mailedAt(chain, now + HOUR, WEEKLY)).toEqual([]);
});

describe("the trial's warning", () => {
  async function trial() {
    const chain = await seedChain({ presets: [] });
    await expect.poll(() => cuesLeft(chain, "trial")).toBe(1);
    const org = await stored("organisations", chain.orgId);
    const warnings = (daysLeft) => mailedAt(chain, org.trialEndsAt - daysLeft * DAY, /trial/);
    return { chain, org, warnings };
  }

  test("goes once to each admin who wants it, a week before the end", async () => {
    const { chain, org, warnings } = await trial();
    await change(await chain.addPerson("admin", []), { mutedAlerts: ["trial"] });
    expect(await warnings(7.01)).toEqual([]);
    expect(await warnings(7)).toMatchObject([
      { to: chain.admin.email, subject: "Your Linewalk trial ends in 7 days" },
    ]);
    await redeliver("organisations", org);
    expect(await warnings(6)).toEqual([]);
  });

  test("is not sent once a plan is bought", async () => {
    const { chain, warnings } = await trial();
    await chain.changeOrg({ plan: "starter" });
    expect(await warnings(7)).toEqual([]);
  });
});
