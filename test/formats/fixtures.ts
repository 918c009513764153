import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { unpackUnit } from "@/services/outbox/storedUnit";

const FOLDER = path.join(__dirname, "recorded");
const versions = () =>
  readdirSync(FOLDER)
    .map(Number)
    .filter(Boolean)
    .sort((a, b) => a - b);
const fileOf = (version, part) => path.join(FOLDER, String(version), `${part}.jsonl`);

const read = (version, part) =>
  readFileSync(fileOf(version, part), "utf8")
    .trimEnd()
    .split("\n")
    .map((line) => JSON.parse(line));

/** Every recorded version, oldest first. */
export function loadFixtures() {
  return versions().map((version) => {
    const [rows, files, documents] = ["rows", "files", "documents"].map((part) =>
      read(version, part),
    );
    return {
      ...{ version, rows, files, documents },
      all: (name) =>
        documents.filter(({ collection }) => collection === name).map(({ data }) => data),
      onShelf: (name) =>
        rows
          .filter(({ key }) => key.split("/")[2] === name)
          .map(({ row }) => (name === "outbox" ? unpackUnit(row.value) : row.value)),
    };
  });
}

/** Always as a new version. */
export function saveFixture(parts) {
  mkdirSync(FOLDER, { recursive: true });
  const version = (versions().at(-1) ?? 0) + 1;
  mkdirSync(path.join(FOLDER, String(version)));
  for (const [part, lines] of Object.entries(parts))
    writeFileSync(fileOf(version, part), lines.map((line) => `${JSON.stringify(line)}\n`).join(""));
  return version;
}
