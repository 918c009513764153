import type { Subject } from "../platform/subject";
import { refoldAction } from "./refoldAction";

export const actions: Subject = { reactions: [refoldAction] };
