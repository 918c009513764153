import { expect } from "@playwright/test";
import { Screen } from "./Screen";

/** Settings, and the lists and forms that open from it. */
export class SettingsPage extends Screen {
  static async openAs(phone, person) {
    await (await phone.signInAs(person)).tap("Settings");
    return new SettingsPage(phone.page);
  }

  row(title) {
    return this.page
      .getByRole("button")
      .filter({ has: this.page.getByText(title, { exact: true }) });
  }

  async open(...titles) {
    for (const title of titles) await this.row(title).click();
  }

  /** Saves a form, and waits until it has closed. */
  async save(label) {
    await this.tap(label);
    await expect(this.button(/^Save/)).toBeHidden();
  }

  /** Adds a closed date or a check time. */
  async addMoment(button, value) {
    await this.tap(button);
    await this.fill(value);
    await this.confirm("Add");
  }

  async backTo(landmark) {
    await this.tap("Back");
    await expect(landmark).toBeVisible();
  }
}
