import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { fileEnding } from "../../dev/functions/folderMessenger";
import { mailFolder, readMessage } from "../../dev/runner/sentMail";
import { TEST_PORTS } from "../../dev/runner/settings";

const FOLDER = mailFolder(TEST_PORTS);

/** What the server has sent to an address, oldest first. */
export function mailTo(email) {
  return (existsSync(FOLDER) ? readdirSync(FOLDER) : [])
    .filter((name) => name.endsWith(fileEnding(email)))
    .sort()
    .map((name) => readMessage(path.join(FOLDER, name)))
    .filter(({ to }) => to === email);
}

export const latestLink = (email) =>
  mailTo(email)
    .at(-1)
    .text.match(/^http\S+$/m)[0];

export const latestSecret = (email) => new URL(latestLink(email)).hash.slice(1);
