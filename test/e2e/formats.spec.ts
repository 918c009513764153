import { omit } from "es-toolkit/object";
import { restoreDevice } from "../formats/deviceCopy";
import { loadFixtures } from "../formats/fixtures";
import { restoreServer } from "../formats/serverCopy";
import { stored } from "../support/server";
import { PhotosPage } from "./pages/PhotosPage";
import { ReportsPage } from "./pages/ReportsPage";
import { TimersPage } from "./pages/TimersPage";
import { expect, test } from "./support/fixtures";
import { SERVICES } from "./support/Phone";
import { signInAt } from "./support/storeTime";

/** What each screen shows of the story in test/formats/record.ts. */
function screensOf({ all }) {
  const idOf = (collection) => all(collection)[0].id;
  const store = `/stores/${idOf("stores")}`;
  return {
    [`/inspections/${idOf("inspections")}`]: ["50.0%", "Sticky floor", "Coach’s summary"],
    [`/actions/${idOf("actions")}`]: ["Walk-in cooler at 45 °F", "Ada Admin"],
    [`/timings/${idOf("timerSessions")}`]: ["Drive-thru"],
    [`${store}/binder`]: ["45 °F", "Moved the food", "Soup", "170 °F"],
    [`${store}/checklists/2025-06-02/opening`]: ["1 of 10"],
    "/settings/template": ["Item 2"],
    "/settings/people": [all("invitations")[0].email, "Ivy Inspector"],
  };
}

async function readsOrganisation(phone, fixture) {
  const admin = fixture.all("users").find(({ role }) => role === "admin");
  const reports = await ReportsPage.openFrom(await signInAt(phone, admin, "2025-06-02 23:00"));
  await reports.expectBehind(/^Score: 50.0%.*1 inspection/, "1 inspection", ["50.0%"]);
  for (const [path, texts] of Object.entries(screensOf(fixture))) {
    await phone.open(path);
    for (const text of texts) await expect.soft(phone.text(text).first(), path).toBeVisible();
  }
  await phone.open("/settings/food-limits");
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
  await expect(phone.text("Everything is sent")).toBeVisible({ timeout: 90_000 });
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

    await restoreDevice(phone.page, fixture);
    const reconnect = await phone.cutOff(SERVICES.auth, SERVICES.functions, SERVICES.database);
    await showsWorkOffline(phone, fixture);
    await reconnect();
    await sendsWork(phone, fixture);
  });
