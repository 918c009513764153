import { accounts } from "./accounts";
import { actions } from "./actions";
import { alerts } from "./alerts";
import { chat } from "./chat";
import { coach } from "./coach";
import { food } from "./food";
import { imports } from "./imports";
import { inspections } from "./inspections";
import { logs } from "./logs";
import { people } from "./people";
import { photos } from "./photos";
import { plans } from "./plans";
import type { Subject } from "./platform/subject";
import { reports } from "./reports";
import { settings } from "./settings";
import { stores } from "./stores";
import { templates } from "./templates";
import { timers } from "./timers";

const SUBJECTS: Subject[] = [
  accounts,
  people,
  plans,
  stores,
  settings,
  templates,
  imports,
  inspections,
  logs,
  food,
  timers,
  photos,
  chat,
  actions,
  alerts,
  reports,
  coach,
];

export const OPERATIONS = SUBJECTS.flatMap((subject) => subject.operations ?? []);
export const REACTIONS = SUBJECTS.flatMap((subject) => subject.reactions ?? []);
export const JOBS = SUBJECTS.flatMap((subject) => subject.jobs ?? []);
