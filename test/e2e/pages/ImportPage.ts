import { readFile } from "node:fs/promises";
import { range } from "es-toolkit/math";
import { Screen } from "./Screen";

export const manyStores = (count) =>
  ["Store Number,Store Name", ...range(count).map((n) => `S${n},Store ${n}`)].join("\n");

export class ImportPage extends Screen {
  async open(kind) {
    await this.page.goto(`/import/${kind}`);
    return this;
  }

  async pick(name, content) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap("Choose a CSV or Excel file");
    const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
    await (await chooser).setFiles(file);
  }

  async paste(text) {
    await this.fill({ "Or paste rows, with their header": text });
    await this.tap("Preview pasted rows");
  }

  async select(label, choice) {
    await this.tap(new RegExp(`^${label}:`));
    await this.choose(choice);
  }

  outcomes() {
    return this.page.getByRole("tablist", { name: "Rows to show" }).getByRole("tab");
  }

  /** Resolves with the downloaded file's name and bytes. */
  async download(button) {
    const started = this.page.waitForEvent("download");
    await this.tap(button);
    const file = await started;
    return [file.suggestedFilename(), await readFile(await file.path())];
  }
}
