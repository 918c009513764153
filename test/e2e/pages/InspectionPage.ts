import { expect } from "@playwright/test";
import { STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { Screen } from "./Screen";

export class ResultPage extends Screen {
  get grade() {
    return this.page.getByRole("img", { name: /^Grade / });
  }
}

export class InspectionPage extends Screen {
  get score() {
    return this.page.getByTestId("running-score");
  }

  item(text) {
    return this.section(text);
  }

  chosen(text) {
    return this.item(text).getByRole("radio", { checked: true });
  }

  async stored() {
    await expect(this.text(/^Saved$/)).toBeVisible();
    return this;
  }

  async answer(text, result, note?) {
    await this.item(text).getByRole("radio", { name: result }).click();
    if (note) await this.item(text).getByRole("textbox", { name: "Note" }).fill(note);
    return this;
  }

  /** Walks the starter template in order, passing every item but those in { itemId: note }. */
  async walkStarter(failures = {}) {
    for (const [index, { id, text, category }] of STARTER_QUESTIONS.entries()) {
      if (index > 0 && STARTER_QUESTIONS[index - 1].category !== category)
        await this.tap(/^Next unanswered/);
      await this.answer(text, id in failures ? "Fail" : "Pass", failures[id]);
    }
    return this;
  }

  async submit() {
    await this.tap("Submit");
    await expect(this.section("By category")).toBeVisible();
    return new ResultPage(this.page);
  }
}
