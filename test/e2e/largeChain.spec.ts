import { range } from "es-toolkit/math";
import { writeRecords } from "../../dev/sample/writeRecords";
import { saveStores } from "../../functions/src/stores/saveStores";
import { storeActions } from "../support/actions";
import { actionThatIs } from "../support/actionStories";
import { submitted } from "../support/builders";
import { records } from "../support/chain";
import { PeoplePage } from "./pages/PeoplePage";
import { Screen } from "./pages/Screen";
import { expect, test } from "./support/fixtures";

test("a phone keeps only its near stores' people, and fetches the others when it needs them", async ({
  phone,
  chain,
}) => {
  const { admin, store, orgId } = chain;
  const rows = range(30).map((n) => ({ name: `Store ${n}`, code: `${n}`, timezone: "UTC" }));
  await saveStores(orgId, { rows, presets: [] }, Date.now());
  const far = await chain.addStore("Zenith Park", { presets: [] });
  const zoe = await chain.addPerson("manager", [far], "Zoe Faraway");
  const lee = await chain.addPerson("inspector", [far], "Lee Leaver");
  await storeActions(
    Object.entries({ Sweep: lee, Mop: { ...lee, id: "unknown" } }).map(([title, assignee]) =>
      actionThatIs("open", { manager: admin, store, assignee }, { title }),
    ),
  );
  const list = await (await phone.signInAs(admin)).openActions();
  await expect(list.card("Sweep")).toContainText("Lee Leaver");
  await expect(list.card("Mop")).toContainText("Removed user");
  await records("users").doc(lee.id).update({ deletionRequestedAt: Date.now() });
  await expect(list.card("Sweep")).toContainText("Removed user");

  await list.tap("Assignee: Anyone");
  await list.choose("Zoe Faraway");
  await expect(list.button("Assignee: Zoe Faraway")).toBeVisible();
  const kept = async () => String(await phone.storedRows("/cache/people"));
  await expect.poll(kept).toContain("Max Manager");
  expect(await kept()).not.toContain("Zoe Faraway");

  await phone.open(`/actions/new?storeId=${far.id}`);
  await expect(list.button("Assignee: Zoe Faraway")).toBeVisible();

  const people = await PeoplePage.openOn(phone);
  await people.changeAccess(zoe, "Inspector");
});

test("a result with 300 failures draws a screenful, and scrolls to the last", async ({
  phone,
  chain,
}) => {
  const version = await chain.setTemplate(range(301).map(() => ({})));
  const results = range(1, 302).map((n) => [`item-${n}`, n > 300 ? "pass" : "fail"]);
  const sent = submitted(chain.inspector, chain.store, version, Object.fromEntries(results));
  await writeRecords({ inspectionAnswers: sent.answers, inspections: [sent.inspection] });
  await phone.signInAs(chain.inspector);
  await phone.open(`/inspections/${sent.inspection.id}`);
  const result = new Screen(phone.page);
  await expect(result.text("That leaves 295 more failed items")).toBeVisible();
  await result.button("Raise 300 actions").scrollIntoViewIfNeeded();
  await result.button("Raise action: Item 1").hover();
  expect(await result.button(/^Raise action:/).count()).toBeLessThan(30);

  const last = result.button("Raise action: Item 300");
  await expect(async () => {
    await phone.page.mouse.wheel(0, 100_000);
    expect(await last.isVisible()).toBe(true);
  }).toPass();
  await last.click();
  await expect(result.button("See action: Item 300")).toBeVisible();
  await result.tap("Show 1 other answer");
  await expect(result.text("Item 301")).toBeVisible();
  await expect
    .poll(() => chain.all("actions"))
    .toMatchObject([{ subjectId: "item-300", assigneeId: chain.manager.id }]);
});
