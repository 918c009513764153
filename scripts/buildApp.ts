import path from "node:path";
import { parseArgs } from "node:util";
import { exportApp } from "./expoCli";

const { values } = parseArgs({
  options: {
    "output-dir": { type: "string", default: "dist" },
    "source-maps": { type: "boolean" },
  },
});

// Hermes's compiler for Linux is built only for x64.
const lacksHermes = process.platform === "linux" && process.arch !== "x64";

exportApp(path.resolve(values["output-dir"]), [
  ...["--platform", "all"],
  ...(values["source-maps"] ? ["--source-maps"] : []),
  ...(lacksHermes ? ["--no-bytecode"] : []),
]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
