import type { ChainStory, StoreStory } from "./history/story";
import { SAMPLE_LOGINS } from "./people";

const TIMINGS: StoreStory["timings"] = [
  ["09:00", "drive_thru"],
  ["11:45", "drive_thru"],
  ["12:15", "kitchen"],
  ["12:45", "drive_thru"],
  ["13:15", "window"],
  ["15:15", "drive_thru"],
  ["17:45", "window"],
  ["18:30", "drive_thru"],
  ["19:00", "kitchen"],
];
const EAST = { timezone: "America/New_York", visitor: "manager", timings: TIMINGS };
const CENTRAL = { timezone: "America/Chicago", visitor: "priya", timings: TIMINGS };

/** Every test login opens on this store. */
const FAILING_COOLER: StoreStory = {
  ...EAST,
  name: "Elm Street",
  code: "0101",
  manager: "manager",
  crew: ["inspector", "tom"],
  lastVisitDaysAgo: 3,
  score: [82, 86.5],
  weakItems: ["nozzles", "cooler-interior"],
  slackness: [0.03, 0.02],
  pace: [0.86, 0.84],
  coolerFailingFor: 24,
  dryWellDaysAgo: 3,
  hasFoodTrouble: true,
  behindToday: true,
  tasks: [
    {
      title: "Replace the torn door gasket",
      note: "Walk-in door, hinge side. The part is in the office.",
      assignee: "manager",
      hoursAgo: 48,
      dueInHours: 48,
      status: "acknowledged",
    },
    {
      title: "Approve the quote for a walk-in compressor",
      note: "The engineer says that it will not last the month.",
      assignee: "admin",
      hoursAgo: 23,
      dueInHours: 24,
      status: "open",
    },
    {
      title: "Move stock away from the walk-in fans",
      note: "Leave a hand's width on the top shelf.",
      assignee: "inspector",
      hoursAgo: 1,
      dueInHours: 3,
      status: "open",
    },
    {
      title: "Calibrate the spare probe",
      note: "Use ice water, and write the date on its case.",
      assignee: "inspector",
      hoursAgo: 25,
      dueInHours: 72,
      status: "acknowledged",
    },
  ],
};

const SLIPPING: StoreStory = {
  ...EAST,
  name: "Harbor Road",
  code: "0102",
  manager: "rick",
  crew: ["jada", "owen"],
  lastVisitDaysAgo: 2,
  score: [91, 72],
  weakItems: ["nozzles", "date-labels", "floors"],
  criticalFails: { 0: "sanitiser", 2: "sanitiser" },
  slackness: [0.01, 0.2],
  pace: [0.8, 0.98],
};

const WELL_RUN: StoreStory = {
  ...EAST,
  name: "Riverside",
  code: "0103",
  manager: "grace",
  crew: ["mateo", "hana"],
  lastVisitDaysAgo: 5,
  score: [95, 96.5],
  slackness: [0, 0],
  pace: [0.81, 0.8],
};

const IMPROVING: StoreStory = {
  ...CENTRAL,
  name: "Lakeview",
  code: "0201",
  manager: "dante",
  crew: ["lucy", "amir"],
  lastVisitDaysAgo: 1,
  score: [66, 93],
  weakItems: ["tables", "uniforms"],
  criticalFails: { 10: "cold-holding", 12: "hand-sinks" },
  slackness: [0.2, 0],
  pace: [1.02, 0.78],
};

const SLOW_AT_LUNCH: StoreStory = {
  ...CENTRAL,
  name: "Midway Plaza",
  code: "0202",
  manager: "carla",
  crew: ["ben", "noor"],
  lastVisitDaysAgo: 4,
  score: [83, 85],
  weakItems: ["drive-thru-time", "positions", "nozzles"],
  slackness: [0.03, 0.03],
  pace: [0.82, 0.82],
  lunchDriveThruPace: [1.15, 1.3],
};

const SKIPS_CLOSING: StoreStory = {
  ...CENTRAL,
  name: "Union Square",
  code: "0203",
  manager: "felix",
  crew: ["zoe", "kofi"],
  closedWeekdays: [0],
  lastVisitDaysAgo: 6,
  score: [76, 78],
  weakItems: ["restrooms", "waste", "hoods"],
  slackness: [0.05, 0.05],
  raisesSignals: true,
  skippedClosingsDaysAgo: [2, 3, 5, 6, 12, 19],
  pace: [0.88, 0.88],
};

export const SAMPLE_STORY: ChainStory = {
  name: "Copper Skillet",
  timezone: EAST.timezone,
  days: 90,
  stores: [FAILING_COOLER, SLIPPING, WELL_RUN, IMPROVING, SLOW_AT_LUNCH, SKIPS_CLOSING],
  people: [
    ...SAMPLE_LOGINS,
    { key: "priya", role: "manager", displayName: "Priya Raman" },
    { key: "rick", role: "manager", displayName: "Rick Sandoval", ignoresActionsFor: 26 },
    { key: "grace", role: "manager", displayName: "Grace Lindqvist" },
    { key: "dante", role: "manager", displayName: "Dante Brooks" },
    { key: "carla", role: "manager", displayName: "Carla Mendes" },
    { key: "felix", role: "manager", displayName: "Felix Novak" },
    { key: "tom", role: "inspector", displayName: "Tom Becker" },
    { key: "jada", role: "inspector", displayName: "Jada Wells" },
    { key: "owen", role: "inspector", displayName: "Owen Pruitt" },
    { key: "mateo", role: "inspector", displayName: "Mateo Ruiz" },
    { key: "hana", role: "inspector", displayName: "Hana Sato" },
    { key: "lucy", role: "inspector", displayName: "Lucy Tran" },
    { key: "amir", role: "inspector", displayName: "Amir Haddad" },
    { key: "ben", role: "inspector", displayName: "Ben Kowalski" },
    { key: "noor", role: "inspector", displayName: "Noor Aziz" },
    { key: "zoe", role: "inspector", displayName: "Zoë Marchetti" },
    { key: "kofi", role: "inspector", displayName: "Kofi Mensah" },
  ],
};
