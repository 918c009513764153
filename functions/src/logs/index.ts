import type { Subject } from "../platform/subject";
import { judgeReading } from "./judgeReading";

export const logs: Subject = { reactions: [judgeReading] };
