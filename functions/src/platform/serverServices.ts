import type { CoachWriter } from "../coach/coachWriter";
import type { Messenger } from "../mail/messenger";
import type { ReceiptCheck } from "../plans/receiptCheck";

/** What the entry hands in: the real services, or the stand-ins in dev/. */
export interface ServerServices {
  /** Where the web build is served, for links. */
  appUrl(): string;
  messenger: Messenger;
  coachWriter: CoachWriter;
  /** Without one, purchases are refused. */
  receiptCheck?: ReceiptCheck;
}
