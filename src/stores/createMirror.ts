import { partition, uniqBy } from "es-toolkit/array";
import { throttle } from "es-toolkit/function";
import { create } from "zustand";
import type { CollectionName, Records } from "@/domain/collections";
import type { AppError } from "@/domain/errors";
import type { AroundRequest } from "@/services/outbox/outboxUnit";
import type { RecordQuery } from "@/services/recordQuery";
import { watchRecords } from "@/services/recordReads";
import { cacheEntry, withinBudget } from "./boundedCache";
import type { Scope, ShiftPart } from "./shiftPart";
import { refreshNow } from "./useDeviceStore";

const KEEP_EVERY = 500;
/** Records in one request, of which a backlog sends up to four at once. */
const WORTH_A_PAUSE = 25;

interface Kept<Record> {
  records: Record[];
  /** When the server last vouched for them. Null if it never has. */
  syncedAt: number | null;
  /** The store that was current then. Records of the current store alone say nothing of another. */
  storeId: string | null;
}

export interface MirrorState<Record> extends Kept<Record> {
  byId: ReadonlyMap<string, Record>;
  /** False when a limit or the device's budget cut the oldest records off. */
  whole: boolean;
  /** Connected, and up to date. */
  live: boolean;
}

/** By mirror, why it stopped following the server. Null again once it follows. */
export const useMirrorFailures = create<Record<string, AppError | null>>(() => ({}));

const backlogPauses = new Map<CollectionName, (job: () => Promise<void>) => Promise<void>>();

/** A backlog would come back to its mirror ahead of the acknowledgement, and hold that up. */
export const withMirrorsPaused: AroundRequest = (writes, request) => {
  let job = request;
  for (const [name, pausedFor] of backlogPauses) {
    const returning = writes.filter((write) => write.collection === name);
    if (returning.length > WORTH_A_PAUSE) job = pausedFor.bind(null, job);
  }
  return job();
};

interface MirrorPlan<Name extends CollectionName> {
  name: string;
  /** Its share of the device's 2 MB. The first records are the ones kept. */
  budgetKB: number;
  /** Which records a shift cannot do without, in a chain too large to keep whole. */
  keepFirst?(record: Records[Name], scope: Scope): boolean;
  /** The part of a record that the device keeps, where the whole can outgrow the budget. */
  abridge?(record: Records[Name]): Records[Name];
  /** Its collection, if hundreds of the records that it follows can pile up in the outbox. */
  pausesForBacklogOf?: Name;
  /** Null while the scope does not yet say what to ask for. */
  queries(scope: Scope): RecordQuery<Name>[] | null;
}

/** A cache-first store of server records: it starts from the device, then follows the server. */
export function createMirror<Name extends CollectionName>(plan: MirrorPlan<Name>) {
  const { name, budgetKB, keepFirst, abridge = (record) => record, queries } = plan;
  type Record = Records[Name];
  type Cached = Kept<Record> & { whole: boolean };
  const useMirror = create<MirrorState<Record>>(() => ({
    records: [],
    byId: new Map(),
    syncedAt: null,
    storeId: null,
    whole: true,
    live: false,
  }));
  let cache: ReturnType<typeof cacheEntry<Cached>> | null = null;
  let latestScope: Scope | null = null;
  let followed = "";
  let pauses = 0;
  let stops: (() => void)[] = [];

  const show = (kept: Cached, live: boolean) =>
    useMirror.setState({
      ...kept,
      byId: new Map(kept.records.map((record) => [record.id, record])),
      live,
    });

  const keep = throttle(() => {
    const { records, syncedAt, storeId, whole } = useMirror.getState();
    const [needed, rest] = partition(
      records,
      (record) => !!latestScope && !!keepFirst?.(record, latestScope),
    );
    const fitting = withinBudget([...needed, ...rest].map(abridge), budgetKB);
    void cache?.write({
      records: fitting,
      syncedAt,
      storeId,
      whole: whole && fitting.length === records.length,
    });
  }, KEEP_EVERY);

  const setFailure = (error: AppError | null) => useMirrorFailures.setState({ [name]: error });

  function stopListening() {
    stops.forEach((stop) => stop());
    stops = [];
    setFailure(null);
  }

  const part: ShiftPart = {
    budgetKB,

    async open(me) {
      cache = cacheEntry(me.id, name);
      const kept = await cache.read();
      if (kept) show(kept, false);
    },

    follow(scope) {
      const switched = latestScope && latestScope.storeIds[0] !== scope.storeIds[0];
      latestScope = scope;
      // A switch of store may bring no new records, and still changes which ones come first.
      if (switched && keepFirst && useMirror.getState().syncedAt !== null) keep();
      const wanted = queries(scope);
      const key = JSON.stringify(wanted);
      if (!wanted || key === followed || pauses > 0) return;
      followed = key;
      stopListening();
      useMirror.setState({ live: false });
      const results: (Record[] | null)[] = wanted.map(() => null);
      stops = wanted.map((query, index) =>
        watchRecords(query, {
          onRecords(arrived) {
            results[index] = arrived;
            if (results.includes(null)) return;
            const records = uniqBy(
              results.flatMap((result) => result ?? []),
              (record) => record.id,
            );
            const whole = wanted.every(({ limit }, each) => (results[each]?.length ?? 0) < limit);
            refreshNow();
            setFailure(null);
            show(
              { records, syncedAt: Date.now(), storeId: scope.storeIds[0] ?? null, whole },
              true,
            );
            keep();
          },
          onStale: () => useMirror.setState({ live: false }),
          onError(error) {
            useMirror.setState({ live: false });
            setFailure(error);
          },
        }),
      );
    },

    close() {
      stopListening();
      keep.cancel();
      followed = "";
      cache = null;
      latestScope = null;
      useMirror.setState(useMirror.getInitialState());
    },
  };

  /** For a job that rewrites many of its records: it catches up once, not after every part. */
  async function pausedFor<Value>(job: () => Promise<Value>): Promise<Value> {
    pauses += 1;
    stopListening();
    followed = "";
    useMirror.setState({ live: false });
    try {
      return await job();
    } finally {
      pauses -= 1;
      if (latestScope) part.follow?.(latestScope);
    }
  }
  if (plan.pausesForBacklogOf) backlogPauses.set(plan.pausesForBacklogOf, pausedFor);
  return Object.assign(useMirror, { part, pausedFor });
}
