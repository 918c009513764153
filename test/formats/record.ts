import { randomUUID } from "node:crypto";
import { getFirestore } from "firebase-admin/firestore";
import type { StoreMove } from "@/domain/organisation";
import { leaveMark } from "../../functions/src/alerts/marks";
import { transact } from "../../functions/src/platform/database";
import { markMonths } from "../../functions/src/reports/rebuildRollups";
import { createStore } from "../../functions/src/stores/createStore";
import { writeStanding } from "../../functions/src/stores/storeStanding";
import { FoodPage } from "../e2e/pages/FoodPage";
import { PhotosPage } from "../e2e/pages/PhotosPage";
import { TimersPage } from "../e2e/pages/TimersPage";
import { expect, test } from "../e2e/support/fixtures";
import { SERVICES } from "../e2e/support/Phone";
import { picture } from "../e2e/support/pictures";
import { chainSince, storeTime } from "../e2e/support/storeTime";
import { freshEmail, records } from "../support/chain";
import { clientFor } from "../support/client";
import { runWeekly } from "../support/coach";
import { rebuildRollupsOf } from "../support/rollups";
import { ask, CONVERSATION } from "./conversation";
import { copyDevice } from "./deviceCopy";
import { saveFixture } from "./fixtures";
import { copyServer } from "./serverCopy";

// test/e2e/formats.spec.ts expects this story of every version. Add to it, and change none of it.

const PAID_UNTIL = Date.UTC(2100, 0, 1);
const DAY_END = storeTime("2025-06-02 23:00");
const NEXT_MONDAY = storeTime("2025-06-09 06:00");

const holds = (phone, part, words) =>
  expect.poll(async () => String(await phone.storedRows(part))).toContain(words);

async function addPhoto(place) {
  const photos = new PhotosPage(place);
  const before = await photos.thumbnails().count();
  await photos.pick(await picture(place.page(), { width: 16, height: 12 }));
  await expect(photos.thumbnails().nth(before)).toBeVisible();
}

async function abandonSignUp(phone) {
  const reconnect = await phone.cutOff(SERVICES.auth);
  await (await phone.open()).trySignUp(freshEmail());
  await expect(phone.alert(/./)).toBeVisible();
  await reconnect();
}

async function administer(phone, invitee) {
  await phone.open("/settings/subscription");
  await phone.tap("Upgrade to Pro");
  await expect(phone.section("Pro")).toContainText("Current plan");
  await phone.open("/settings/invite");
  await phone.fill({ "Email addresses": invitee });
  await phone.choose(/^Admin/);
  await Promise.all([phone.page.waitForResponse(SERVICES.functions), phone.tap(/^Send/)]);
  await phone.open("/settings/food-limits");
  await phone.fill({ "Ground meat (°F)": "160" });
  await phone.tap("Save limits");
  await holds(phone, "/cache/foodLimits", "71.11");
}

/** One piece of work of every kind, from Home and back. */
async function work(home, { line, reading, food, onAction }) {
  const logs = await (await home.openLogs()).log("Walk-in cooler", ...reading);
  await new FoodPage(home.page).record("Check food", { kind: "Reheating", food, value: "170" });
  await (await logs.openChecklist("Opening")).tick([line]);
  await home.tap("Back");
  await home.openTab("Home");
  await (await (await TimersPage.openFrom(home)).timeOne()).tap("Back");

  const run = await (await home.startInspection()).answer("Item 1", "Fail", "Sticky floor");
  await (await (await run.answer("Item 2", "Pass")).submit()).tap("Done");

  const action = await home.openAction(/^Walk-in cooler at 45 °F/);
  await action.summary.waitFor();
  await addPhoto(home.page.getByRole("main"));
  await onAction?.(action);
  await action.tap("Back");
}

async function leaveUnfinished(phone, home) {
  await (await (await TimersPage.openFrom(home)).start()).fill({ "Order note": "Blue van" });
  await holds(phone, "/timers/", "Blue van");
  await home.tap("Back");
  const run = await (await home.startInspection()).answer("Item 1", "Fail", "Torn mat");
  await addPhoto(run.item("Item 1"));
  await holds(phone, "/outbox/", "Torn mat");
  await Promise.all([phone.page.waitForEvent("filechooser"), run.tap("From library")]);
}

/** A move to Starter that was cut short. The server leaves one only with hundreds of stores. */
async function leaveStoresMoving(chain) {
  const [moved] = await Promise.all(
    ["Harbor Road", "Lakeview"].map((name, index) =>
      createStore(
        chain.orgId,
        {
          requestId: randomUUID(),
          name,
          code: `020${index}`,
          timezone: chain.store.timezone,
          presets: [],
        },
        NEXT_MONDAY,
      ),
    ),
  );
  const now = Date.now();
  await transact(async (transaction) => writeStanding(transaction, [moved], "awaitingChoice", now));
  const storeMove: StoreMove = {
    to: "awaitingChoice",
    keptIds: [chain.store.id],
    grant: { plan: "starter", at: now, until: PAID_UNTIL },
    beganAt: now,
  };
  await chain.changeOrg({ storeMove });
}

test("record a new version of the fixtures", async ({ phone, page }) => {
  const chain = await chainSince("2025-06-02 06:00", { presets: ["cooler"] });
  const { orgId, admin, manager, store } = chain;
  const invitee = freshEmail("invitee");
  await chain.setTemplate([{}, {}]);
  await chain.changeOrg({ plan: "trial" });
  await records("stores").doc(store.id).update({ managerId: admin.id });
  await abandonSignUp(phone);
  const home = await phone.signInAs(admin);
  await administer(phone, invitee);
  await chain.changeOrg({ entitledUntil: PAID_UNTIL });

  await test.step("work that the server takes", async () => {
    await page.clock.install({ time: storeTime("2025-06-02 09:30") });
    await phone.restart();
    await work(home, { line: 0, reading: ["45", "Moved the food"], food: "Soup" });
    await home.allSent();
    await holds(phone, "/cache/inspections", '"scorePct":50');
  });

  await test.step("work that it refuses", async () => {
    await phone.goOffline();
    await work(home, {
      line: 1,
      reading: ["39"],
      food: "Gravy",
      onAction: (it) => it.acknowledge(),
    });
    await chain.changeOrg({ entitledUntil: storeTime("2025-06-02 07:00") });
    await phone.goOnline();
    await expect(home.syncPill).toHaveText("7 failed", { timeout: 120_000 });
    await holds(phone, "/cache/organisation", String(storeTime("2025-06-02 07:00")));
    await chain.changeOrg({ entitledUntil: PAID_UNTIL });
    await holds(phone, "/cache/organisation", String(PAID_UNTIL));
  });

  await test.step("work that it has not heard of", async () => {
    await phone.goOffline();
    const onAction = (action) => action.markDone("Shut the door");
    await work(home, { line: 2, reading: ["37"], food: "Beans", onAction });
    await leaveUnfinished(phone, home);
  });

  expect(await runWeekly(chain, NEXT_MONDAY)).toHaveLength(2);
  const client = await clientFor(admin);
  for (const { question, answer } of CONVERSATION)
    expect((await ask(client, question)).body).toContain(answer);

  await rebuildRollupsOf(orgId, undefined, DAY_END);
  await leaveStoresMoving(chain);
  await markMonths([store], DAY_END);
  const [flag] = await chain.all("actions");
  await leaveMark(manager.id, { orgId, kind: "flag", refId: flag.id, dueAt: DAY_END }, DAY_END);
  const documents = await copyServer(orgId, [
    getFirestore().collection("signInLinks").where("email", "==", invitee),
    getFirestore().collection("rateLimits").limit(1),
  ]);
  console.log(`Recorded version ${saveFixture({ ...(await copyDevice(page)), documents })}.`);
});
