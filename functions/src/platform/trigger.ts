import { groupBy } from "es-toolkit/array";
import { onDocumentWritten } from "firebase-functions/firestore";
import type { CollectionName, Records } from "@/domain/collections";
import { CAPACITY } from "./capacity";
import type { ServerServices } from "./serverServices";

export interface Change<Record> {
  record: Record;
  before: Record | null;
  /** When the server took this write. It is the same on every repeat. */
  receivedAt: number;
  services: ServerServices;
}

export interface Reaction {
  collection: CollectionName;
  run(change: Change<never>): Promise<void>;
}

/** Runs after each write to a collection: at least once, side by side and in any order. */
export function reaction<Name extends CollectionName>(
  collection: Name,
  run: (change: Change<Records[Name]>) => Promise<void>,
) {
  return { collection, run } satisfies Reaction;
}

export const triggerName = (collection: string) => `${collection}Written`;

/** One function per collection, however many subjects react to it. */
export function triggerFunctions(reactions: Reaction[], services: ServerServices) {
  return Object.entries(groupBy(reactions, (each) => each.collection)).map(
    ([collection, group]) => {
      const trigger = onDocumentWritten(
        { ...CAPACITY.trigger, document: `${collection}/{id}`, retry: true },
        async ({ data }) => {
          if (!data?.after.updateTime) return;
          const change = {
            record: data.after.data(),
            before: data.before.data() ?? null,
            receivedAt: data.after.updateTime.toMillis(),
            services,
          } as Change<never>;
          const outcomes = await Promise.allSettled(group.map((each) => each.run(change)));
          for (const outcome of outcomes) if (outcome.status === "rejected") throw outcome.reason;
        },
      );
      return [triggerName(collection), trigger] as const;
    },
  );
}
