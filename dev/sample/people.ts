import type { PersonStory } from "./history/story";

export const SAMPLE_PREFIX = "linewalk";
export const SAMPLE_PASSWORD = "walk-the-line";

/** One test login for each role. They exist only in the emulators. */
export const SAMPLE_LOGINS: PersonStory[] = [
  { key: "admin", role: "admin", displayName: "Avery Stone" },
  { key: "manager", role: "manager", displayName: "Morgan Diaz" },
  { key: "inspector", role: "inspector", displayName: "Indy Okafor" },
];
