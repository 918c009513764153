import { ExportPage } from "./ExportPage";
import { Screen } from "./Screen";

export class ReplayPage extends Screen {
  get rows() {
    return this.page.getByRole("button", { name: /^\d\d:\d\d / });
  }

  row(words) {
    return this.rows.filter({ hasText: words });
  }

  /** Each row's words, from the top. The list reuses its rows, so their order in the page says nothing. */
  timeline() {
    return this.rows.evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.replace(/\s+/g, " ")),
    );
  }

  async openExport() {
    await this.tap("Export records");
    return new ExportPage(this.page);
  }
}
