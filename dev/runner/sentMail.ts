import { existsSync, mkdirSync, readFileSync, watch } from "node:fs";
import path from "node:path";
import { printMessage, type Message } from "../functions/folderMessenger";
import type { Ports } from "../ports";
import { scratch } from "./settings";

export const mailFolder = ({ web }: Ports) => scratch(`mail-${web}`);

export const readMessage = (file: string) => JSON.parse(readFileSync(file, "utf8")) as Message;

/** The functions print to the emulators' log file, so this shows each new message in the terminal. */
export function showSentMail(ports: Ports, signal: AbortSignal): void {
  const folder = mailFolder(ports);
  const shown = new Set<string>();
  mkdirSync(folder, { recursive: true });
  watch(folder, { signal }, (_event, name) => {
    const file = path.join(folder, name ?? "");
    if (!file.endsWith(".json") || shown.has(file) || !existsSync(file)) return;
    shown.add(file);
    printMessage(readMessage(file));
  });
}
