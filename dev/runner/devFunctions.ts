import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { context, type BuildResult } from "esbuild";
import { HOST, PROJECT_ID, type Ports } from "../ports";
import { ROOT } from "./settings";

/** Every emulator of this checkout reloads its functions when the bundle is written. */
function writeChanges({ outputFiles = [] }: BuildResult): void {
  for (const { path: file, text } of outputFiles) {
    if (existsSync(file) && readFileSync(file, "utf8") === text) continue;
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, text);
  }
}

/** Bundles the dev functions and, if asked, again at each change. Returns how to stop. */
export async function bundleDevFunctions(watch: boolean): Promise<() => Promise<void>> {
  const bundler = await context({
    entryPoints: [path.join(ROOT, "dev/functions/index.ts")],
    outfile: path.join(ROOT, "dev/functions/lib/index.js"),
    bundle: true,
    platform: "node",
    external: ["firebase-admin", "firebase-functions"],
    write: false,
    plugins: [{ name: "write-changes", setup: (build) => build.onEnd(writeChanges) }],
  });
  await bundler.rebuild();
  if (watch) await bundler.watch();
  return () => bundler.dispose();
}

/** Runs scheduled jobs as if the time were `now`: the named ones, or all. */
export async function runJobs(ports: Ports, which: { names?: string[]; now?: number } = {}) {
  const response = await fetch(
    `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1/runJobs`,
    {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(which),
    },
  );
  if (!response.ok) throw new Error(`The jobs failed: ${await response.text()}`);
  return (await response.json()) as { checkout: string };
}

/** Whether this checkout's functions answer. The CLI prints "ready" even when they failed to load. */
export function functionsAnswer(ports: Ports): Promise<boolean> {
  return runJobs(ports, { names: [] }).then(
    ({ checkout }) => checkout === ROOT,
    () => false,
  );
}
