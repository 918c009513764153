import { CATEGORIES } from "@/domain/template";
import { InspectionPage } from "./pages/InspectionPage";
import { expect, test } from "./support/fixtures";

test("a draft is resumed from Home, and discarded only on purpose", async ({ phone, chain }) => {
  await chain.setTemplate([{}, {}]);
  const home = await phone.signInAs(chain.inspector);
  const run = await (await home.startInspection()).answer("Item 1", "N/A");
  await run.tap("Back");
  await expect.poll(() => chain.all("inspections")).toMatchObject([{ status: "draft" }]);
  await home.tap("Discard the draft for Elm Street");
  await home.confirm("Cancel");
  await home.tap(/1 answer · started/);
  await run.answer("Item 2", "N/A");
  await run.tap("Submit");
  await expect(run.alert("There is nothing to score")).toBeVisible();

  await run.tap("Back");
  await home.tap("Discard the draft for Elm Street");
  await home.confirm("Discard");
  await expect.poll(() => chain.all("inspections")).toEqual([]);
  await (await phone.restart()).allSent();
  await expect(home.button("Start inspection")).toBeVisible();
});

test("a draft continues on its author's second device", async ({ phone, anotherPhone, chain }) => {
  await chain.setTemplate([{}, {}]);
  const first = await (await phone.signInAs(chain.inspector)).startInspection();
  await first.answer("Item 1", "Fail", "Begun on the phone");
  await expect.poll(() => chain.all("inspections")).toHaveLength(1);

  const tablet = await anotherPhone();
  await (await tablet.open(phone.page.url())).trySignIn(chain.inspector.email);
  const second = new InspectionPage(tablet.page);
  await expect(second.item("Item 1").getByRole("textbox")).toHaveValue("Begun on the phone");
  await second.answer("Item 2", "Pass");
  await expect(first.chosen("Item 2")).toHaveAccessibleName("Pass");
  await second.submit();
  await expect(first.section("Result")).toContainText("Begun on the phone");
  await expect.poll(() => chain.all("inspections")).toMatchObject([{ scorePct: 50 }]);
});

test("Submit jumps to what is missing, far down a 600-item template", async ({ phone, chain }) => {
  await chain.setTemplate(
    Array.from({ length: 600 }, (_, index) => ({
      category: CATEGORIES[Math.floor(index / 100)],
      required: [1, 95, 487, 600].includes(index + 1),
    })),
  );
  const run = await (await phone.signInAs(chain.inspector)).startInspection();
  await run.answer("Item 1", "Pass");
  for (const text of ["Item 95", "Item 487", "Item 600"]) {
    await run.tap("Submit");
    await expect(run.item(text).getByText("This item needs an answer.")).toBeInViewport();
    await run.answer(text, text === "Item 600" ? "Fail" : "Pass");
  }
  await run.openTab(/^Guest/);
  await run.tap("Submit");
  await expect(run.alert("1 failed item needs a note")).toBeVisible();
  await expect(run.item("Item 600").getByRole("alert")).toBeInViewport();
  await (await run.answer("Item 600", "Fail", "Cold fries")).submit();
  await expect.poll(() => chain.all("inspections")).toMatchObject([{ scorePct: 75 }]);
});

test("two tabs of one browser share a draft, a queue and a session", async ({ phone, chain }) => {
  await chain.setTemplate([{}, {}]);
  const home = await phone.signInAs(chain.manager);
  const otherHome = await (await phone.newTab()).restart();
  await phone.goOffline();
  await home.logReading("Walk-in cooler", "38");
  await expect(otherHome.syncPill).toHaveText("1 waiting");
  const run = await (await home.startInspection()).answer("Item 1", "Pass");
  await expect(otherHome.section("Drafts to resume")).toContainText("1 answer");
  await (await otherHome.startInspection()).answer("Item 2", "Pass");
  await expect(run.chosen("Item 2")).toHaveAccessibleName("Pass");
  await (await run.submit()).tap("Done");
  await otherHome.tap("Done");

  await phone.goOnline();
  await Promise.all([home.allSent(), otherHome.allSent()]);
  expect(await chain.all("tempLogs")).toHaveLength(1);
  expect(await chain.all("inspections")).toMatchObject([{ status: "submitted" }]);
  await home.signOut();
  await expect(otherHome.heading("Sign in to Linewalk")).toBeVisible();
});
