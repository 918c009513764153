import { freshEmail } from "../support/chain";
import { latestLink, latestSecret } from "../support/mail";
import { LinkPage } from "./pages/LinkPage";
import { expect, test } from "./support/fixtures";
import { SERVICES } from "./support/Phone";

test("a link signs in on another device, once", async ({ phone, anotherPhone, chain }) => {
  const { email } = chain.manager;
  const asking = new LinkPage((await phone.open()).page);
  await asking.fill({ Email: email });
  await asking.tap("Email me a sign-in link");
  await asking.send("Send the link");

  // Opening it, as a mail scanner would, does not spend it.
  await LinkPage.openOn(phone, email);
  await expect(asking.text(`This link is for ${email}`)).toBeVisible();
  expect(await asking.appAddress()).toBe(
    `linewalk://link?secret=${latestSecret(email)}&purpose=signIn`,
  );

  const tablet = await anotherPhone();
  const requests = [];
  tablet.page.on("request", (request) => requests.push(request));
  await tablet.signInAs(chain.inspector);
  const link = await LinkPage.openOn(tablet, email);
  await expect(link.text(`${chain.inspector.email} is signed in here`)).toBeVisible();
  const restore = await tablet.cutOff(SERVICES.auth);
  await link.tap("Sign in");
  await expect(link.alert("Needs connection")).toBeVisible();
  await restore();
  await link.tap("Sign in");
  await link.tap("Settings");
  await expect(link.text("Max Manager")).toBeVisible();
  const told = requests.map((request) => request.url() + request.headers().referer);
  expect(told.join() + tablet.page.url()).not.toContain(latestSecret(email));

  await asking.tap("Sign in");
  await expect(asking.text("This link has been used or has expired")).toBeVisible();
  await expect(asking.field("Email")).toHaveValue(email);
  await asking.send("Send a new link");
  await phone.open(latestLink(email).slice(0, -9));
  await expect(asking.text("Part of this link is missing")).toBeVisible();
  await phone.page.evaluate(() => navigator.serviceWorker.ready);
  await phone.page.context().setOffline(true);
  await LinkPage.openOn(phone, email);
  await expect(phone.heading("Could not check your link")).toBeVisible();
  await phone.goOnline();
  await phone.tap("Sign in");
  await expect(phone.button("Elm Street: switch store")).toBeVisible();
  await expect(phone.page).toHaveURL("/");

  await LinkPage.openOn(phone, email);
  await expect(phone.text(`${email} is already signed in here`)).toBeVisible();
  await expect(phone.field("Email")).toBeHidden();
  await phone.tap("Ask for a new link");
  await expect(phone.field("Email")).toBeVisible();
});

test("a forgotten password is replaced through a link", async ({ phone, chain }) => {
  const { email } = chain.inspector;
  const entry = await phone.open();
  await entry.tap("Forgot password?");
  await entry.tap("Send the link");
  await expect(entry.alert("Enter an email address")).toBeVisible();
  await entry.fill({ Email: email });
  await new LinkPage(phone.page).send("Send the link");

  const link = await LinkPage.openOn(phone, email);
  await link.tap("Sign in");
  await link.savePassword("short");
  await expect(link.alert("at least 8 characters")).toBeVisible();
  await (await link.savePassword("a better password")).signOut();
  await entry.trySignIn(email);
  await expect(entry.alert("do not match")).toBeVisible();
  await entry.signIn(email, "a better password");
});

test("a newcomer founds an organisation by link, with the asking tab still open", async ({
  phone,
}) => {
  const email = freshEmail();
  await phone.open(`/email-link?email=${email}`);
  await new LinkPage(phone.page).send("Send the link");
  const link = await LinkPage.openOn(await phone.newTab(), email);
  await link.tap("Sign in");
  await link.savePassword("a first password");
  await link.fill({ "Your name": "Robin Owner", "Organisation name": "Robin's Grill" });
  await link.tap("Create organisation");
  await expect(link.text("Add your first store")).toBeVisible();
});
