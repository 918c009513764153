import { AppError } from "../errors";
import { LIMITS } from "../limits";
import { grouped } from "../wording";

export const MOST_REPORTED = 25 * LIMITS.stores;

export const TOO_MANY_ACTIONS = new AppError("over-limit", {
  message: `A report holds up to ${grouped(MOST_REPORTED)} unresolved actions. Choose one store.`,
});
