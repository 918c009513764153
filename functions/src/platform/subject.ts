import type { Job } from "./job";
import type { Operation } from "./operation";
import type { Reaction } from "./trigger";

/** What one folder adds to the server. */
export interface Subject {
  operations?: Operation[];
  reactions?: Reaction[];
  jobs?: Job[];
}
