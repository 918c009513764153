import { spawnExpo } from "./expoCli";

// Expo writes the routes' types whenever it starts. This is its way to write them without starting.
spawnExpo(["customize", "tsconfig.json"], ["ignore", "ignore", "inherit"]).on("exit", (code) => {
  process.exitCode = code ?? 1;
});
