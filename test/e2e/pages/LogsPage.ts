import { Screen } from "./Screen";

const KEY_NAMES = { "-": "Minus", ".": "Decimal point" };

export class ReadingPage extends Screen {
  async type(reading) {
    for (const key of reading) await this.tap(KEY_NAMES[key] ?? key);
    return this;
  }

  async save() {
    await this.tap(/^Save/);
    return new LogsPage(this.page);
  }
}

export class LogsPage extends Screen {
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
