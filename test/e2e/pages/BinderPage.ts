import { ExportPage } from "./ExportPage";

export class BinderPage extends ExportPage {
  /** From Home. */
  async open() {
    await this.tap(/See the store's details|Last inspected/);
    await this.tap(/^Inspector’s binder/);
    return this;
  }

  get completeness() {
    return this.page.getByRole("status").filter({ hasText: "Complete from" });
  }

  line(words) {
    return this.page.getByRole("article").filter({ hasText: words });
  }

  async showDates(from, to) {
    await this.choose("Other dates");
    await this.fill({ "First day": from, "Last day": to });
    await this.tap("Show binder");
  }
}
