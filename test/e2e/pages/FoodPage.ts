import { ReadingPage } from "./LogsPage";

export class FoodPage extends ReadingPage {
  card(section, food) {
    return this.section(section).getByRole("button", { name: food });
  }

  /** Opens a form by its button, fills it in, and waits until it is saved and gone. */
  async record(button, { kind, food, value, step }) {
    await this.tap(button);
    if (kind) await this.choose(kind);
    if (food) await this.fill({ Food: food });
    await (value ? this.type(value) : this.tap("End batch"));
    if (step) await this.check(step);
    await this.finish();
  }

  async finish() {
    const save = this.button(/^(Save|Start cooling)$/);
    await save.click();
    await save.waitFor({ state: "hidden" });
  }
}
