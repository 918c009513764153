import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { sync as which } from "which";
import { HOST } from "../ports";

/** Something that the developer can put right, told in one sentence. */
export class SetupError extends Error {}

export function requireEmulatorTools(): void {
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new SetupError(
      "Java was not found: install a JDK, which the Firestore emulator runs on.",
    );
  }
  if (!which("firebase", { nothrow: true })) {
    throw new SetupError(
      "The Firebase CLI was not found: install it with npm install -g firebase-tools.",
    );
  }
}

export function findChromium(...preferred: string[]): string {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [...preferred, "chromium", "chromium-browser", "google-chrome"];
  const found = names.map((name) => which(name, { nothrow: true })).find(Boolean);
  if (!found)
    throw new SetupError(
      "Chromium was not found: install it, or set CHROMIUM_PATH to where it is.",
    );
  return found;
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    try {
      const server = createServer().listen(port, HOST);
      await once(server, "listening");
      await once(server.close(), "close");
    } catch {
      throw new SetupError(
        `Port ${port} is not free: stop what is using it, or set LINEWALK_PORT to another number.`,
      );
    }
  }
}

/** Runs a command's main function, and prints a setup problem without a stack trace. */
export function runCommand(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
