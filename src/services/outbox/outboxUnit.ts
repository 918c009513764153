import type { AuthoredCollection, AuthoredRecords } from "@/domain/collections";
import type { ErrorCode } from "@/domain/errors";

/** A record to write to its document or, with `remove`, to delete. */
export type RecordWrite = {
  [Name in AuthoredCollection]: { collection: Name; record: AuthoredRecords[Name]; remove?: true };
}[AuthoredCollection];

/** One piece of work in one store. Its writes land together or not at all. */
export interface Work {
  id: string;
  /** What the list of unsent work calls it. */
  label: string;
  /** The first is the main record. */
  writes: [RecordWrite, ...RecordWrite[]];
  /** Ids of work that must reach the server first. */
  after?: string[];
  /** Later work with this id takes its place. Otherwise the first stands, so a double tap saves once. */
  replaceable?: boolean;
}

export interface OutboxUnit extends Work {
  /** Tells a replacement from the unit that was sent. */
  revision: string;
  queuedAt: number;
  failure: ErrorCode | null;
}

/** Its inspection was submitted from another device, so it can never be sent. */
export const submittedElsewhere = (unit?: OutboxUnit) => unit?.failure === "already-submitted";

/** A commit of up to this many writes gets through on any connection, and keeps its place in line. */
export const SMALL_COMMIT = 100;

/** Runs the one request that carries a larger commit. */
export type AroundRequest = (writes: RecordWrite[], request: () => Promise<void>) => Promise<void>;

/** The server, as the outbox needs it. Any of these may hang. */
export interface OutboxTransport {
  /** Resolves once the author is signed in and nothing sent earlier is still under way. */
  ready(): Promise<void>;
  /** True once the server has the writes, false if it refused them. Rejects if it is unreachable. */
  commit(writes: RecordWrite[]): Promise<boolean>;
  refreshToken(): Promise<void>;
  /** Why a unit was refused, or null if it was a repeat of one that the server already has. */
  diagnose(unit: OutboxUnit): Promise<ErrorCode | null>;
}
