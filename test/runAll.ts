import concurrently from "concurrently";
import { DEV_PORTS } from "../dev/runner/settings";

const onOwnPorts = (command, offset) => ({
  command,
  env: { LINEWALK_PORT: DEV_PORTS.web + offset },
});

// The first two spend much of their time waiting, so the rest take turns beside them.
// Each start of Metro blanks NativeWind's one cache, so test:build follows those that start it too.
// By then it finds most of its web bundle compiled, for test:e2e.
const SUITES = [
  "npm:test:e2e",
  onOwnPorts("npm:test:server", 10),
  "npm:typecheck",
  "npm:lint",
  onOwnPorts("npm:test:build", 20),
  "npm:test:native",
  "npm:test:unit",
];

concurrently(SUITES, { maxProcesses: 3, timings: true }).result.catch(() => {
  process.exitCode = 1;
});
