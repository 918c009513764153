import { expect } from "@playwright/test";
import { Screen } from "./Screen";

export class TimersPage extends Screen {
  static async openFrom(screen) {
    await screen.tap(/^Timers/);
    return new TimersPage(screen.page);
  }

  /** The timers that are still running, oldest first. */
  get running() {
    return this.section(/ timer$/).filter({ has: this.button("Stop") });
  }

  figures(lane) {
    return this.page.getByRole("row", { name: lane }).getByRole("cell");
  }

  async start() {
    const before = await this.running.count();
    await this.tap("Start");
    await expect(this.running).toHaveCount(before + 1);
    return this;
  }

  async stopOldest() {
    const before = await this.running.count();
    await this.button("Stop").first().click();
    await expect(this.running).toHaveCount(before - 1);
    return this;
  }

  /** Times one order on the real clock, for just long enough to count. */
  async timeOne() {
    await this.start();
    await expect(this.running.getByRole("timer")).not.toHaveText("0:00");
    return this.stopOldest();
  }
}
