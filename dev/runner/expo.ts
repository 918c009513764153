import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import { cpSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";
import { generateSW } from "workbox-build";
import workboxConfig from "../../workbox.config";
import { HOST } from "../ports";
import { requireFreePorts } from "./prerequisites";
import { ROOT, scratch, STAY_LOCAL } from "./settings";

export const DEV_WEB_BUILD = scratch("web");

export function spawnExpo(args: string[], stdio: StdioOptions = "inherit"): ChildProcess {
  const cli = path.join(ROOT, "node_modules/expo/bin/cli");
  // Expo reads static files only from inside the entry's own folder.
  cpSync(path.join(ROOT, "public"), path.join(ROOT, "dev/public"), { recursive: true });
  return spawn(process.execPath, ["--dns-result-order=ipv4first", cli, ...args], {
    cwd: ROOT,
    stdio,
    env: { ...process.env, ...STAY_LOCAL },
  });
}

/** Builds the dev entry in production mode, for the browser tests and the benchmarks. */
export async function buildDevWeb(): Promise<void> {
  const expo = spawnExpo(
    ["export", "--platform", "web", "--output-dir", DEV_WEB_BUILD, "dev"],
    ["ignore", "ignore", "inherit"],
  );
  const [code] = (await once(expo, "exit")) as [number | null];
  if (code !== 0) throw new Error("The web build failed.");
  await generateSW({
    ...workboxConfig,
    globDirectory: DEV_WEB_BUILD,
    swDest: path.join(DEV_WEB_BUILD, "sw.js"),
  });
}

/** Serves a web build as any static server would. Returns how to stop. */
export async function serveWeb(folder: string, port: number): Promise<() => void> {
  await requireFreePorts([port]);
  const server = createServer(sirv(folder, { single: true, dev: true })).listen(port, HOST);
  await once(server, "listening");
  return () => server.close().closeAllConnections();
}
