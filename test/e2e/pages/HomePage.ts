import { expect } from "@playwright/test";
import { ActionsPage } from "./ActionsPage";
import { InspectionPage } from "./InspectionPage";
import { LogsPage } from "./LogsPage";
import { Screen } from "./Screen";

export class HomePage extends Screen {
  get syncPill() {
    return this.page.getByRole("button", { name: /^[\d,]+ (waiting|failed)/ });
  }

  async shown() {
    await expect(this.button("Settings")).toBeVisible();
    return this;
  }

  async allSent() {
    await this.shown();
    await expect(this.syncPill).toBeHidden({ timeout: 60_000 });
  }

  async tryAddStore(name, code) {
    await this.tap("Add store");
    await this.fill({ "Store name": name, "Store code": code });
    await this.tap("Save store");
  }

  async addStore(name, code) {
    await this.tryAddStore(name, code);
    await expect(this.button(`${name}: switch store`)).toBeVisible();
    return this;
  }

  async switchTo(storeName) {
    await this.tap(/switch store$/);
    await this.choose(storeName);
    return this;
  }

  async startInspection() {
    await this.tap(/^(Start|Resume) inspection$/);
    return new InspectionPage(this.page);
  }

  async openLogs() {
    await this.openTab("Logs");
    return new LogsPage(this.page);
  }

  async openActions() {
    await this.openTab("Actions");
    return new ActionsPage(this.page);
  }

  openAction(title) {
    return new ActionsPage(this.page).open(title);
  }

  /** Logs one reading, and comes back to Home. */
  async logReading(equipmentName, value, step?) {
    await (await this.openLogs()).log(equipmentName, value, step);
    await this.openTab("Home");
  }

  openStoreDetail() {
    return this.tap(/Last inspected|See the store's details/);
  }

  async signOut() {
    await this.tap("Settings");
    await this.tap("Sign out");
  }
}
