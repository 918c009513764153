import { expect, test } from "vitest";
import { LIMITS } from "@/domain/limits";
import { addressesProblem, pastedAddresses } from "@/domain/pastedAddresses";

const BOTH = ["ann.lee+1@example.com", "o'neil@example.co.uk"];
const [ANN, NEIL] = BOTH;
const many = (count) => Array.from({ length: count }, (_, n) => `p${n}@example.com`).join("\n");

test.each([
  ["typed", ` ${ANN.toUpperCase()} ${NEIL}, `],
  ["Outlook", `Lee, Ann <${ANN}>; '${NEIL}' <${NEIL}>;`],
  ["Gmail", `To: "Lee, Ann" <${ANN}>, pat.oneil <${NEIL}>`],
  ["a column", `\ufeffEmail\r\n${ANN}\r\n\r\n${NEIL}\r\n${ANN}\r\n`],
  ["rows", `Name\tE-mail\tStore\nAnn J. Lee\t${ANN}\t0101\nPat\t${NEIL}\tSt. Mary's`],
  ["CSV", `"Ann","${ANN}",1.5\n"Pat","${NEIL}",2`],
  ["a message", `Please add Ann (${ANN}) and\u00a0o’neil@example.co.uk.`],
  ["links", `[mailto:${ANN}] \u202a${NEIL}\u202c\u200b`],
])("addresses from %s read as clean ones", (_source, text) => {
  expect(pastedAddresses(text)).toEqual(BOTH);
});

test.each([
  [" \n", "Enter at least one"],
  ["Ann Lee", "Enter at least one"],
  [`${ANN}, pat@example`, "“pat@example” is not"],
  [`${ANN}\npat.example.com`, "“pat.example.com” is not"],
  [`${ANN}\npat @example.com`, "“@example.com” is not"],
  [`${ANN}\npat@example,com`, "“pat@example” is not"],
  [ANN + NEIL, "is not an email address"],
  [many(LIMITS.invitationsAtOnce + 1), "up to 50 people at once. This list has 51."],
])("a list that cannot be sent names the cause (%#)", (text, problem) => {
  expect(addressesProblem(pastedAddresses(text))).toContain(problem);
});

test("a full list of good addresses has no problem", () => {
  const text = `${many(LIMITS.invitationsAtOnce - 2)} ${BOTH.join()}`;
  expect(addressesProblem(pastedAddresses(text))).toBeNull();
});
