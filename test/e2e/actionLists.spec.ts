import { range } from "es-toolkit/math";
import { DAY, HOUR } from "@/domain/calendar";
import { STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { sendEvents, storeActions } from "../support/actions";
import { actionThatIs } from "../support/actionStories";
import { actionEvent, manualRaise, submitted } from "../support/builders";
import { records } from "../support/chain";
import { ActionsPage } from "./pages/ActionsPage";
import { expect, test } from "./support/fixtures";
import { countTaps } from "./support/taps";

test("the list filters by status, person and store, also from its address and offline", async ({
  phone,
  chain,
}) => {
  const { admin, inspector, manager, store: elm } = chain;
  const harbour = await chain.addStore("Harbour Road");
  await storeActions(
    [
      ["Late", "open", elm, admin, -1],
      ["Later", "acknowledged", harbour, admin, -2],
      ["Soon", "open", elm, inspector, 1],
      ["Elsewhere", "open", harbour, manager, 2],
      ["Fixed", "done", elm, inspector, -3],
      ["Checked", "verified", elm, inspector, -4],
    ].map(([title, status, store, assignee, days]) =>
      actionThatIs(status, { manager, store, assignee }, { title, dueAt: Date.now() + days * DAY }),
    ),
  );
  const home = await phone.signInAs(admin);
  const list = new ActionsPage(phone.page);
  await home.openStoreDetail();
  await home.tap("Edit store");
  await expect(home.field("Store name")).toHaveValue("Elm Street");
  await phone.restart();
  await home.tap("See all 2");
  await list.lists("Later", "Late");
  await expect(list.card("Later")).toContainText("2 days overdue · Harbour Road");
  await list.check("Mine");
  await list.lists("Later", "Late", "Soon", "Elsewhere");
  for (const [view, ...titles] of [
    ["Overdue", "Later", "Late"],
    ["Acknowledged", "Later"],
    ["Done", "Fixed"],
    ["Verified", "Checked"],
    ["Open", "Late", "Soon", "Elsewhere"],
  ]) {
    await list.choose(view);
    await list.lists(...titles);
  }
  await list.tap("Store: All");
  await list.choose("Harbour Road");
  await list.lists("Elsewhere");

  // A link replaces the filter that was there.
  await phone.openTab("Home");
  await home.tap("See all 1");
  await list.lists("Fixed");
  await phone.open(`/actions?status=verified&store=${elm.id}&assignee=${inspector.id}`);
  await list.lists("Checked");
  await expect(list.button("Assignee: Ivy Inspector")).toBeVisible();
  await expect(phone.page.getByRole("radio", { checked: true })).toBeInViewport();
  await phone.open("/actions?status=nonsense&store=");
  await list.lists("Later", "Late", "Soon", "Elsewhere");

  await phone.goOffline();
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.open("/actions");
  await list.lists("Later", "Late", "Soon");
  await expect(list.text(/^No connection/)).toBeVisible();
});

test("long lists come a page at a time", async ({ phone, chain }) => {
  const { inspector, store } = chain;
  const version = await chain.setTemplate([{}]);
  for (const day of range(12)) {
    const at = Date.now() - day * DAY;
    const { writes } = submitted(inspector, store, version, { "item-1": "pass" }, { at });
    for (const [name, record] of writes.reverse()) await records(name).doc(record.id).set(record);
  }
  await storeActions(
    range(1, 71).map((number) =>
      actionThatIs(
        "open",
        { ...chain, assignee: inspector },
        { title: `Job ${number}.`, dueAt: Date.now() + number * HOUR },
      ),
    ),
  );
  const home = await phone.signInAs(inspector);
  await expect(home.button("See all 70")).toBeVisible();
  await expect(home.section("My actions").getByText(/^Job/)).toHaveCount(3);

  await home.openStoreDetail();
  const past = home.section("Past inspections").getByText("100.0%");
  await expect(past).toHaveCount(9);
  await expect(home.button("Edit store")).toBeHidden();
  await home.tap("Show earlier inspections");
  await expect(past).toHaveCount(11);
  await expect(home.button("Show earlier inspections")).toBeHidden();
  await expect(home.section("Open actions").getByText(/^Job/)).toHaveCount(5);

  await home.section("Open actions").getByRole("button", { name: "See all" }).click();
  const list = new ActionsPage(phone.page);
  await expect(list.button("Store: Elm Street")).toBeVisible();
  await list.card("Job 1.").hover();
  await expect(list.card("Job 70.")).toBeHidden();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    expect(await list.card("Job 70.").isVisible()).toBe(true);
  }).toPass();
});

test("a history too long for its document is read on demand", async ({ phone, chain }) => {
  const { manager, store } = chain;
  const raise = manualRaise(manager, store, manager, { at: Date.now() - HOUR });
  const remarks = range(1, 10).map((number) =>
    actionEvent(manager, store, raise.actionId, "edited", {
      at: raise.at + number,
      note: `Remark ${number}.`.padEnd(5000, " and so on"),
    }),
  );
  await sendEvents(...remarks, raise);
  const action = await (await phone.signInAs(manager)).openAction("Fix the gasket");
  await phone.goOffline();
  await action.acknowledge();
  await expect(action.history).not.toContainText("Remark 1.");
  await action.tap(/^Show \d earlier entries$/);
  await expect(action.heading("Needs connection")).toBeVisible();
  await phone.goOnline();
  await expect(action.history).toContainText("Remark 1.");
});

test("a lapsed plan leaves actions to read, and no step to take", async ({ phone, chain }) => {
  await storeActions([actionThatIs("open", { ...chain, assignee: chain.manager })]);
  const action = await (await phone.signInAs(chain.manager)).openAction("Fix the gasket");
  const steps = action.button(/^(Acknowledge|Mark done|Edit action)$/);
  await expect(steps).toHaveCount(3);
  await chain.changeOrg({ entitledUntil: Date.now() - DAY });
  await expect(steps).toHaveCount(0);
  await expect(action.text(/read-only/)).toBeVisible();
  await expect(action.history).toContainText("Raised by Max Manager");
});

test("an all-pass inspection takes 68 taps at most", { tag: "@taps" }, async ({ phone, chain }) => {
  expect(STARTER_QUESTIONS).toHaveLength(60);
  const home = await phone.signInAs(chain.inspector);
  const taps = await countTaps(phone.page);
  const result = await (await (await home.startInspection()).walkStarter()).submit();
  await expect(result.grade).toHaveText("A");
  expect(await taps()).toBeGreaterThan(60);
  expect(await taps()).toBeLessThanOrEqual(68);
});
