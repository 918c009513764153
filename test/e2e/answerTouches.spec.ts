import { centreOf, Finger } from "./support/Finger";
import { expect, test } from "./support/fixtures";

test.use({ hasTouch: true });

/** Who judged each touch that ended on an answer: the app at once, or the browser. */
async function watchLifts(page) {
  const judges = await page.evaluateHandle(() => {
    const seen = [];
    addEventListener("touchend", ({ target, defaultPrevented }) => {
      if ((target as Element).role === "radio") seen.push(defaultPrevented ? "app" : "browser");
    });
    return seen;
  });
  return () => judges.jsonValue();
}

async function openRun(phone, chain) {
  await chain.setTemplate(Array.from({ length: 100 }, () => ({ category: "guest" })));
  const run = await (await phone.signInAs(chain.inspector)).startInspection();
  const radio = (item, name) => run.item(`Item ${item}`).getByRole("radio", { name });
  return { run, radio, finger: await Finger.on(phone.page), lifts: await watchLifts(phone.page) };
}

test("a tap answers as it lifts, and mouse and keys answer too", async ({ phone, chain }) => {
  const { run, radio, finger, lifts } = await openRun(phone, chain);
  await finger.down(await centreOf(radio(1, "Fail")));
  await finger.lift();
  await expect(run.chosen("Item 1")).toHaveAccessibleName("Fail");
  expect(await lifts()).toEqual(["app"]);

  const note = run.item("Item 1").getByRole("textbox");
  await note.fill("Sticky floor");
  await finger.down(await centreOf(radio(2, "Pass")));
  await finger.lift();
  await expect.poll(lifts).toEqual(["app", "browser"]);
  await radio(2, "Pass").tap();
  await expect(run.score).toHaveText("50.0%");
  await expect(note).not.toBeFocused();

  const presses = [
    ["N/A", (button) => button.click()],
    ["Pass", (button) => button.press("Space")],
    ["N/A", (button) => button.press("Enter")],
    // A screen reader sends a click alone.
    ["Pass", (button) => button.dispatchEvent("click")],
  ] as const;
  for (const [name, press] of presses) {
    await press(radio(2, name));
    await expect(run.chosen("Item 2")).toHaveAccessibleName(name);
  }

  const before = await lifts();
  await finger.down(await centreOf(radio(2, "N/A")));
  await finger.lift(800);
  await expect.poll(lifts, "a long press").toEqual([...before, "browser"]);
});

test("a drag, two fingers or stopping a fling answers nothing", async ({ phone, chain }) => {
  const { run, radio, finger, lifts } = await openRun(phone, chain);
  const start = await centreOf(radio(4, "Pass"));
  const beside = await centreOf(radio(4, "Fail"));

  await finger.down(beside);
  await finger.move(start);
  await finger.move(beside);
  await finger.lift(100);

  await finger.down(start, beside);
  await finger.lift();
  await expect.poll(lifts).toHaveLength(3);

  const above = (pixels) => ({ x: start.x, y: start.y - pixels });
  await finger.down(start);
  for (const pixels of [30, 60, 90, 120]) await finger.move(above(pixels));
  // Sent together, so that the list is still flying however slow the machine.
  await Promise.all([finger.lift(), finger.down(above(120))]);
  await finger.lift();
  await expect(radio(1, "Pass")).not.toBeInViewport({ ratio: 1 });

  await run.answer("Item 5", "N/A");
  await run.tap("Back");
  await expect
    .poll(async () => (await chain.all("inspections")).map(({ draft }) => Object.values(draft)))
    .toEqual([[{ result: "na" }]]);
  expect(await lifts()).not.toContain("app");
});
