import { getAuth } from "firebase-admin/auth";
import { freshEmail, PASSWORD, records } from "../support/chain";
import { CoachPage } from "./pages/CoachPage";
import { SignInPage } from "./pages/SignInPage";
import { expect, test } from "./support/fixtures";
import { SERVICES } from "./support/Phone";

const FINISHES = {
  "at the next launch": (phone) => phone.restart(),
  "on a second tap": (phone) => phone.tap("Create account"),
};

for (const [when, finish] of Object.entries(FINISHES)) {
  test(`a sign-up cut off halfway finishes ${when}`, async ({ phone }) => {
    const email = freshEmail();
    const restore = await phone.cutOff(SERVICES.functions);
    await (await phone.open()).trySignUp(email);
    await expect(phone.alert("Needs connection")).toBeVisible();
    const profile = records("users").doc((await getAuth().getUserByEmail(email)).uid);
    expect((await profile.get()).exists).toBe(false);

    await restore();
    await finish(phone);
    await expect(phone.text("Add your first store")).toBeVisible();
    await expect(phone.text("Robin's Grill")).toBeVisible();
    expect((await profile.get()).data()).toMatchObject({ email, role: "admin" });
  });
}

test("set-up that is reloaded offline comes back by itself, still signed in", async ({
  phone,
  page,
}) => {
  const { email } = await getAuth().createUser({ email: freshEmail(), password: PASSWORD });
  await page.clock.install();
  await (await phone.open()).trySignIn(email);
  await expect(phone.heading("Set up your organisation")).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await expect(phone.alert("Needs connection")).toBeVisible();
  // Past the end of the first attempt.
  await page.clock.runFor("00:45");

  await phone.goOnline();
  await expect(phone.text(`Signed in as ${email}.`)).toBeVisible();
  await expect(page).toHaveURL("/set-up");
});

test("bad account details are explained, and what was typed stays", async ({ phone, chain }) => {
  const entry = await phone.open();
  await entry.trySignUp("robin@", "short");
  await expect(entry.alert("Enter an email address")).toBeVisible();
  await expect(entry.alert("at least 8 characters")).toBeVisible();
  await expect(entry.field("Password")).toHaveValue("short");

  const untidy = ` ${chain.admin.email.toUpperCase()}  `;
  await entry.fill({ Email: untidy, Password: PASSWORD });
  await entry.tap("Create account");
  await expect(entry.alert("already has an account")).toBeVisible();
  await expect(entry.field("Email")).toBeFocused();
  await expect(entry.field("Organisation name")).toHaveValue("Robin's Grill");

  await entry.tap("I already have an account");
  await entry.trySignIn(untidy, "not the password");
  await expect(entry.alert("do not match")).toBeVisible();
  await entry.signIn(untidy);
  await expect(phone.button("Elm Street: switch store")).toBeVisible();
});

test("an expired token is refreshed once, and then the session ends", async ({ phone, chain }) => {
  const home = await phone.signInAs(chain.admin);
  // Each store's game plan is a call too, which must not take a refusal meant for another.
  const planned = () => expect(new CoachPage(phone.page).steps).toHaveCount(3);
  await planned();
  let refreshes = 0;
  let refusals = 1;
  phone.page.on("request", (request) => {
    if (request.method() === "POST" && request.url().includes("securetoken")) refreshes += 1;
  });
  await phone.intercept([SERVICES.functions], (route) =>
    refusals-- > 0
      ? route.fulfill({ status: 401, json: { error: { status: "UNAUTHENTICATED" } } })
      : route.continue(),
  );
  await home.tap(/switch store$/);
  await home.addStore("Oak Avenue", "0102");
  await planned();
  expect(refreshes).toBe(1);

  refusals = 2;
  await home.tap(/switch store$/);
  await home.tryAddStore("Pine Road", "0103");
  await expect(phone.heading("Sign in to Linewalk")).toBeVisible();
  await expect(phone.alert("Your session has ended")).toBeVisible();
  expect(refreshes).toBe(2);
});

test("someone who loses access returns to Sign in with the reason", async ({ phone, chain }) => {
  const entry = new SignInPage(phone.page);
  await phone.signInAs(chain.inspector);
  await records("users").doc(chain.inspector.id).update({ disabled: true });
  await expect(entry.alert("no longer has access")).toBeVisible();
  await (await phone.open()).trySignIn(chain.inspector.email);
  await expect(entry.alert("no longer has access")).toBeVisible();
  await expect(entry.button("Sign in")).toBeEnabled();
  await expect(entry.alert("Not found")).toBeHidden();

  await entry.signIn(chain.manager.email);
  await getAuth().updateUser(chain.manager.id, { disabled: true });
  await phone.open();
  await expect(entry.alert("Your session has ended")).toBeVisible();
  await entry.trySignIn(chain.manager.email);
  await expect(entry.alert("no longer has access")).toBeVisible();
});

test("an unreachable service keeps the session, and stops only a sign-in", async ({
  phone,
  chain,
}) => {
  await phone.signInAs(chain.manager);
  await phone.holdsShift();
  await phone.cutOff(SERVICES.auth, SERVICES.database, SERVICES.functions);
  const home = await phone.restart();
  await home.logReading("Walk-in cooler", "38");
  await expect(home.syncPill).toHaveText("1 waiting");
  await expect(home.text(/Needs connection(?!\. The plan)/)).toBeHidden();

  await home.signOut();
  await home.confirm("Sign out");
  await new SignInPage(phone.page).trySignIn(chain.manager.email);
  await expect(phone.alert("Needs connection")).toBeVisible();
});

test("a link opened while signed out is followed after sign-in, once", async ({ phone, chain }) => {
  const entry = await phone.open(`/stores/${chain.store.id}`);
  await entry.trySignIn(chain.manager.email);
  await expect(phone.section("Latest grade")).toContainText("not been inspected yet");
  await phone.tap("Back");
  await phone.tap("Settings");
  await phone.tap("Sign out");
  await entry.signIn(chain.inspector.email);
  await expect(phone.section("My actions")).toBeVisible();
  await expect(phone.page).toHaveURL("/");
});
