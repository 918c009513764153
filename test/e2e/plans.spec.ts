import { DAY, HOUR } from "@/domain/calendar";
import { errorMessage } from "@/domain/errors";
import { LOCAL_BILLING_KEY } from "../../dev/localBilling";
import { localReceipt } from "../../dev/localReceipt";
import { reading } from "../support/builders";
import { records } from "../support/chain";
import { expect, test } from "./support/fixtures";
import { SERVICES } from "./support/Phone";

test("an admin is warned, is refused once, and upgrades though the server misses the payment", async ({
  phone,
  chain,
}) => {
  for (const name of ["Oak", "Ash", "Yew"]) await chain.addStore(name);
  await chain.changeOrg({ entitledUntil: Date.now() + 3 * DAY - HOUR });
  await phone.signInAs(chain.admin);
  await expect(phone.text("Your free trial has 3 days left.")).toBeVisible();
  await phone.tap("Upgrade");
  const plan = phone.section("Your plan");
  await expect(plan).toContainText("4 active storesFree trial3 days left");

  // The local Billing refuses a purchase that it cannot store.
  const freeStorage = await phone.fillStorage();
  await phone.tap("Upgrade to Pro");
  await expect(phone.alert(errorMessage("purchase-refused"))).toBeVisible();
  await expect(plan).toContainText("Free trial");
  await freeStorage();

  await phone.tap("Choose Starter");
  await expect(phone.text("nothing is deleted")).toBeVisible();
  await phone.confirm("Continue");
  await expect(phone.page).toHaveURL(/stores\/keep/);
  await phone.tap("Back");
  await expect(plan).toContainText("3 active storesStarter");
  await expect(phone.button("Choose stores")).toBeVisible();

  const reconnect = await phone.cutOff(SERVICES.functions);
  await phone.tap("Upgrade to Pro");
  await expect(phone.text(errorMessage("purchase-unconfirmed"))).toBeVisible();
  await expect(plan).toContainText("Starter");
  await reconnect();
  await phone.page.reload();
  await expect(plan).toContainText("4 active storesProActive until");
});

test("a lapse leaves everything readable and stops new work, until a purchase is restored", async ({
  phone,
  anotherPhone,
  chain,
}) => {
  const log = reading(chain.inspector, chain.store, chain.cooler);
  await records("tempLogs").doc(log.id).set(log);
  const ivy = await (await anotherPhone()).signInAs(chain.inspector);
  await chain.changeOrg({ entitledUntil: Date.now() });
  await expect(ivy.alert(errorMessage("plan-lapsed"))).toBeVisible();
  await ivy.startInspection();
  await expect(ivy.heading("The plan has lapsed")).toBeVisible();
  await ivy.confirm("OK");
  await ivy.openStoreDetail();
  await expect(ivy.section("Recent logs")).toContainText("38 °F");
  await ivy.tap("Back");

  await (await phone.signInAs(chain.admin)).startInspection();
  await phone.confirm("See plans");
  await expect(phone.section("Your plan")).toContainText("Read-only since");
  await phone.tap("Restore purchase");
  await expect(phone.alert(errorMessage("no-purchase"))).toBeVisible();

  const boughtElsewhere = { plan: "pro", trialEndsAt: null, receipt: localReceipt("pro") };
  await phone.page.evaluate(
    ([key, row]) => localStorage.setItem(key, row),
    [LOCAL_BILLING_KEY, JSON.stringify(boughtElsewhere)],
  );
  await phone.tap("Restore purchase");
  await expect(phone.section("Pro")).toContainText("Current plan");
  await expect(ivy.alert(errorMessage("plan-lapsed"))).toBeHidden();
  await ivy.startInspection();
  await expect(ivy.page).toHaveURL(/\/run$/);
});
