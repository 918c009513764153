import type { Role } from "@/domain/people";

export const SAMPLE_PASSWORD = "walk-the-line";

/** The test logins. They exist only in the emulators. */
export const SAMPLE_PEOPLE: {
  role: Role;
  email: string;
  displayName: string;
  storeCodes: string[];
}[] = [
  { role: "admin", email: "admin@linewalk.test", displayName: "Avery Stone", storeCodes: [] },
  {
    role: "manager",
    email: "manager@linewalk.test",
    displayName: "Morgan Diaz",
    storeCodes: ["0101", "0102"],
  },
  {
    role: "inspector",
    email: "inspector@linewalk.test",
    displayName: "Indy Okafor",
    storeCodes: ["0101"],
  },
];
