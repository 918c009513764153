import { uniq } from "es-toolkit/array";
import { trim } from "es-toolkit/string";
import { emailField } from "./fields";
import { LIMITS } from "./limits";

const BETWEEN_ENTRIES = /[,;\r\n]/;
const BETWEEN_WORDS = /[\s<>()[\]"“”|:]/;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const LIKE_A_DOMAIN = /\w\.[a-z]{2,}$/;
const LONGEST_QUOTED = 60;

/**
 * What was meant as an address in text from a mail app, a spreadsheet or a message, once each.
 * Names and other columns are passed over.
 */
export function pastedAddresses(text: string): string[] {
  const entries = text.replace(INVISIBLE, "").replace(/[‘’]/g, "'").toLowerCase();
  return uniq(
    entries.split(BETWEEN_ENTRIES).flatMap((entry) => {
      const words = entry.split(BETWEEN_WORDS).map((word) => trim(word, ["'", "."]));
      const addresses = words.filter((word) => word.includes("@"));
      // An address that lost its @ must be reported, and not taken for a name.
      return addresses.length > 0 ? addresses : words.filter((word) => LIKE_A_DOMAIN.test(word));
    }),
  );
}

export const isAddress = (text: string) => emailField.safeParse(text).success;

/** Why these cannot be invited, or null if they can. */
export function addressesProblem(addresses: readonly string[]): string | null {
  if (addresses.length === 0) return "Enter at least one email address.";
  if (addresses.length > LIMITS.invitationsAtOnce)
    return `Invite up to ${LIMITS.invitationsAtOnce} people at once. This list has ${addresses.length}.`;
  const faulty = addresses.find((address) => !isAddress(address));
  return faulty === undefined
    ? null
    : `“${faulty.slice(0, LONGEST_QUOTED)}” is not an email address. Correct it or take it out.`;
}
