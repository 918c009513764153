import { accounts } from "./accounts";
import { actions } from "./actions";
import { inspections } from "./inspections";
import { logs } from "./logs";
import type { Subject } from "./platform/subject";
import { stores } from "./stores";

const SUBJECTS: Subject[] = [accounts, stores, inspections, logs, actions];

export const OPERATIONS = SUBJECTS.flatMap((subject) => subject.operations ?? []);
export const REACTIONS = SUBJECTS.flatMap((subject) => subject.reactions ?? []);
export const JOBS = SUBJECTS.flatMap((subject) => subject.jobs ?? []);
