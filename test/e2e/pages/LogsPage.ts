import { Screen } from "./Screen";

const SAVE = /^Save/;
const KEY_NAMES = { "-": "Minus", ".": "Decimal point" };

export class ReadingPage extends Screen {
  get justSaved() {
    return this.page.getByRole("status").filter({ hasText: /^Saved/ });
  }

  async type(reading) {
    for (const key of reading) await this.tap(KEY_NAMES[key] ?? key);
    return this;
  }

  async writeNote(note) {
    await this.check("Write a note");
    await this.fill({ "Corrective note": note });
  }

  trySave() {
    return this.tap(SAVE);
  }

  /** Saves, and ends on the Logs tab even if a round would go on. */
  async save({ twice = false } = {}) {
    await (twice ? this.doubleTap(SAVE) : this.trySave());
    const logs = this.heading("Food-safety logs");
    await logs.or(this.justSaved).waitFor();
    if (await this.justSaved.isVisible()) await this.tap("Back");
    await logs.waitFor();
    return new LogsPage(this.page);
  }
}

export class ChecklistPage extends Screen {
  get progress() {
    return this.section("Progress");
  }

  line(index) {
    return this.page.getByRole("checkbox").nth(index);
  }

  async tick(indexes) {
    for (const index of indexes) {
      await this.line(index).click();
      await this.line(index)
        .and(this.page.getByRole("checkbox", { checked: true }))
        .waitFor();
    }
  }
}

export class LogsPage extends Screen {
  get logged() {
    return this.section("Logged today");
  }

  tile(equipmentName) {
    return this.section("Temperatures").getByRole("button", { name: equipmentName });
  }

  async openReading(equipmentName) {
    await this.tile(equipmentName).click();
    // A tile that is filled opens its reading first.
    const another = this.button("New reading");
    await another.or(this.section("Keypad")).waitFor();
    if (await another.isVisible()) await another.click();
    return new ReadingPage(this.page);
  }

  /** Today's. */
  async openChecklist(name) {
    await this.section("Checklists")
      .getByRole("button", { name: `${name} checklist` })
      .click();
    return new ChecklistPage(this.page);
  }

  /** Logs one reading, with a one-tap step if it is flagged, and ends on this page. */
  async log(equipmentName, value, step?) {
    const reading = await (await this.openReading(equipmentName)).type(value);
    if (step) await reading.check(step);
    return reading.save();
  }
}
