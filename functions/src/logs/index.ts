import type { Subject } from "../platform/subject";
import { judgeReading } from "./judgeReading";
import { refoldChecklist } from "./refoldChecklist";

export const logs: Subject = { reactions: [judgeReading, refoldChecklist] };
