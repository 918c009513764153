import { addDays, DAY, HOUR, localDate, localInstant } from "@/domain/calendar";
import { sendEvents } from "../support/actions";
import { eventsUpTo } from "../support/actionStories";
import { records } from "../support/chain";
import { ActionPage } from "./pages/ActionsPage";
import { expect, test } from "./support/fixtures";

const GASKET = "Fix the gasket";
const seedGasket = (chain, status) =>
  sendEvents(...eventsUpTo(status, { ...chain, assignee: chain.inspector }));

test(
  "an action goes from open to verified, and done needs a note",
  { tag: "@acceptance-06" },
  async ({ phone, anotherPhone, chain }) => {
    await seedGasket(chain, "open");
    const stored = () => chain.all("actions");
    const action = await (await phone.signInAs(chain.inspector)).openAction(GASKET);
    await action.acknowledge();
    await expect(action.button("Edit action")).toBeHidden();

    await action.tap("Mark done");
    await action.fill({ "What did you do?": "  " });
    await action.tap("Save as done");
    await expect(action.alert("Say what you did.")).toBeVisible();
    await expect.poll(stored).toMatchObject([{ status: "acknowledged", eventCount: 2 }]);
    await action.fill({ "What did you do?": "Fitted a new gasket" });
    await action.doubleTap("Save as done");
    await action.is("Done");
    await expect(action.text("Waiting for a manager to verify it.")).toBeVisible();
    await expect
      .poll(stored)
      .toMatchObject([{ status: "done", doneNote: "Fitted a new gasket", eventCount: 3 }]);

    const managers = await (await anotherPhone()).signInAs(chain.manager);
    await expect(managers.section("To verify")).toContainText("Ivy Inspector");
    const review = await managers.openAction(GASKET);
    await expect(review.history).toContainText("Fitted a new gasket");
    await review.tap("Verify");
    await action.is("Verified");
    expect(await stored()).toMatchObject([{ status: "verified" }]);

    await review.tap("Back");
    await expect((await managers.shown()).section("To verify")).toBeHidden();
    const list = await managers.openActions();
    await list.choose("Verified");
    await list.lists(GASKET);
  },
);

test(
  "a crash in the middle of Mark done loses no word",
  { tag: "@field" },
  async ({ phone, chain }) => {
    await seedGasket(chain, "open");
    const action = await (await phone.signInAs(chain.inspector)).openAction(GASKET);
    await action.tap("Mark done");
    await action.fill({ "What did you do?": "Fitted a new gasket" });
    await expect.poll(() => phone.storedRows("/form/")).toHaveLength(1);

    const restarted = await phone.crash();
    const again = await (await restarted.restart()).openAction(GASKET);
    await again.expectToast("Restored what you had entered", () => again.tap("Mark done"));
    await expect(again.field("What did you do?")).toHaveValue("Fitted a new gasket");
    await again.tap("Save as done");
    await again.is("Done");
    await expect.poll(() => restarted.storedRows("/form/")).toEqual([]);
  },
);

test("a failed item gives one action from two phones, and it stays closed", async ({
  phone,
  anotherPhone,
  chain,
}) => {
  await chain.setTemplate([{ critical: true }, {}, {}]);
  const home = await phone.signInAs(chain.inspector);
  const run = await home.startInspection();
  await run.answer("Item 1", "Fail", "No soap");
  await run.answer("Item 2", "Fail", "Sticky floor");
  const result = await (await run.answer("Item 3", "Pass")).submit();
  await expect.poll(() => chain.all("inspections")).toMatchObject([{ grade: "F" }]);
  const [inspection] = await chain.all("inspections");

  const other = await anotherPhone();
  await other.signInAs(chain.manager);
  await other.open(`/inspections/${inspection.id}`);
  await phone.goOffline();
  await other.button("Raise action: Item 1").waitFor();
  await other.doubleTap("Raise action: Item 1");
  await expect.poll(() => chain.all("actions")).toHaveLength(1);
  await result.tap("Raise 2 actions");
  await expect(result.button(/^See action/)).toHaveCount(2);
  await result.tap("Done");
  await phone.goOnline();

  const outline = async () =>
    (await chain.all("actions")).map(({ title, assigneeId, dueAt, createdAt, history }) => [
      title,
      assigneeId,
      Math.round((dueAt - createdAt) / HOUR),
      history.map(({ applied }) => applied),
    ]);
  await expect.poll(outline).toEqual([
    ["Item 1", chain.manager.id, 24, [true, false]],
    ["Item 2", chain.manager.id, 7 * 24, [true]],
  ]);

  await other.tap("See action: Item 2");
  const action = new ActionPage(other.page);
  await expect(action.section("Source")).toContainText("Sticky floor");
  await expect(home.section("Raised by me")).toContainText("Item 2");
  await (await action.markDone("Mopped")).tap("Verify");
  await expect.poll(() => chain.all("actions")).toMatchObject([{}, { status: "verified" }]);

  // The phone still holds the echo of its raise, which alone would read as an open action.
  const list = await home.openActions();
  await list.choose("Verified");
  await list.lists("Item 2");
  await list.choose("To do");
  await list.lists("Item 1");
  await expect
    .poll(async () => String(await phone.storedRows("/cache/echoedActions")))
    .toContain('"status":"verified"');
  await phone.goOffline();
  await phone.restart();
  await expect(home.section("My actions")).toBeVisible();
  await expect(home.section("Raised by me")).toBeHidden();
  await (await home.openActions()).lists("Item 1");
});

test("a stale offline done does not undo a reopen", async ({ phone, anotherPhone, chain }) => {
  await seedGasket(chain, "acknowledged");
  const stale = await (await phone.signInAs(chain.inspector)).openAction(GASKET);
  await stale.is("Acknowledged");
  await phone.goOffline();

  const other = await anotherPhone();
  const shared = await other.signInAs(chain.inspector);
  await (await (await shared.openAction(GASKET)).markDone("Taped it")).tap("Back");
  await shared.allSent();
  const review = await (await (await anotherPhone()).signInAs(chain.manager)).openAction(GASKET);
  await review.reopen("Tape will not do");
  await expect.poll(() => chain.all("actions")).toMatchObject([{ eventCount: 4 }]);

  await stale.markDone("Taped it, as I said");
  await phone.goOnline();
  await stale.is("Open");
  await expect(stale.history).toContainText("Not applied: it had been reopened meanwhile.");
  await expect.poll(() => chain.all("actions")).toMatchObject([{ status: "open", eventCount: 5 }]);

  await stale.markDone("Fitted a new gasket");
  await review.is("Done");
});

test("the last edit wins per field, even from a slow clock", async ({
  phone,
  anotherPhone,
  chain,
}) => {
  await seedGasket(chain, "open");
  const { timezone } = chain.store;
  const dueDate = addDays(localDate(Date.now(), timezone), 10);
  const stored = () => chain.all("actions");
  const offline = await (await phone.signInAs(chain.manager)).openActions();
  const first = await offline.open(GASKET);
  await first.is("Open");
  await phone.goOffline();
  await first.edit({ "What needs doing?": "Order a gasket", assignee: "Max Manager" });

  const other = await anotherPhone({ timezoneId: "Asia/Tokyo" });
  const second = await (await (await other.signInAs(chain.admin)).openActions()).open(GASKET);
  await second.edit({
    "What needs doing?": "Replace the door",
    "Due date": dueDate,
    "Due time at the store": "09:30",
  });
  await phone.goOnline();
  const dueAt = localInstant(dueDate, "09:30", timezone);
  await expect
    .poll(stored)
    .toMatchObject([{ title: "Replace the door", assigneeId: chain.manager.id, dueAt }]);
  for (const { summary } of [first, second])
    await expect(summary).toContainText(/Replace the door.*Max Manager.*09:30/);

  await phone.page.clock.setSystemTime(Date.now() - DAY);
  await first.edit({ "What needs doing?": "Replace the hinge" });
  await expect.poll(stored).toMatchObject([{ title: "Replace the hinge", dueAt }]);
});

test("an action raised offline for someone who has left goes to the manager", async ({
  phone,
  chain,
}) => {
  const leaver = await chain.addPerson("inspector", [chain.store], "Lee Leaver");
  const list = await (await phone.signInAs(chain.inspector)).openActions();
  await expect(list.heading("Nothing to do")).toBeVisible();
  await phone.goOffline();
  await records("users").doc(leaver.id).update({ disabled: true });

  await list.tap("New action");
  await list.tap("Raise action");
  await expect(list.alert("Say what needs doing.")).toBeVisible();
  const suggested = await list.field("Due date").inputValue();
  await list.fill({ "What needs doing?": "Descale the urn" });
  for (const [date, problem] of [
    ["2020-01-01", "That day has passed."],
    ["9999-01-01", "within 5 years"],
  ]) {
    await list.fill({ "Due date": date });
    await list.tap("Raise action");
    await expect(list.alert(problem)).toBeVisible();
  }
  await list.tap("Back");
  await list.confirm("Keep editing");
  await list.fill({ "Due date": suggested });
  await list.tap("Assignee: Max Manager");
  await list.choose("Lee Leaver");
  await list.tap("Raise action");
  await expect(list.cards).toHaveText([/Descale the urn.*Lee Leaver.*Not sent yet/]);

  const action = await list.open("Descale the urn");
  await phone.goOnline();
  await expect(action.summary).toContainText("Max Manager");
  await expect(action.history).toContainText("Handed over");
});
