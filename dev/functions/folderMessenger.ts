import { randomUUID } from "node:crypto";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { kebabCase } from "es-toolkit/string";
import type { Mail, Messenger, Sms } from "../../functions/src/mail/messenger";

export type Message = Sms & Partial<Mail>;

/** How the files of one recipient's messages end. */
export const fileEnding = (to: string) => `-${kebabCase(to).slice(0, 80)}.json`;

export function printMessage({ to, subject, text }: Message): void {
  const title = subject === undefined ? `SMS to ${to}` : `Mail to ${to}: ${subject}`;
  console.log(`\n${title}\n${text.replace(/^/gm, "  ")}\n`);
}

/** Sends nothing: prints each message, and writes it to a file in this folder. */
export function folderMessenger(folder: string): Required<Messenger> {
  async function keep(message: Message) {
    printMessage(message);
    const file = path.join(folder, `${Date.now()}-${randomUUID().slice(0, 8)}`);
    await mkdir(folder, { recursive: true });
    await writeFile(file, JSON.stringify(message, null, 2));
    // It gets its full name last, so that no reader meets half a message.
    await rename(file, file + fileEnding(message.to));
  }
  return { sendMail: keep, sendSms: keep };
}
