import type { Subject } from "../platform/subject";
import { handOverOnLostAccess } from "./handOver";
import { refoldAction } from "./refoldAction";

export const actions: Subject = { reactions: [refoldAction, handOverOnLostAccess] };
