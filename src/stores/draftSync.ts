import { debounce } from "es-toolkit/function";
import { isEqual } from "es-toolkit/predicate";
import { draftWrite, withConfirmed, withServerCopy, type Draft } from "@/domain/draft";
import type { Inspection } from "@/domain/inspection";
import { canSeeStore, type User } from "@/domain/people";
import { submittedElsewhere, type OutboxUnit } from "@/services/outbox/outboxUnit";
import { visibleTo, type RecordQuery } from "@/services/recordQuery";
import { readRecords, watchRecords } from "@/services/recordReads";
import { withOwn } from "./ownRecords";
import type { ShiftPart } from "./shiftPart";
import { draftById, dropDraft, showDraft, storeDraft, useDraftsStore } from "./useDraftsStore";
import { useEchoStore } from "./useEchoStore";
import { onDeparture, saveWork, unitOf, useOutboxStore } from "./useOutboxStore";
import { freeTemplatesExcept, keepOnlyTemplates, needTemplate } from "./useTemplatesStore";

const QUIET_BEFORE_SYNC = 3000;
const MOST_DRAFTS = 100;

let followed: RecordQuery<"inspections"> | null = null;
let serverCopies: Inspection[] = [];
let sentBeforeListening: string[] = [];

const localDrafts = () => Object.values(useDraftsStore.getState().drafts);
const hasUnsent = (draft: Draft) => Object.keys(draft.unsent).length > 0;

/** Whether this device has submitted or discarded it. */
function isFinished(id: string): boolean {
  const writes = [
    ...useOutboxStore.getState().units.map((unit) => unit.writes[0]),
    ...useEchoStore.getState().echoes,
  ];
  return writes.some(
    ({ collection, record, remove }) =>
      collection === "inspections" && record.id === id && (remove || record.status === "submitted"),
  );
}

/** All of it, and not so lately that the listener may be behind. */
const wasOnServer = (draft: Draft) =>
  !hasUnsent(draft) && (draft.mergedAt !== null || sentBeforeListening.includes(draft.id));

async function replaceDraft(draft: Draft) {
  if (draft === draftById(draft.id)) return;
  showDraft(draft);
  await storeDraft(draft.id);
}

/** Hands each draft's changes to the outbox. One that fails stays marked unsent, for the next time. */
export async function queueDrafts(): Promise<void> {
  await Promise.allSettled(
    localDrafts().map(async (draft) => {
      if (isFinished(draft.id)) return dropDraft(draft.id);
      if (!hasUnsent(draft) || submittedElsewhere(unitOf(draft.id))) return;
      await saveWork({
        id: draft.id,
        label: "Inspection draft",
        writes: [{ collection: "inspections", record: draftWrite(draft) }],
        replaceable: true,
      });
    }),
  );
}

export const queueDraftsSoon = debounce(queueDrafts, QUIET_BEFORE_SYNC);

async function afterDeparture({ writes: [write] }: OutboxUnit, how: "delivered" | "discarded") {
  const draft = draftById(write.record.id);
  if (!draft || write.collection !== "inspections") return;
  const confirmed = how === "delivered" && !write.remove && write.record.draft;
  if (!confirmed) return dropDraft(draft.id);
  await replaceDraft(withConfirmed(draft, confirmed));
  // Another device's change was hidden while these fields were unsent. Only the server knows
  // whether it landed before this one or after.
  if (serverCopies.some(({ id, deviceAt }) => id === draft.id && deviceAt > write.record.deviceAt))
    readAgain(draft.id).catch(() => {});
}

async function readAgain(id: string) {
  const query = followed;
  const copy = query && (await readRecords(query)).find((each) => each.id === id);
  if (copy && followed === query) await takeServerCopy(copy);
}

async function takeServerCopy(copy: Inspection) {
  if (isFinished(copy.id)) return;
  needTemplate(copy.orgId, copy.templateVersionId);
  const local = draftById(copy.id);
  const merged = withServerCopy(local, copy);
  if (local && !isEqual(merged.unsent, local.unsent)) queueDraftsSoon();
  await replaceDraft(merged);
}

function takeServerCopies(copies: Inspection[], me: User) {
  // A reconnection repeats the last copy, which may be older than a write acknowledged since.
  const isRepeat = (copy: Inspection) => serverCopies.includes(copy) && draftById(copy.id);
  const merges = copies.filter((copy) => !isRepeat(copy)).map(takeServerCopy);
  serverCopies = copies;
  // A draft that was on the server and is gone was finished on another device, unless its store
  // has only gone out of sight.
  const drops = localDrafts()
    .filter((draft) => canSeeStore(me, draft.storeId))
    .filter((draft) => wasOnServer(draft) && !copies.some(({ id }) => id === draft.id))
    .map((draft) => dropDraft(draft.id));
  void Promise.allSettled([...merges, ...drops]);
}

const templatesInUse = () =>
  [...localDrafts(), ...withOwn("inspections", [])].map((each) => each.templateVersionId);

/** At sign-out. Until the shift has opened whole, it is not known what the drafts need. */
export async function freeUnusedTemplates(): Promise<void> {
  if (followed) await freeTemplatesExcept(templatesInUse()).catch(() => {});
}

let currentTemplateId: string | null = null;
let stopWatching = () => {};
let stopListening = () => {};

export const draftSyncPart: ShiftPart = {
  async open() {
    stopListening = onDeparture((units, how) =>
      Promise.allSettled(units.map((unit) => afterDeparture(unit, how))),
    );
  },
  follow({ me, org }) {
    if (org && org.templateVersionId !== currentTemplateId) {
      currentTemplateId = org.templateVersionId;
      keepOnlyTemplates([currentTemplateId, ...templatesInUse()]).catch(() => {});
    }
    const query: RecordQuery<"inspections"> = {
      collection: "inspections",
      ...visibleTo(me),
      where: [
        ["inspectorId", "==", me.id],
        ["status", "==", "draft"],
      ],
      limit: MOST_DRAFTS,
    };
    if (isEqual(followed, query)) return;
    followed = query;
    sentBeforeListening = localDrafts()
      .filter((draft) => !hasUnsent(draft) && Object.keys(draft.answers).length > 0)
      .map(({ id }) => id);
    void queueDrafts();
    stopWatching();
    stopWatching = watchRecords(query, { onRecords: (copies) => takeServerCopies(copies, me) });
  },
  close() {
    queueDraftsSoon.cancel();
    stopWatching();
    stopListening();
    followed = null;
    currentTemplateId = null;
    serverCopies = [];
  },
};
