import { reading } from "../support/builders";
import { records } from "../support/chain";
import { ReadingPage } from "./pages/LogsPage";
import { expect, test } from "./support/fixtures";
import { chainSince, signInAt, storeTime } from "./support/storeTime";

test(
  "with no signal, a flag's clock runs, rechecks end its episode, and its actions close together",
  { tag: "@beyond-2" },
  async ({ phone }) => {
    const chain = await chainSince("2025-06-02 08:00", { presets: ["cooler"] });
    const good = reading(chain.inspector, chain.store, chain.cooler, {
      value: 39,
      at: storeTime("2025-06-02 10:00"),
    });
    await records("tempLogs").doc(good.id).set(good);
    const home = await signInAt(phone, chain.admin, "2025-06-02 13:50");
    const logs = await home.openLogs();
    await expect(logs.logged).toContainText("39 °F");
    await phone.goOffline();

    const entry = await (await logs.openReading("Walk-in cooler")).type("45");
    await expect(entry.text(/^Last in range 3 h 5\d min ago, at 39 °F$/)).toBeVisible();
    await expect(entry.alert("4 hours or more")).toBeHidden();
    await entry.check("Shut the door");
    await entry.save();
    await expect(logs.section("Rechecks")).toContainText(/In (30|2\d) min/);

    await phone.page.clock.fastForward("35:00");
    await phone.restart();
    await expect(home.section("Rechecks")).toContainText(/\d min late/);
    async function recheck(value, whileTyped = async () => {}) {
      await home.tap(/^Recheck Walk-in cooler/);
      await new ReadingPage(phone.page).type(value);
      await whileTyped();
      await entry.trySave();
      await home.shown();
    }
    await recheck("44", async () => {
      await expect(entry.text("Recheck: it last read 45 °F.")).toBeVisible();
      await expect(entry.alert("4 hours or more: its food may be unsafe")).toBeVisible();
      await entry.check("Discarded");
    });
    await expect(home.section("Rechecks")).toContainText("44 °F");
    await recheck("40");
    await expect(home.section("Rechecks")).toBeHidden();

    await home.openLogs();
    await expect(logs.tile("Walk-in cooler")).toContainText("45 °F");
    await logs.tile("Walk-in cooler").click();
    await expect(phone.text(/^Last in range 3 h 5\d min earlier, at 39 °F$/)).toBeVisible();
    await phone.tap(/^Episode of 2 flags/);
    await expect(phone.text(/^Back in range at 40 °F, 3\d min after the first flag/)).toBeVisible();
    await expect(phone.section("Readings").getByRole("button")).toHaveText([
      /45 °F/,
      /44 °F/,
      /40 °F/,
    ]);

    // They are the store manager's, so even an admin has to take them over first.
    await expect(phone.button("Acknowledge 2 actions")).toBeHidden();
    await phone.tap("Assign 2 actions");
    await phone.choose("Ada Admin");
    await phone.tap("Acknowledge 2 actions");
    await phone.tap("Mark 2 actions done");
    await expect(phone.text("Say what you did.")).toBeVisible();
    await phone.fill({ "What did you do?": "Cleared the fan" });
    await phone.tap("Mark 2 actions done");
    await phone.tap("Verify 2 actions");
    await expect(phone.section("Actions").getByRole("button")).toHaveText([/Verified/, /Verified/]);

    await phone.goOnline();
    await expect
      .poll(async () =>
        (await chain.all("actions")).map(({ status, doneNote, history }) => [
          status,
          doneNote,
          history.filter((event) => event.applied).length,
        ]),
      )
      .toEqual(Array(2).fill(["verified", "Cleared the fan", 5]));
  },
);
