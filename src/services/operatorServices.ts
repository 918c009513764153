import type { Billing } from "./billing";
import type { MediaStore } from "./mediaStore";
import type { Notifier } from "./notifier";

/** What the entry hands in. The app works without any of them, and says what is missing. */
export interface OperatorServices {
  mediaStore?: MediaStore;
  billing?: Billing;
  notifier?: Notifier;
  /** Whom to ask about plans when there is no Billing. */
  operatorContact?: string;
}
