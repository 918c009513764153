import { errorMessage } from "@/domain/errors";
import { seedAccount } from "../../dev/sample/seeding";
import { erasePeople } from "../../functions/src/people/erasure";
import { freshEmail } from "../support/chain";
import { expect, test } from "./support/fixtures";

const CLOSED = errorMessage("account-deleted");

test("the last admin hands over and leaves, and their work stays under Removed user", async ({
  phone,
  chain,
}) => {
  const home = await phone.signInAs(chain.admin);
  await phone.goOffline();
  await home.logReading("Walk-in cooler", "38");
  await phone.open("/settings/deletion");
  await expect(phone.text("still on this device: 1 unsent item.")).toBeVisible();
  await phone.tap("Delete my data");
  await expect(phone.alert("Needs connection")).toBeVisible();

  await phone.goOnline();
  await expect(phone.text("unsent item")).toBeHidden();
  await phone.tap("Delete my data");
  await expect(phone.alert("Choose who becomes the admin.")).toBeVisible();
  await phone.tap(/^New admin/);
  await phone.choose("Max Manager");
  await phone.tap("Delete my data");
  await phone.confirm("Delete for good");
  await expect(phone.text(CLOSED)).toBeVisible();
  await expect.poll(() => phone.storedRows(`linewalk/${chain.admin.id}`)).toEqual([]);

  await erasePeople.run();
  await (await phone.signInAs(chain.manager)).openStoreDetail();
  await expect(phone.section("Recent logs")).toContainText(/38 °F.*Removed user/);
  await phone.open("/settings/people");
  await expect(phone.button(/^Max Manager \(you\)/)).toContainText("Admin");
  await expect(phone.text(/Ada Admin|Removed user/)).toBeHidden();
});

test("a sole member is told that the organisation closes with them", async ({ phone }) => {
  await (await phone.open()).signUp(freshEmail("owner"));
  await phone.open("/settings/deletion");
  await expect(phone.text("so Robin's Grill closes too")).toBeVisible();
  await phone.tap("Delete my data");
  await expect(phone.heading("Close Robin's Grill?")).toBeVisible();
  await phone.confirm("Delete for good");
  await expect(phone.text(CLOSED)).toBeVisible();
});

test("someone who joined no organisation deletes their account", async ({ phone }) => {
  const { email } = await seedAccount(freshEmail());
  await (await phone.open()).trySignIn(email);
  await phone.tap("Delete my account");
  await phone.confirm("Delete");
  await expect(phone.text(errorMessage("account-deleted"))).toBeVisible();
  await (await phone.open()).trySignIn(email);
  await expect(phone.alert(errorMessage("wrong-credentials"))).toBeVisible();
});
