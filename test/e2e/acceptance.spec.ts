import { getAuth } from "firebase-admin/auth";
import { DAY, HOUR } from "@/domain/calendar";
import { freshEmail, records, seedChain } from "../support/chain";
import { expect, test } from "./support/fixtures";

test("signing up founds an organisation", { tag: "@acceptance-01" }, async ({ phone }) => {
  const email = freshEmail();
  const home = await (await phone.open()).signUp(`  ${email.toUpperCase()} `);
  await expect(home.text("Add your first store")).toBeVisible();

  const { uid, customClaims } = await getAuth().getUserByEmail(email);
  const user = (await records("users").doc(uid).get()).data();
  expect(user).toMatchObject({ email, role: "admin", displayName: "Robin Owner" });
  expect(customClaims).toEqual({ orgId: user.orgId, role: "admin" });
  const org = (await records("organisations").doc(user.orgId).get()).data();
  expect(org).toMatchObject({ name: "Robin's Grill", plan: "trial", timezone: "America/New_York" });
  expect(org.trialEndsAt - org.createdAt).toBe(14 * DAY);
});

test("weights of 2, 1 and 1 score 66.7", { tag: "@acceptance-02" }, async ({ phone, chain }) => {
  await chain.setTemplate([{ weight: 2 }, {}, {}]);
  const run = await (await phone.signInAs(chain.inspector)).startInspection();
  await run.answer("Item 1", "Pass");
  await expect(run.score).toHaveText(/^100/);
  await run.answer("Item 2", "Fail");
  await run.answer("Item 3", "N/A");
  await expect(run.score).toHaveText("66.7%");

  await run.tap("Submit");
  await expect(run.item("Item 2").getByRole("alert")).toContainText("needs a note");
  await run.answer("Item 2", "Fail", "x".repeat(5001));
  await run.tap("Submit");
  await expect(run.item("Item 2").getByRole("alert")).toContainText("5,000 characters");
  await expect(run.item("Item 2").getByRole("textbox")).toHaveValue("x".repeat(5001));

  const result = await (await run.answer("Item 2", "Fail", "Bins overflowing")).submit();
  await expect(result.grade).toHaveText("D");
  await expect(result.section("By category")).toContainText("Guest Experience66.7%");
  await expect(result.section("Result")).toContainText("Bins overflowing");
  await expect
    .poll(() => chain.all("inspections"))
    .toMatchObject([{ status: "submitted", scorePct: 66.7, grade: "D", criticalFail: false }]);
});

test("a critical failure caps the grade", { tag: "@acceptance-03" }, async ({ phone, chain }) => {
  await chain.setTemplate([{ weight: 5 }, { weight: 5 }, { critical: true }]);
  const run = await (await phone.signInAs(chain.inspector)).startInspection();
  await run.answer("Item 1", "Pass");
  await run.answer("Item 2", "Pass");
  const result = await (await run.answer("Item 3", "Fail", "No soap at the sink")).submit();
  await expect(result.grade).toHaveText("D");
  await expect(result.alert("Critical fail")).toBeVisible();
  await expect
    .poll(() => chain.all("inspections"))
    .toMatchObject([{ scorePct: 90.9, grade: "D", criticalFail: true }]);
});

test(
  "45 °F in the cooler raises an action",
  { tag: "@acceptance-05" },
  async ({ phone, anotherPhone, chain }) => {
    const home = await phone.signInAs(chain.inspector);
    const reading = await (await home.openLogs()).openReading("Walk-in cooler");
    await reading.type("45");
    await expect(reading.text("Too warm: the limit is 32–41 °F")).toBeVisible();
    await reading.trySave();
    await expect(reading.alert("Say what you did about it.")).toBeVisible();
    expect(await chain.all("tempLogs")).toEqual([]);

    await reading.check("Moved the food");
    await reading.save();
    await phone.openTab("Home");
    await expect(home.section("Raised by me")).toContainText("Max Manager");
    await expect.poll(() => chain.all("actions")).toHaveLength(1);
    const [log] = await chain.all("tempLogs");
    expect(log).toMatchObject({
      readingC: 7.22,
      outOfRange: true,
      correctiveNote: "Moved the food",
    });
    expect(await chain.all("actions")).toMatchObject([
      { assigneeId: chain.manager.id, dueAt: log.loggedAt + 2 * HOUR, status: "open" },
    ]);

    const managers = await (await anotherPhone()).signInAs(chain.manager);
    await expect(managers.section("My actions")).toContainText("Walk-in cooler at 45 °F");
    await managers.openStoreDetail();
    await expect(managers.section("Open actions")).toContainText("Walk-in cooler at 45 °F");
    await expect(managers.section("Recent logs")).toContainText("Ivy Inspector");
  },
);

test("another chain's store is not found", { tag: "@acceptance-09" }, async ({ phone, chain }) => {
  const rival = await seedChain();
  await phone.signInAs(chain.admin);
  await phone.open(`/stores/${chain.store.id}`);
  await expect(phone.heading("Elm Street")).toBeVisible();
  for (const path of [`/stores/${rival.store.id}`, `/reading/${rival.cooler.id}`, "/stores/none"]) {
    await phone.open(path);
    await expect(phone.text("Not found")).toBeVisible();
    await expect(phone.heading("Elm Street")).toBeHidden();
  }
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(rival.orgId);
});
