import { MINUTE } from "../calendar";
import type { Reminder } from "../reminders";
import { ceilingText, type FoodLog } from "./foodLog";

export const WARNING_MINUTES = 20;

/** For each batch that is cooling: one while there is still time to act, and one at its deadline. */
export function coolingReminders(logs: readonly FoodLog[]): Reminder[] {
  return logs
    .filter(({ status }) => status === "cooling")
    .flatMap(({ food, target, readings }) => {
      const limit = ceilingText(target.limitC, readings[0].enteredUnit);
      return [
        {
          at: target.at - WARNING_MINUTES * MINUTE,
          title: `${food}: ${WARNING_MINUTES} min left to reach ${limit}`,
        },
        { at: target.at, title: `${food}: its time to reach ${limit} is up` },
      ];
    });
}
