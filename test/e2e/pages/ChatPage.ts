import { Screen } from "./Screen";

export class ChatPage extends Screen {
  async open() {
    await this.page.goto("/chat");
    return this;
  }

  /** Resolves with the question and its answer. */
  async ask(question) {
    await this.fill({ "Your question": question });
    await this.tap("Send");
    return this.section(question);
  }
}
