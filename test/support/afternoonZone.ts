import { localClock } from "@/domain/calendar";

/** Two hours apart, all round the world. None of them changes its clocks. */
const STEADY_ZONES = [
  "Pacific/Honolulu",
  "Pacific/Pitcairn",
  "America/Regina",
  "America/Barbados",
  "America/Noronha",
  "Africa/Abidjan",
  "Africa/Johannesburg",
  "Asia/Dubai",
  "Asia/Dhaka",
  "Asia/Singapore",
  "Australia/Brisbane",
  "Pacific/Tarawa",
];

const now = Date.now();

/**
 * The zone of every store on the real clock. It is between 14:00 and 16:00 there, so whenever a
 * test runs, no check opens, no checklist falls due and no day ends during it.
 */
export const AFTERNOON_ZONE = STEADY_ZONES.find((zone) => /^1[45]:/.test(localClock(now, zone)));
