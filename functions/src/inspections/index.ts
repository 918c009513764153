import type { Subject } from "../platform/subject";
import { scoreInspection } from "./scoreInspection";

export const inspections: Subject = { reactions: [scoreInspection] };
