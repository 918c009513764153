import { range } from "es-toolkit/math";
import { ActionPage } from "./pages/ActionsPage";
import { ReadingPage } from "./pages/LogsPage";
import { PhotosPage } from "./pages/PhotosPage";
import { TimersPage } from "./pages/TimersPage";
import { expect, test } from "./support/fixtures";
import { picture } from "./support/pictures";
import { chainSince, signInAt, storeTime } from "./support/storeTime";

/** Ticks every line, from Home and back. Resolves with how many there were. */
async function finishChecklist(home, name) {
  const checklist = await (await home.openLogs()).openChecklist(name);
  await checklist.progress.waitFor();
  const lines = await home.page.getByRole("checkbox").count();
  await checklist.tick(range(lines));
  await checklist.tap("Done");
  await home.openTab("Home");
  return lines;
}

test("a whole shift with no signal and a restart reaches the server once", async ({
  phone,
  page,
}) => {
  const chain = await chainSince("2025-06-02 06:00", { presets: ["cooler", "prep"] });
  await chain.setTemplate([{}, {}]);
  const home = await signInAt(phone, chain.manager, "2025-06-02 09:30");
  await phone.goOffline();

  const openingLines = await finishChecklist(home, "Opening");
  await (await home.openLogs()).tap("Start round · 2 left");
  const round = await new ReadingPage(page).type("45");
  await round.check("Moved the food");
  await round.trySave();
  await expect(round.heading("Prep line")).toBeVisible();
  await (await round.type("38")).trySave();
  await phone.openTab("Home");
  await (await (await TimersPage.openFrom(home)).timeOne()).tap("Back");

  const run = await (await home.startInspection()).answer("Item 1", "Fail");
  const evidence = new PhotosPage(run.item("Item 1"));
  await evidence.pick(await picture(page));
  await expect(evidence.thumbnails()).toHaveCount(1);
  await run.stored();

  await page.clock.setSystemTime(storeTime("2025-06-02 22:00"));
  await phone.restart();
  const result = await (await (await home.startInspection()).answer("Item 2", "Pass")).submit();
  await result.tap("Raise action: Item 1");
  await result.tap("See action: Item 1");
  const action = new ActionPage(page);
  await expect(new PhotosPage(action.section("Source")).thumbnails()).toHaveCount(1);
  await action.tap("Mark done");
  await action.fill({ "What did you do?": "Scrubbed it" });
  const shown = new PhotosPage(page.getByRole("main"));
  await shown.pick(await picture(page));
  await expect(shown.thumbnails()).toHaveCount(1);
  await action.tap("Save as done");
  await action.is("Done");
  await expect(shown.thumbnails()).toHaveCount(2);
  await action.tap("Back");
  await result.tap("Done");

  await (await home.openAction("Walk-in cooler at 45 °F")).acknowledge();
  await action.tap(/^Out-of-range reading/);
  await expect(phone.heading("Walk-in cooler")).toBeVisible();
  await phone.tap("Back");
  await (await action.is("Acknowledged")).tap("Back");
  const closingLines = await finishChecklist(home, "Closing");

  const expected = {
    checklistTicks: range(openingLines + closingLines).map(() => ({ done: true })),
    checklistLogs: ["closing", "opening"].map((kind) => ({ kind, completedBy: chain.manager.id })),
    tempLogs: [{ enteredValue: 45, outOfRange: true }, { enteredValue: 38 }],
    timerSessions: [{ overTarget: false }],
    inspections: [{ status: "submitted", scorePct: 50 }],
    inspectionAnswers: [{ result: "fail" }, { result: "pass" }],
    photos: ["answer", "action"].map((ownerType) => ({ ownerType, uploadState: "uploaded" })),
    actionEvents: ["raised", "raised", "acknowledged", "done"].map((type) => ({ type })),
    actions: [
      { sourceType: "answer", status: "done" },
      { sourceType: "templog", status: "acknowledged" },
    ],
  };
  for (const name of Object.keys(expected)) expect(await chain.all(name)).toEqual([]);

  await phone.goOnline();
  await home.allSent();
  for (const [name, outlines] of Object.entries(expected)) {
    await expect
      .poll(() => chain.all(name))
      .toEqual(expect.arrayContaining(outlines.map((fields) => expect.objectContaining(fields))));
    expect(await chain.all(name)).toHaveLength(outlines.length);
  }
});
