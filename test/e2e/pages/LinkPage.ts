import { expect } from "@playwright/test";
import { latestLink } from "../../support/mail";
import { HomePage } from "./HomePage";
import { Screen } from "./Screen";

/** Asking for a mailed link, and the steps that it leads through. */
export class LinkPage extends Screen {
  /** Opens the newest link mailed to an address. */
  static async openOn(phone, email) {
    await phone.open(latestLink(email));
    return new LinkPage(phone.page);
  }

  async send(button) {
    await this.tap(button);
    await expect(this.text("We sent a link to")).toBeVisible();
  }

  /** The address that the browser would hand to the phone app. */
  async appAddress() {
    await this.page.evaluate(() => {
      const hold = (event) => {
        event.preventDefault();
        window.handedOver = event.destination.url;
      };
      window.navigation.addEventListener("navigate", hold, { once: true });
    });
    await this.tap("Open in the app");
    return (await this.page.waitForFunction(() => window.handedOver)).jsonValue();
  }

  async joinAs(name) {
    await this.fill({ "Your name": name });
    await this.tap("Join");
    return this;
  }

  async savePassword(password) {
    await this.fill({ "New password": password });
    await this.tap("Save password");
    return new HomePage(this.page);
  }

  async skipPassword() {
    await this.tap("Skip for now");
    return new HomePage(this.page);
  }
}
