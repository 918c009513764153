import { actionIdFor } from "@/domain/action";
import { STARTER_LINES } from "@/domain/starterTemplate";
import { actionEvent, checklistTick, reading } from "../support/builders";
import { records } from "../support/chain";
import { foodReading } from "../support/food";
import { BinderPage } from "./pages/BinderPage";
import { expect, test } from "./support/fixtures";
import { chainSince, signInAt, storeTime } from "./support/storeTime";

/** A reading and a flag in April, then on June 1 a corrected one, a missed check and a flag that was dealt with. */
async function seedRecord() {
  const chain = await chainSince("2025-04-10 08:00", { presets: ["cooler"] });
  const { inspector, manager, store, cooler } = chain;
  const at = (moment) => storeTime(`2025-${moment}`);
  const read = (moment, value, fields = {}) =>
    reading(inspector, store, cooler, { value, at: at(moment), ...fields });
  const [mistyped, flag] = [read("06-01 10:00", 33), read("06-01 18:00", 46)];
  const step = (type, moment) =>
    actionEvent(manager, store, actionIdFor(flag, "templog", flag.id), type, { at: at(moment) });
  const work = {
    tempLogs: [
      ...[
        read("04-10 10:00", 34.5),
        read("04-15 10:00", 47),
        mistyped,
        flag,
        read("06-01 18:30", 40),
      ],
      read("06-01 10:02", 38, { correctsId: mistyped.id, reason: "Hit the wrong key" }),
    ],
    foodReadings: [
      foodReading(inspector, store, { kind: "reheating", value: 170, at: at("06-01 11:00") }),
    ],
    actionEvents: [step("done", "06-01 18:40"), step("verified", "06-01 19:00")],
    checklistTicks: STARTER_LINES.opening.map(({ id }) =>
      checklistTick(inspector, store, { lineId: id, at: at("06-01 09:00") }),
    ),
  };
  for (const [name, all] of Object.entries(work))
    await Promise.all(all.map((record) => records(name).doc(record.id).set(record)));
  return chain;
}

test(
  "the binder opens and prints after a restart with no signal, and takes any range online",
  { tag: "@beyond-5" },
  async ({ phone }) => {
    const chain = await seedRecord();
    await signInAt(phone, chain.inspector, "2025-06-02 08:00");
    const cached = async (name) => String(await phone.storedRows(`/cache/${name}`));
    await expect.poll(() => cached("flagActions")).toContain('"status":"verified"');
    await expect.poll(() => cached("checklistLogs")).toMatch(/"completedAt":\d/);
    await expect.poll(() => cached("foodLogs")).toContain("Chili");
    await phone.goOffline();
    await phone.page.clock.fastForward("08:00:00");
    await phone.restart();

    const binder = await new BinderPage(phone.page).open();
    await expect(binder.completeness).toContainText(
      /^Complete from May 4, 2025 up to Jun 2, 2025 at 08:0\d\.This is the copy on this device/,
    );
    await expect(binder.line("· 38 °F")).toContainText("10:00 · Limit 32–41 °F · Ivy Inspector");
    await expect(binder.line("· 38 °F")).toContainText(
      "Was 33 °F, corrected by Ivy Inspector, Jun 1, 10:02: Hit the wrong key",
    );
    await expect(binder.line("Opening checklist · 10 of 10")).toContainText("Done");
    await binder.choose(/^Flags/);
    await expect(binder.line("46 °F")).toContainText("Last in range 8 h earlier, at 38 °F");
    await expect(binder.line("46 °F")).toContainText("Verified by Max Manager, Jun 1, 19:00");

    const paper = await binder.printed();
    const part = (name) => paper.getByRole("region", { name });
    await expect(part("Flags")).toContainText("Action done by Max Manager, Jun 1, 18:40: Fixed");
    await expect(part("Jun 1, 2025").getByRole("row", { name: "No reading" })).toHaveText(
      /14:00 check[^]*Missed/,
    );
    await expect(part("Jun 1, 2025").getByRole("row", { name: "Chili" })).toHaveText(
      /170 °F[^]*165 °F or above[^]*Passed/,
    );
    await expect(part("Opening checklist")).toContainText(STARTER_LINES.opening[0].text);
    // Two checks have passed since the phone last heard, and someone else may have made them.
    await expect(part("Jun 2, 2025")).toHaveText(/2025\s*Nothing on this device\.\s*$/);
    await paper.close();

    await binder.showDates("2025-04-10", "2025-04-10");
    await expect(binder.heading("Needs connection")).toBeVisible();
    await phone.goOnline();
    await expect(binder.line("34.5 °F")).toContainText("In range");
    await expect(binder.completeness).toContainText("Complete from Apr 10, 2025 to Apr 10, 2025.");
    await binder.showDates("2025-04-15", "2025-04-15");
    await expect(binder.line("47 °F")).toContainText(/Last in range .* at 34\.5\s°F/);
    await binder.showDates("2025-06-02", "2025-06-02");
    await expect(binder.line("No reading for the 10:00 check")).toContainText("Missed");
    await expect(binder.completeness).toContainText(/up to Jun 2, 2025 at 16:0\d/);
  },
);
