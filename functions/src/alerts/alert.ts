import type { Organisation } from "@/domain/organisation";
import type { AlertKind, User } from "@/domain/people";
import { grouped } from "@/domain/wording";
import type { MailContent } from "../mail/composeMail";
import type { Cue } from "./marks";

export interface Letter extends Pick<MailContent, "subject" | "paragraphs"> {
  /** The screen that the mail's button opens. */
  opens: { label: string; path: string };
}

export interface Occasion {
  person: User;
  org: Organisation;
  /** What the person's due marks point at. */
  refIds: string[];
  now: number;
}

interface Draft {
  /** Left out when there is nothing to say. */
  letter?: Letter;
  /** What turned out to need no mail. Its marks are dropped, so that it can still get one later. */
  moot?: string[];
}

/** One kind of mail. Both steps read the records as they stand. */
export interface Alert {
  kind: AlertKind;
  /** Who is to be told, with anything in which their marks differ from the cue. Or when to ask again. */
  address(
    refId: string,
    org: Organisation,
    now: number,
  ): Promise<{ people: User[]; about?: Partial<Cue> } | { askAgainAt: number }>;
  write(occasion: Occasion): Promise<Draft>;
}

export const NOBODY = { people: [] };

export const MOST_LISTED = 20;

/** A list cut to what a mail can hold. */
export function bullets(lines: readonly string[], total = lines.length): string[] {
  const listed = lines.slice(0, MOST_LISTED).map((line) => `• ${line}`);
  const rest = total - listed.length;
  return rest > 0 ? [...listed, `And ${grouped(rest)} more in Linewalk.`] : listed;
}

export const latestDate = (dates: readonly string[]) => dates.reduce((a, b) => (a > b ? a : b));
