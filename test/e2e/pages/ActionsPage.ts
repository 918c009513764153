import { expect } from "@playwright/test";
import { Screen } from "./Screen";

export class ActionPage extends Screen {
  get summary() {
    return this.section("Summary");
  }

  get history() {
    return this.section("History");
  }

  async is(status) {
    await expect(this.summary.getByText(status, { exact: true })).toBeVisible();
    return this;
  }

  async acknowledge() {
    await this.tap("Acknowledge");
    return this.is("Acknowledged");
  }

  async markDone(note) {
    await this.tap("Mark done");
    await this.fill({ "What did you do?": note });
    await this.tap("Save as done");
    return this.is("Done");
  }

  async reopen(note) {
    await this.tap("Reopen");
    await this.fill({ "What still needs doing?": note });
    await this.tap("Reopen action");
    return this.is("Open");
  }

  async edit({ assignee, ...fields }) {
    await this.tap("Edit action");
    await this.fill(fields);
    if (assignee) {
      await this.tap(/^Assignee: /);
      await this.choose(assignee);
    }
    await this.tap("Save changes");
    await expect(this.summary).toBeVisible();
  }
}

export class ActionsPage extends Screen {
  get cards() {
    return this.section("Matching actions").getByRole("button");
  }

  card(title) {
    return this.page.getByRole("button", { name: title });
  }

  /** The list recycles its cards, so their order is read from where they are drawn. */
  lists(...titles) {
    const fromTop = () =>
      this.cards.evaluateAll((cards) =>
        cards
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((card) => card.innerText.split("\n")[0]),
      );
    return expect.poll(fromTop).toEqual(titles);
  }

  async open(title) {
    await this.card(title).click();
    return new ActionPage(this.page);
  }
}
