import { Screen } from "./Screen";

const SAVE = /^Save/;
const KEY_NAMES = { "-": "Minus", ".": "Decimal point" };

export class ReadingPage extends Screen {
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

  /** Saves, and ends on the Logs tab. */
  async save({ twice = false } = {}) {
    await (twice ? this.doubleTap(SAVE) : this.trySave());
    await this.section("Keypad").waitFor({ state: "hidden" });
    return new LogsPage(this.page);
  }
}

export class LogsPage extends Screen {
  get logged() {
    return this.section("Logged today");
  }

  tile(equipmentName) {
    return this.page.getByRole("button", { name: equipmentName }).first();
  }

  async openReading(equipmentName) {
    await this.tile(equipmentName).click();
    return new ReadingPage(this.page);
  }

  /** Logs one reading, with a one-tap step if it is flagged, and ends on this page. */
  async log(equipmentName, value, step?) {
    const reading = await (await this.openReading(equipmentName)).type(value);
    if (step) await reading.check(step);
    return reading.save();
  }
}
