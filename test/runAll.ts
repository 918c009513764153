import concurrently from "concurrently";
import { DEV_PORTS } from "../dev/runner/settings";

// More at once would crowd two cores, and a suite that is kept waiting spends that time polling.
const LANES = [
  // These cannot overlap, since each start of Metro blanks NativeWind's one cache.
  ["npm:typecheck", "npm:test:build", "npm:test:e2e"],
  [
    "npm:test:native",
    { command: "npm:test:server", env: { LINEWALK_PORT: DEV_PORTS.web + 10 } },
    "npm:lint",
    "npm:test:unit",
  ],
];

for (const suites of LANES)
  concurrently(suites, { maxProcesses: 1, timings: true }).result.catch(() => {
    process.exitCode = 1;
  });
