import { expect } from "@playwright/test";
import { ImportPage } from "./ImportPage";
import { Screen } from "./Screen";

export class ReportsPage extends Screen {
  static async openFrom(screen) {
    await screen.openTab("Reports");
    return new ReportsPage(screen.page).shown();
  }

  get trend() {
    return this.section("Score trend");
  }

  get risks() {
    return this.page.getByRole("group", { name: /^At risk: / });
  }

  async shown() {
    await expect(this.trend).toBeVisible();
    return this;
  }

  /** Picks from the Store, Category or Sort by list. */
  async pick(list, choice) {
    await this.tap(new RegExp(`^${list}: `));
    await this.page.getByRole("dialog").getByRole("radio", { name: choice }).click();
  }

  async tryRange(from, to) {
    await this.fill({ "First day": from, "Last day": to });
    await this.confirm("Show report");
  }

  /** Taps a figure, checks the count and the cards behind it, and comes back. */
  async expectBehind(figure, count, cards) {
    await this.tap(figure);
    await expect(this.heading(count)).toBeVisible();
    await expect(this.button(/ · /)).toContainText(cards);
    await expect(this.button(/ · /)).toHaveCount(cards.length);
    await this.tap("Back");
  }

  /** A table's lines, from the open Export sheet. */
  async csvLines(table) {
    const [, bytes] = await new ImportPage(this.page).download(table);
    return new TextDecoder().decode(bytes).trimEnd().split("\r\n");
  }
}
