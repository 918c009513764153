import { Screen } from "./Screen";

/** The coach's parts, on whichever screen they stand. */
export class CoachPage extends Screen {
  get summary() {
    return this.section("Coach’s summary");
  }

  get steps() {
    return this.section("Today’s game plan").getByRole("link");
  }

  get weeks() {
    return this.section("Weekly summaries").getByRole("button");
  }

  step(words) {
    return this.steps.filter({ hasText: words });
  }
}
