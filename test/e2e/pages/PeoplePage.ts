import { expect } from "@playwright/test";
import { Screen } from "./Screen";

export class PeoplePage extends Screen {
  static async openOn(phone) {
    await phone.open("/settings/people");
    return new PeoplePage(phone.page);
  }

  card(person) {
    return this.page.getByRole("button", { name: person.displayName });
  }

  search(words) {
    return this.fill({ "Search by name, role or store": words });
  }

  /** Gives someone a role, and ticks or unticks these stores. */
  async changeAccess(person, role, storeNames = []) {
    await this.card(person).click();
    await this.choose(new RegExp(`^${role}`));
    if (storeNames.length > 0) {
      await this.tap(/^Stores: /);
      for (const name of storeNames) await this.check(name);
      await this.confirm("Done");
    }
    await this.tap("Save");
    await expect(this.card(person)).toContainText(role);
  }
}
