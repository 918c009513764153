import { actionIdFor } from "@/domain/action";
import { DAY } from "@/domain/calendar";
import { STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { manualRaise, photo, reading, submitted, timing } from "../support/builders";
import { records } from "../support/chain";
import { ExportPage } from "./pages/ExportPage";
import { PhotosPage } from "./pages/PhotosPage";
import { ReplayPage } from "./pages/ReplayPage";
import { expect, test } from "./support/fixtures";
import { chainWithPastDay, onPastDay, PAST_DAY, storeAll } from "./support/pastDay";
import { SERVICES } from "./support/Phone";
import { picture } from "./support/pictures";
import { chainSince } from "./support/storeTime";

const FORMULA = '=SUM(A1,"é")\n@second; line';
const MARKUP = `</blockquote><script>document.title="ran"</script><img src=x> &amp; "it's"`;
const COUNTING = /runAggregationQuery/;

test.use({ timezoneId: "Asia/Tokyo" });

test("each kind of record downloads as CSV, also on a lapsed plan", async ({ phone }) => {
  const chain = await chainWithPastDay(FORMULA);
  const west = await chain.addStore("+West", {
    timezone: "America/Los_Angeles",
    presets: ["freezer"],
  });
  const freezer = (await chain.all("equipment")).find(({ storeId }) => storeId === west.id);
  await storeAll([
    ["tempLogs", reading(chain.admin, west, freezer, { at: onPastDay("12:00"), value: -4 })],
  ]);
  await records("users").doc(chain.inspector.id).update({ deletionRequestedAt: Date.now() });
  await chain.changeOrg({ plan: "lapsed", entitledUntil: Date.now() - 30 * DAY });
  await phone.signInAs(chain.admin);
  await phone.page.goto(`/replay?store=${chain.store.id}&date=${PAST_DAY}`);
  const form = await new ReplayPage(phone.page).openExport();
  await form.tap("Stores: Elm Street");
  await form.check("+West");
  await form.confirm("Done");
  const rowsOf = async (kind) => (await form.csv(kind)).rows;
  const guarded = `'${FORMULA}`;

  const { name, text, rows } = await form.csv("Readings");
  expect(name).toMatch(/^linewalk-readings-2025-06-02-to-2025-06-02-as-of-[\d-]+\.csv$/);
  expect(text).toMatch(/^\uFEFFStore,Store code,Day,Taken,Equipment,/);
  expect(rows).toMatchObject([
    {
      Store: "'+West",
      Taken: "2025-06-02 09:00",
      Reading: "-4",
      "Reading (°C)": "-20",
      UTC: "2025-06-02T16:00:00.000Z",
    },
    {
      Taken: "2025-06-02 10:05",
      Reading: "83",
      Version: "Original",
      Replaced: "Yes",
      "Logged by": "Removed user",
    },
    {
      Taken: "2025-06-02 10:05",
      Reading: "38",
      Version: "Correction",
      Replaced: "No",
      Reason: guarded,
      "Corrects id": rows[1]["Record id"],
    },
    { Store: "Elm Street", Reading: "3.5", Unit: "°C", Timezone: "America/New_York" },
  ]);
  expect(await rowsOf("Checklists")).toMatchObject([
    { Checklist: "Opening", Finished: "2025-06-02 08:15", "Not ticked": "" },
  ]);
  expect(await rowsOf("Inspections")).toMatchObject([
    { Day: PAST_DAY, Inspector: "Max Manager", "Score (%)": "75", Grade: "C" },
  ]);
  expect(await rowsOf("Answers")).toMatchObject([
    { Item: "Item 1", Weight: "3", Result: "Pass", Note: "" },
    { Item: "Item 2", Weight: "1", Result: "Fail", Note: guarded },
  ]);
  expect(await rowsOf("Timings")).toMatchObject([
    { Seconds: "250", "Over target": "Yes", Note: guarded },
  ]);
  expect(await rowsOf("Actions")).toMatchObject([
    { Status: "Verified", Due: "2025-06-02 12:05", "Done note": guarded },
  ]);
  expect(await rowsOf("Action history")).toMatchObject([
    { Event: "Raised", "Assignee set": "Max Manager" },
    { Event: "Marked done", Action: "Walk-in cooler at 83 °F", Note: guarded },
  ]);

  await form.fill({ "First day": "2025-06-03" });
  await expect(form.text("This is before the first day.")).toBeVisible();
  await form.fill({ "Last day": "2025-06-30" });
  expect(await rowsOf("Action history")).toMatchObject([
    { Time: "2025-06-03 00:00", By: "Ada Admin" },
  ]);
  await form.start("Timings");
  await expect(form.alert("No timings in these days")).toBeVisible();
});

test("an export of 31 stores is whole, can be cancelled, and is refused past its limit", async ({
  phone,
  chain,
}) => {
  const stores = Array.from({ length: 31 }, (_, n) => ({
    ...chain.store,
    id: `${chain.store.id}${n}`,
    name: `Store ${n}`,
  }));
  const logs = stores.map((store, n) => ({
    ...{ id: `${chain.orgId}_${n}`, orgId: chain.orgId, storeId: store.id },
    ...{
      kind: "opening",
      date: PAST_DAY,
      items: [],
      startedAt: n,
      completedBy: null,
      completedAt: null,
    },
  }));
  await storeAll([
    ...stores.map((store) => ["stores", store]),
    ...logs.map((log) => ["checklistLogs", log]),
  ]);
  await phone.signInAs(await chain.addPerson("manager", stores));
  await phone.page.goto(`/export?date=${PAST_DAY}`);
  const form = new ExportPage(phone.page);
  await form.tap("Stores: Choose stores");
  await form.confirm("Select all");
  await form.confirm("Done");
  const downloads = [];
  phone.page.on("download", (download) => downloads.push(download));

  const counts = [];
  const release = await phone.intercept([COUNTING], (route) => counts.push(route));
  await form.start("Checklists");
  await expect.poll(() => counts.length).toBe(2);
  await expect(phone.page.getByRole("progressbar", { name: "Export progress" })).toBeVisible();
  await form.tap("Cancel export");
  await Promise.all(counts.splice(0).map((route) => route.continue()));

  // Storing 50,000 records would slow every other test, so the server's count is answered here.
  await form.start("Checklists");
  await expect.poll(() => counts.length).toBe(2);
  for (const route of counts) {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /"integerValue": ?"\d+"/,
      '"integerValue":"25001"',
    );
    await route.fulfill({ response, body });
  }
  await expect(form.alert("An export holds up to 50,000 records")).toBeVisible();
  await release();

  const { rows } = await form.csv("Checklists");
  expect(rows.map((row) => row["Record id"]).sort()).toEqual(logs.map(({ id }) => id).sort());
  expect([rows[0].Store, rows.at(-1).Store]).toEqual(["Store 0", "Store 30"]);
  expect(downloads).toHaveLength(1);
});

test("an inspection prints with its notes, photos, timings and actions, all as text", async ({
  phone,
}) => {
  const chain = await chainSince("2025-06-02 06:00");
  const { admin } = chain;
  const store = await chain.addStore("<i>Elm</i> & Co", { code: '"/><b>' });
  const version = await chain.setTemplate([
    { text: MARKUP, critical: true },
    {},
    { weight: 5 },
    {},
  ]);
  const at = onPastDay("23:30");
  const results = { "item-1": "fail", "item-2": "fail", "item-3": "pass", "item-4": "na" };
  const { inspection, answers, writes } = submitted(admin, store, version, results, { at });
  [answers[0].note, answers[1].note, answers[2].note] = [MARKUP, null, "Spotless"];
  const inspectionId = inspection.id;
  const actionId = actionIdFor(inspection, "answer", answers[0].id);
  const source = {
    sourceType: "answer",
    sourceId: answers[0].id,
    inspectionId,
    subjectId: "item-1",
    critical: true,
  };
  const preview = (await picture(phone.page, { width: 160, height: 120 })).buffer.toString(
    "base64",
  );
  const photoOf = (fields) => ["photos", photo(admin, store, { at, preview, ...fields })];
  await storeAll([
    ...writes,
    ["actionEvents", manualRaise(admin, store, admin, { at, title: MARKUP, actionId, source })],
    ["timerSessions", timing(admin, store, { at, inspectionId, seconds: 250, note: MARKUP })],
    photoOf({ ownerType: "answer", ownerId: answers[0].id, inspectionId }),
    photoOf({ ownerType: "answer", ownerId: answers[2].id, inspectionId }),
    photoOf({ ownerType: "action", ownerId: actionId }),
  ]);
  await expect.poll(() => chain.all("actions"), { timeout: 60_000 }).toHaveLength(1);
  await phone.signInAs(admin);
  await phone.page.goto(`/inspections/${inspectionId}`);
  const result = new ExportPage(phone.page);

  const paper = await result.printed();
  await expect(paper).toHaveTitle("linewalk-inspection-b-2025-06-02");
  await expect(paper.getByRole("banner")).toContainText(
    `<i>Elm</i> & Co Store "/><b> · Jun 2, 2025 23:30 · Ada Admin`,
  );
  await expect(paper.getByRole("main")).toContainText("D 71.4% · Failed Critical fail");
  await expect(paper.getByText(MARKUP)).toHaveCount(4);
  await expect(paper.locator("script, i")).toHaveCount(0);
  expect(
    await paper.locator("img").evaluateAll((all) => all.map((img) => img.naturalWidth)),
  ).toEqual([160, 160, 160]);
  const part = (name) => paper.getByRole("region", { name });
  await expect(part("Failed items")).toContainText(
    "Open, overdue Ada Admin · due Jun 3, 2025 00:30",
  );
  await expect(part("Failed items")).toContainText("Its photo has not arrived yet.");
  await expect(part("Timings")).toContainText(/4:10\s*4:00\s*Over target/);
  await expect(part("Other answers")).toContainText("Spotless");

  await phone.goOffline();
  await result.tap("Export as PDF");
  await expect(result.alert("Needs connection")).toBeVisible();
});

test("work that has yet to sync prints too, with its full photos", async ({ phone, chain }) => {
  const [first, , , , , , other] = STARTER_QUESTIONS;
  await phone.cutOff(SERVICES.writes);
  const run = await (await phone.signInAs(chain.manager)).startInspection();
  await run.answer(first.text, "Fail");
  const photos = new PhotosPage(run.item(first.text));
  await photos.pick([
    await picture(phone.page, { width: 1200, height: 900 }),
    await picture(phone.page, { width: 900, height: 1200 }),
  ]);
  await expect(photos.thumbnails()).toHaveCount(2);
  await run.walkStarter({
    [first.id]: "Nobody looked up.\nTwo guests left.",
    [other.id]: "Seen twice",
  });
  const result = await run.submit();
  await result.expectToast("2 actions raised", () => result.tap("Raise 2 actions"));

  const paper = await new ExportPage(phone.page).printed();
  expect(
    await paper.locator("img").evaluateAll((all) => all.map((img) => img.naturalWidth)),
  ).toEqual([800, 600]);
  await expect(paper.getByText("Action:")).toHaveCount(2);
  await expect(paper.getByText(/^(Pass|Fail)$/)).toHaveCount(STARTER_QUESTIONS.length);
  expect(await chain.all("inspections")).toEqual([]);
});
