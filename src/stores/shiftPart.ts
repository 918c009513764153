import type { Organisation } from "@/domain/organisation";
import type { User } from "@/domain/people";
import type { OperatorServices } from "@/services/operatorServices";

/** What the listeners follow. It changes with the person's access, their store and the day. */
export interface Scope {
  me: User;
  org: Organisation | null;
  /** The current store, or none. */
  storeIds: [string] | [];
  /** The stores whose settings the device keeps, so that it can move between them offline. */
  nearStoreIds: string[];
  /** At the current store. */
  today: string;
}

/** State that belongs to whoever is signed in. shift.ts starts and stops every part. */
export interface ShiftPart {
  /** Its share of the 2 MB that the device keeps of the server's records. */
  budgetKB?: number;
  /** Loads what the device holds. It never waits for the network. */
  open(me: User, services: OperatorServices): Promise<void>;
  /** Called once every part is open, and whenever the scope may have changed. */
  follow?(scope: Scope): void;
  close(): void;
}
