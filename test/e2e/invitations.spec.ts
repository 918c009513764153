import { INVITATIONS_PER_ADDRESS } from "../../functions/src/accounts/inviting";
import { spendAllowance } from "../../functions/src/platform/rateLimit";
import { freshEmail } from "../support/chain";
import { mailTo } from "../support/mail";
import { LinkPage } from "./pages/LinkPage";
import { PeoplePage } from "./pages/PeoplePage";
import { SettingsPage } from "./pages/SettingsPage";
import { expect, test } from "./support/fixtures";

async function invite(settings, email) {
  await settings.open("Invite people");
  await settings.fill({ "Email addresses": email });
  await settings.tap("Send invitation");
  await expect(settings.field("Email addresses")).toBeHidden();
}

test(
  "an invited inspector scores 66.7 on a template edited on screen",
  { tag: "@acceptance-02" },
  async ({ phone, anotherPhone, chain }) => {
    const email = freshEmail();
    await chain.setTemplate([{ weight: 5 }, {}]);
    const settings = await SettingsPage.openAs(phone, chain.admin);
    await invite(settings, email);
    await settings.open("Inspection template", "Item 1");
    await settings.choose("2");
    await settings.save("Save item");
    await settings.open("Add item");
    await settings.fill({ "What to check": "Item 3" });
    await settings.choose("1");
    await settings.save("Save item");

    const link = await LinkPage.openOn(await anotherPhone(), email);
    await expect(link.heading("Join Test Grill")).toBeVisible();
    const home = await (await link.joinAs("Nia New")).savePassword("a first password");
    const run = await home.startInspection();
    await run.answer("Item 1", "Pass");
    await run.answer("Item 2", "Fail", "Bins overflowing");
    const result = await (await run.answer("Item 3", "N/A")).submit();
    await expect(result.grade).toHaveText("D");
    const nia = (await chain.all("users")).find((person) => person.email === email);
    expect(nia).toMatchObject({ displayName: "Nia New", role: "inspector" });
    await expect
      .poll(() => chain.all("inspections"))
      .toMatchObject([{ inspectorId: nia.id, scorePct: 66.7, grade: "D" }]);
  },
);

test("an admin invites a pasted list, resends and revokes", async ({ phone, chain }) => {
  const [ann, bob, pestered] = ["ann", "bob", "pestered"].map((name) => freshEmail(name));
  await spendAllowance(INVITATIONS_PER_ADDRESS, pestered, Date.now(), INVITATIONS_PER_ADDRESS.most);
  await chain.addStore("Oak Avenue");
  await phone.signInAs(chain.admin);
  const people = await PeoplePage.openOn(phone);
  await people.tap("Invite people");
  await people.fill({ "Email addresses": `${ann}; bob@example` });
  await people.tap("Send 2 invitations");
  await expect(people.alert("“bob@example” is not an email address")).toBeVisible();

  await people.fill({
    "Email addresses": `"Lee, Ann" <${ann}>;\nBob\t${bob.toUpperCase()}\n${pestered}`,
  });
  await people.choose(/^Manager/);
  await people.tap("Send 3 invitations");
  await expect(people.heading("Invite with no store?")).toBeVisible();
  await people.confirm("Keep editing");
  await people.tap(/^Stores: /);
  await people.check("Elm Street");
  await people.confirm("Done");
  await people.tap("Send 3 invitations");
  await expect(people.alert("2 invitations sent")).toContainText("Too many invitations");
  await expect(people.field("Email addresses")).toHaveValue(pestered);
  await people.fill({ "Email addresses": chain.manager.email });
  await people.tap("Send invitation");
  await expect(people.text(`Already on your team: ${chain.manager.email}`)).toBeVisible();
  await people.confirm("Done");
  await expect(people.section("Invited").getByText("Manager · Elm Street")).toHaveCount(2);

  await people.tap(`Resend to ${ann}`);
  await expect.poll(() => mailTo(ann)).toHaveLength(2);
  await people.tap(`Revoke for ${bob}`);
  await people.confirm("Revoke");
  await expect(people.section("Invited")).not.toContainText(bob);
  const link = await LinkPage.openOn(phone, bob);
  await expect(link.text("expired or was withdrawn")).toBeVisible();
  await link.tap("Go to Linewalk");
  await expect(phone.button("Elm Street: switch store")).toBeVisible();
});

test("invitees who signed up by themselves still join", async ({ phone, anotherPhone, chain }) => {
  const [early, late] = [freshEmail("early"), freshEmail("late")];
  const settings = await SettingsPage.openAs(await anotherPhone(), chain.admin);
  await invite(settings, late);
  const entry = await phone.open();
  await entry.trySignUp(late);
  await expect(phone.heading("You have been invited")).toBeVisible();
  await phone.tap("Set up my own organisation");
  await expect(phone.field("Organisation name")).toHaveValue("Robin's Grill");
  await phone.fill({ "Organisation name": "Robin's Diner" });
  await phone.tap("Back to the invitation");
  await phone.tap("Set up my own organisation");
  await expect(phone.field("Organisation name")).toHaveValue("Robin's Diner");
  await phone.tap("Back to the invitation");
  await new LinkPage(phone.page).send("Email me a link");
  const link = await LinkPage.openOn(phone, late);
  await link.tap("Sign in");
  await expect(link.text("the earlier password no longer works")).toBeVisible();
  const home = await link.skipPassword();
  await expect(link.text("Test Grill")).toBeVisible();
  await link.tap("Join");
  await expect(home.button("Elm Street: switch store")).toBeVisible();

  await home.signOut();
  await entry.signUp(early);
  await invite(settings, early);
  const second = await LinkPage.openOn(await phone.newTab(), early);
  await expect(second.text("Joining deletes your own organisation, Robin's Grill")).toBeVisible();
  await second.tap("Delete mine and join");
  await second.savePassword("a second password");
  await expect(second.button("Elm Street: switch store")).toBeVisible();
});
