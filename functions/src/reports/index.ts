import type { Subject } from "../platform/subject";
import { markChanges } from "./markChanges";
import { rebuildRollups } from "./rebuildRollups";

export const reports: Subject = { reactions: markChanges, jobs: [rebuildRollups] };
