import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import { Screen } from "./Screen";

export class ExportPage extends Screen {
  async start(kind) {
    await this.page.getByRole("radio", { name: kind, exact: true }).click();
    await this.tap(`Export ${kind.toLowerCase()} as CSV`);
  }

  /** The downloaded file, with its rows keyed by heading. */
  async csv(kind) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download", { timeout: 60_000 }),
      this.start(kind),
    ]);
    const text = await readFile(await download.path(), "utf8");
    const rows = Papa.parse(text, { header: true, skipEmptyLines: true }).data;
    return { name: download.suggestedFilename(), text, rows };
  }

  /** A new tab with what the browser was asked to print, since a headless one has no print dialog. */
  async printed() {
    const caught = await this.page.evaluateHandle(() => ({
      source: new Promise((resolve) => {
        function catchPrint({ target: { contentWindow, srcdoc } }) {
          if (srcdoc) contentWindow.print = () => resolve(srcdoc);
        }
        document.addEventListener("load", catchPrint, true);
      }),
    }));
    await this.tap("Export as PDF");
    const markup = await caught.evaluate(({ source }) => source);
    const paper = await this.page.context().newPage();
    await paper.setContent(markup);
    return paper;
  }
}
