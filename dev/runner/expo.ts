import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { cpSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";
import { exportApp, spawnExpo } from "../../scripts/expoCli";
import { HOST } from "../ports";
import { requireFreePorts } from "./prerequisites";
import { ROOT, scratch } from "./settings";

export const DEV_WEB_BUILD = scratch("web");

/** Expo reads static files only from inside the entry's own folder. */
function copyStaticFiles(): void {
  cpSync(path.join(ROOT, "public"), path.join(ROOT, "dev/public"), { recursive: true });
}

export function startDevServer(port: number, reach: "lan" | "localhost"): ChildProcess {
  copyStaticFiles();
  return spawnExpo(["start", "dev", `--${reach}`, "--port", String(port)]);
}

/** Builds the dev entry in production mode, for the browser tests and the benchmarks. */
export function buildDevWeb(): Promise<void> {
  copyStaticFiles();
  return exportApp(DEV_WEB_BUILD, ["--platform", "web", "dev"], ["ignore", "ignore", "inherit"]);
}

/** Serves a web build as any static server would. Returns how to stop. */
export async function serveWeb(folder: string, port: number): Promise<() => void> {
  await requireFreePorts([port]);
  const server = createServer(sirv(folder, { single: true, dev: true })).listen(port, HOST);
  await once(server, "listening");
  return () => server.close().closeAllConnections();
}
