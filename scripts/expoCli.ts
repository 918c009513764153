import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { generateSW } from "workbox-build";

/** Runs Expo's CLI without its calls out of this machine. */
export function spawnExpo(args: string[], stdio: StdioOptions = "inherit"): ChildProcess {
  const cli = require.resolve("expo/bin/cli");
  return spawn(process.execPath, ["--dns-result-order=ipv4first", cli, ...args], {
    cwd: path.dirname(__dirname),
    stdio,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  });
}

/** Writes the bundles, and the service worker that lets the web build start with no connection. */
export async function exportApp(folder: string, args: string[], stdio?: StdioOptions) {
  const [code] = await once(spawnExpo(["export", "--output-dir", folder, ...args], stdio), "exit");
  if (code !== 0) throw new Error("The build failed.");
  const { warnings } = await generateSW({
    globDirectory: folder,
    swDest: path.join(folder, "sw.js"),
    globPatterns: ["**/*.{html,js,css,ttf,png,ico,webmanifest}"],
    // Expo keeps packages' fonts under assets/node_modules, which Workbox skips by default.
    globIgnores: ["_expo/static/js/{ios,android}/**"],
    maximumFileSizeToCacheInBytes: 12 * 1024 * 1024,
    navigateFallback: "/index.html",
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  // Workbox only warns of a file that it left out, and the app would then not start offline.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
