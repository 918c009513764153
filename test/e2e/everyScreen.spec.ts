import { chunk } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { seedAccount } from "../../dev/sample/seeding";
import { freshEmail } from "../support/chain";
import { LinkPage } from "./pages/LinkPage";
import { addressesIn, longNamedChain, ROUTES } from "./support/everyScreen";
import { expect, test } from "./support/fixtures";
import { flawsOn } from "./support/flaws";

// Each route, with words that show once it has loaded.
const SIGNED_OUT = {
  "/sign-in": "New here?",
  "/sign-up": "Organisation name",
  "/email-link": "Email",
};
const LINK = "/link";
const SET_UP = "/set-up";
const RUN = "/inspections/[inspectionId]/run";
const TABS = {
  "/": "Last inspected",
  "/logs": "Freezer",
  "/actions": "Approve the quote",
  "/reports": "Logs on time",
  "/coach": "Weekly summaries",
};
const PUSHED = {
  "/+not-found": "Not found",
  "/actions/[actionId]": "Raised by",
  "/actions/[actionId]/done": "What did you do?",
  "/actions/[actionId]/edit": "Save changes",
  "/actions/[actionId]/reopen": "Reopen action",
  "/actions/new": "Due time at the store",
  "/chat": "What should I fix first?",
  "/export": "First day",
  "/food/[logId]": "138 °F",
  "/food/[logId]/reading": "Must reach",
  "/food/batch": "Start cooling",
  "/food/check": "Poultry",
  "/history/[equipmentId]": "The band is the safe range",
  "/import/items": "Export items",
  "/import/stores": "Export stores",
  "/inspections/[inspectionId]": "By category",
  "/reading/[equipmentId]": "The limit is",
  "/readings/[readingId]": "Too warm",
  "/readings/[readingId]/correct": "Why the correction?",
  "/readings/[readingId]/episode": "Walk-in cooler",
  "/records": "1 inspection",
  "/replay": /^All · \d/,
  "/settings": "Your chain",
  "/settings/alerts": "Save alerts",
  "/settings/deletion": "Hand over first",
  "/settings/food-limits": "Heat to at least",
  "/settings/invite": "Email addresses",
  "/settings/lines/[kind]": "Line 1",
  "/settings/organisation": "Main timezone",
  "/settings/password": "Current password",
  "/settings/people": "Indy Okafor",
  "/settings/people/[userId]": "Morgan Diaz",
  "/settings/profile": "Your name",
  "/settings/subscription": "Current plan",
  "/settings/targets": "Drive-thru (seconds)",
  "/settings/template": "Guests are greeted",
  "/settings/template/[category]/new": "What to check",
  "/settings/template/[category]/order": "Hand sinks",
  "/settings/template/items/[itemId]": "What to check",
  "/stores": "Active · 1",
  "/stores/[storeId]": "Latest grade",
  "/stores/[storeId]/binder": "Complete from",
  "/stores/[storeId]/checklists/[date]/[kind]": "Walk the building",
  "/stores/[storeId]/edit": "Closed days",
  "/stores/[storeId]/equipment": "Freezer",
  "/stores/[storeId]/equipment/[equipmentId]": "Safe range",
  "/stores/[storeId]/equipment/copy": "Freezer",
  "/stores/[storeId]/equipment/new": "Safe range",
  "/stores/keep": "Nothing to choose",
  "/stores/new": "Equipment to check",
  "/sync": "Everything is sent",
  "/timers": "Tap Start",
  "/timings/[timingId]": "Timed by",
  "/weekly/[noteId]": /^\w{3} \d+.* – /,
};

/** Firestore's SDK times the server, and a busy machine is no fault of a screen. */
const SLOW_EMULATOR = "Backend didn't respond within 10 seconds";

test.use({ viewport: { width: 320, height: 640 } });

/** Gives a check of the screen in sight, and of the console since the last check. */
function examinerOf(phone) {
  const complaints = [];
  phone.page.on("console", (message) => {
    if (["error", "warning"].includes(message.type()) && !message.text().includes(SLOW_EMULATOR))
      complaints.push(message.text());
  });
  return async (route, words) => {
    await expect(phone.text(words).first(), route).toBeVisible();
    await expect(phone.page.getByRole("progressbar", { name: "Loading" }), route).toHaveCount(0);
    expect.soft([...(await flawsOn(phone.page)), ...complaints.splice(0)], route).toEqual([]);
  };
}

test("the sweep names every route", () => {
  const swept = [LINK, SET_UP, RUN, ...Object.keys({ ...SIGNED_OUT, ...TABS, ...PUSHED })];
  expect(swept.sort()).toEqual(ROUTES);
});

test("each screen before Home opens from a link, fits and is accessible", async ({ phone }) => {
  const examine = examinerOf(phone);
  for (const [route, words] of Object.entries(SIGNED_OUT)) {
    await phone.open(route);
    await examine(route, words);
  }
  const { email } = await seedAccount(freshEmail());
  await phone.fill({ Email: email });
  await new LinkPage(phone.page).send("Send the link");
  await LinkPage.openOn(phone, email);
  await examine(LINK, "This link is for");
  await (await phone.open()).trySignIn(email);
  await expect(phone.page).toHaveURL(SET_UP);
  await phone.open(SET_UP);
  await examine(SET_UP, "Organisation name");

  const room = async () => (await phone.field("Organisation name").boundingBox()).width;
  const usual = await room();
  await phone.page.addStyleTag({ content: "html { font-size: 200% }" });
  expect(await room(), "Large text widens no gutter").toBe(usual);
});

const sharedChain = once(longNamedChain);
const adminOf = ({ users }) => users.find(({ role }) => role === "admin");

for (const screens of chunk(Object.entries({ ...TABS, ...PUSHED }), 15)) {
  const span = `${screens[0][0]} to ${screens.at(-1)[0]}`;
  test(`${span}: each opens from a link, fits, is accessible and leads back`, async ({
    phone,
    page,
    streams,
  }) => {
    test.slow();
    const chain = await sharedChain();
    const addressOf = await addressesIn(chain);
    const examine = examinerOf(phone);
    await phone.signInAs(adminOf(chain));
    await phone.holdsShift();
    for (const [route, words] of screens) {
      await page.goto("about:blank");
      await streams.end();
      await phone.open(addressOf(route));
      await examine(route, words);
      await (route in TABS ? phone.openTab("Home") : phone.tap("Back"));
      await expect(phone.button("Settings"), `Back from ${route}`).toBeVisible();
    }
  });
}

test("an inspection under way survives a reload, fits and is accessible", async ({
  phone,
  chain,
}) => {
  const text = "Llanfairpwllgwyngyllgogerychwyrndrobwll signs are lit, clean and up to date";
  await chain.setTemplate([{ text, critical: true }, {}]);
  const examine = examinerOf(phone);
  const run = await (await phone.signInAs(chain.inspector)).startInspection();
  await (await run.answer(text, "Fail", "One is dark")).stored();
  await phone.page.reload();
  await examine(RUN, "1 of 2");
  await phone.tap("Back");
  await examine("/", "Drafts to resume");
});
