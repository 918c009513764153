import { omit } from "es-toolkit/object";
import { finishMove } from "../../functions/src/stores/moveStores";
import { ask, CONVERSATION } from "../formats/conversation";
import { restoreDevice } from "../formats/deviceCopy";
import { loadFixtures } from "../formats/fixtures";
import { restoreServer } from "../formats/serverCopy";
import { records } from "../support/chain";
import { clientFor } from "../support/client";
import { stored } from "../support/server";
import { PhotosPage } from "./pages/PhotosPage";
import { ReportsPage } from "./pages/ReportsPage";
import { TimersPage } from "./pages/TimersPage";
import { expect, test } from "./support/fixtures";
import { SERVICES } from "./support/Phone";
import { signInAt } from "./support/storeTime";

const notesOf = ({ all }, kind) => all("coachNotes").filter((note) => note.kind === kind);
const turnOf = ({ asking }) => CONVERSATION.find(({ question }) => question === asking.question);

/** Version 1 has no weekly summary and no chat. */
function coachScreensOf(fixture) {
  const weekly = notesOf(fixture, "weekly").map(({ id, storeId }) => [
    `/weekly/${id}`,
    ["Jun 2 – Jun 8", storeId ? "Elm Street" : "All stores", "50.0%"],
  ]);
  const said = notesOf(fixture, "chat")
    .map(turnOf)
    .flatMap(({ question, answer }) => [question, answer]);
  return { ...Object.fromEntries(weekly), ...(said.length > 0 && { "/chat": said }) };
}

/** What each screen shows of the story in test/formats/record.ts. */
function screensOf(fixture) {
  const { all } = fixture;
  const idOf = (collection) => all(collection)[0].id;
  const store = `/stores/${all("inspections")[0].storeId}`;
  return {
    [`/inspections/${idOf("inspections")}`]: ["50.0%", "Sticky floor", "Coach’s summary"],
    [`/actions/${idOf("actions")}`]: ["Walk-in cooler at 45 °F", "Ada Admin"],
    [`/timings/${idOf("timerSessions")}`]: ["Drive-thru"],
    [`${store}/binder`]: ["45 °F", "Moved the food", "Soup", "170 °F"],
    [`${store}/checklists/2025-06-02/opening`]: ["1 of 10"],
    "/settings/template": ["Item 2"],
    "/settings/people": [all("invitations")[0].email, "Ivy Inspector"],
    ...coachScreensOf(fixture),
  };
}

/** As the browser's Forward button does, which is quicker than a launch for each screen. */
async function moveTo({ page }, path) {
  const left = await page.getByRole("main").elementHandle();
  await page.evaluate((address) => {
    history.pushState(null, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
  await left.waitForElementState("hidden");
}

async function readsOrganisation(phone, fixture) {
  const admin = fixture.all("users").find(({ role }) => role === "admin");
  const reports = await ReportsPage.openFrom(await signInAt(phone, admin, "2025-06-02 23:00"));
  await reports.expectBehind(/^Score: 50.0%.*1 inspection/, "1 inspection", ["50.0%"]);
  for (const [path, texts] of Object.entries(screensOf(fixture))) {
    await moveTo(phone, path);
    for (const text of texts) await expect.soft(phone.text(text).first(), path).toBeVisible();
  }
  await moveTo(phone, "/settings/food-limits");
  await expect(phone.field("Ground meat (°F)")).toHaveValue("160");
}

async function showsWorkOffline(phone, { onShelf }) {
  const home = await phone.restart();
  await expect(home.text("Elm Street").first()).toBeVisible();
  await expect(home.syncPill).toHaveText("7 failed8 waiting");
  await home.syncPill.click();
  for (const { label } of onShelf("outbox")) await expect(phone.text(label).first()).toBeVisible();
  await phone.tap("Back");

  const timers = await TimersPage.openFrom(home);
  await expect(timers.running.getByLabel("Order note")).toHaveValue("Blue van");
  await phone.tap("Back");

  const item = (await home.startInspection()).item("Item 1");
  await expect(item.getByRole("textbox", { name: "Note" })).toHaveValue("Torn mat");
  const photos = new PhotosPage(item);
  await photos.view();
  await expect.poll(() => photos.viewedWidth()).toBe(16);
}

async function sendsWork(phone, { onShelf }) {
  await (await phone.restart()).syncPill.click();
  await phone.tap("Retry all");
  await expect(phone.text("Everything else is sent")).toBeVisible({ timeout: 90_000 });
  await expect(phone.text("1 photo is only on this device until you submit")).toBeVisible();
  for (const { collection, record } of onShelf("outbox").flatMap(({ writes }) => writes)) {
    const uploaded = {
      ...omit(record, ["deviceAt", "preview", "storageKey"]),
      uploadState: "uploaded",
    };
    expect(await stored(collection, record.id)).toMatchObject(
      collection === "photos" ? uploaded : record,
    );
  }
}

async function followsUp(note) {
  // A thread lasts two hours.
  await records("coachNotes").doc(note.id).update({ createdAt: Date.now() });
  const { question, answer } = turnOf(note).followUp;
  const client = await clientFor(await stored("users", note.askerId));
  expect((await ask(client, question, note.id)).body).toContain(answer);
}

async function finishesMove(org, stores) {
  await finishMove(org, Date.now());
  const { plan, storeMove } = await stored("organisations", org.id);
  expect([plan, storeMove]).toEqual(["starter", undefined]);
  for (const { id, name } of stores)
    expect((await stored("stores", id)).archived, name).toBe(name !== "Elm Street");
}

// Tall enough for the list of unsent work to draw every card.
test.use({ viewport: { width: 390, height: 2600 } });

for (const fixture of loadFixtures())
  test(`the organisation and the device of version ${fixture.version} open whole`, async ({
    phone,
    anotherPhone,
  }) => {
    test.slow();
    await restoreServer(fixture);
    await readsOrganisation(await anotherPhone(), fixture);
    await Promise.all(notesOf(fixture, "chat").map(followsUp));
    const [org] = fixture.all("organisations");
    if (org.storeMove) await finishesMove(org, fixture.all("stores"));

    await restoreDevice(phone.page, fixture);
    const reconnect = await phone.cutOff(SERVICES.auth, SERVICES.functions, SERVICES.database);
    await showsWorkOffline(phone, fixture);
    await reconnect();
    await sendsWork(phone, fixture);
  });
