import { HOUR } from "@/domain/calendar";
import { cuesLeft, sendAlertsAt } from "../support/alerts";
import { mailTo } from "../support/mail";
import { SettingsPage } from "./pages/SettingsPage";
import { expect, test } from "./support/fixtures";

const aboutCooler = ({ email }) => mailTo(email).filter(({ subject }) => /cooler/.test(subject));

test(
  "a flag reaches its manager by mail, then those above who have not turned that off",
  { tag: "@beyond-3" },
  async ({ chain, phone, anotherPhone }) => {
    const area = await chain.addPerson("manager", [chain.store]);
    const settings = await SettingsPage.openAs(phone, chain.admin);
    const choice = (name) => phone.page.getByRole("checkbox", { name });
    await settings.open("Ada Admin", "Email alerts");
    await expect(phone.page.getByRole("checkbox", { checked: true })).toHaveCount(5);
    await phone.check("Escalations");
    await phone.expectToast("Email alerts saved", () => phone.tap("Save alerts"));
    await settings.open("Email alerts");
    await expect(choice("Escalations")).not.toBeChecked();
    await expect(choice("Morning digest")).toBeChecked();

    const managers = await anotherPhone();
    const home = await managers.signInAs(chain.manager);
    await home.logReading("Walk-in cooler", "45", "Shut the door");
    await expect.poll(() => cuesLeft(chain, "escalation")).toBe(1);
    await sendAlertsAt(chain, Date.now());
    expect(aboutCooler(area)).toEqual([]);

    await sendAlertsAt(chain, Date.now() + 2 * HOUR);
    expect(aboutCooler(chain.manager)).toMatchObject([
      { subject: "Elm Street: Walk-in cooler at 45 °F" },
    ]);
    expect(aboutCooler(area)).toMatchObject([
      { subject: "Not acknowledged: Walk-in cooler at 45 °F (Elm Street)" },
    ]);
    expect(aboutCooler(chain.admin)).toEqual([]);

    const [toAction, toChoices] = aboutCooler(chain.manager)[0].text.match(/http\S+/g);
    await managers.page.goto(toAction);
    await expect(managers.text("Walk-in cooler at 45 °F").first()).toBeVisible();
    await expect(managers.button("Acknowledge")).toBeVisible();
    await managers.page.goto(toChoices);
    await expect(managers.page.getByRole("checkbox")).toHaveCount(4);
    await managers.goOffline();
    await managers.check("Weekly summary");
    await managers.tap("Save alerts");
    await expect(managers.alert(/offline|connection/i)).toBeVisible();
    await expect(managers.page.getByRole("checkbox", { checked: true })).toHaveCount(3);
  },
);
