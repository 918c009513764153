import { Timestamp } from "firebase-admin/firestore";
import { MINUTE } from "@/domain/calendar";
import { AppError } from "@/domain/errors";
import { durationText } from "@/domain/wording";
import { derivedId, transact } from "./database";
import { expiringRecords } from "./expiringRecords";
import { deleteAll } from "./writes";

/** At most `most` uses in the `per` milliseconds after the first. */
export interface RateLimit {
  /** What is counted, as a refusal names it: "sign-in links". No two limits share one. */
  what: string;
  most: number;
  per: number;
}

const tallies = () => expiringRecords<{ subjectKey: string; used: number }>("rateLimits");

/** Counts uses by a subject, such as an address or a user id, which is kept only as a hash. */
export function spendAllowance(
  { what, most, per }: RateLimit,
  subject: string,
  now: number,
  uses = 1,
): Promise<void> {
  const reference = tallies().doc(derivedId(what, subject));
  return transact(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const { used, expiresAt } =
      stored && stored.expiresAt.toMillis() > now
        ? stored
        : { used: 0, expiresAt: Timestamp.fromMillis(now + per) };
    if (used + uses > most) {
      const wait = Math.ceil((expiresAt.toMillis() - now) / MINUTE) * MINUTE;
      throw new AppError("too-many-attempts", {
        message: `Too many ${what}. Try again in ${durationText(wait)}.`,
      });
    }
    transaction.set(reference, { subjectKey: derivedId(subject), used: used + uses, expiresAt });
  });
}

export function forgetAllowances(subject: string): Promise<void> {
  return deleteAll(tallies().where("subjectKey", "==", derivedId(subject)));
}
