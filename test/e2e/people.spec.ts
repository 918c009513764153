import { errorMessage } from "@/domain/errors";
import { PASSWORD } from "../support/chain";
import { PeoplePage } from "./pages/PeoplePage";
import { SignInPage } from "./pages/SignInPage";
import { expect, test } from "./support/fixtures";

test("a change of stores or role, and a removal, reach the person's phone at once", async ({
  phone,
  anotherPhone,
  chain,
}) => {
  const { admin, manager, inspector } = chain;
  await chain.addStore("Oak Avenue");
  const ivyPhone = await anotherPhone();
  await Promise.all([phone.signInAs(admin), ivyPhone.signInAs(inspector)]);
  const people = await PeoplePage.openOn(phone);

  await people.card(admin).click();
  await people.choose(/^Manager/);
  await people.tap("Save");
  await people.confirm("Step down");
  await expect(people.alert(errorMessage("last-admin"))).toBeVisible();
  await people.tap("Back");
  await people.confirm("Leave");

  await people.changeAccess(inspector, "Manager", ["Elm Street", "Oak Avenue"]);
  await expect(ivyPhone.text("Oak Avenue").first()).toBeVisible();
  await people.search("manager oak");
  await expect(people.card(manager)).toBeHidden();

  const ivyPeople = await PeoplePage.openOn(ivyPhone);
  await expect(ivyPeople.heading("Admins only")).toBeVisible();
  await people.search("ivy");
  await people.changeAccess(inspector, "Admin");
  await expect(ivyPeople.card(manager)).toBeVisible();

  await people.card(inspector).click();
  await people.tap("Remove access");
  await people.confirm("Remove access");
  await expect(ivyPhone.alert(errorMessage("account-disabled"))).toBeVisible();
  await people.tap("Restore access");
  await expect(people.button("Remove access")).toBeVisible();
  await ivyPhone.signInAs(inspector);
});

test("someone changes their name, unit and password", async ({ phone, chain }) => {
  const home = await phone.signInAs(chain.inspector);
  await phone.open("/settings/profile");
  await phone.tap("Change password");
  await phone.fill({ "Current password": "a wrong guess", "New password": "short" });
  await phone.tap("Save password");
  await expect(phone.alert(errorMessage("weak-password"))).toBeVisible();
  await phone.fill({ "New password": "pickles and onions" });
  await phone.tap("Save password");
  await expect(phone.alert(errorMessage("wrong-password"))).toBeVisible();
  await phone.fill({ "Current password": PASSWORD });
  await phone.tap("Save password");

  await phone.choose("Celsius");
  await phone.fill({ "Your name": " " });
  await phone.tap("Save profile");
  await expect(phone.alert("Enter your name.")).toBeVisible();
  await phone.fill({ "Your name": " Ivy Núñez " });
  await phone.tap("Save profile");
  await home.shown();
  expect((await chain.all("users")).map((each) => each.displayName)).toContain("Ivy Núñez");

  await home.signOut();
  await new SignInPage(phone.page).signIn(chain.inspector.email, "pickles and onions");
  await phone.open(`/reading/${chain.cooler.id}`);
  await expect(phone.page.getByRole("radio", { name: "°C" })).toBeChecked();
});
