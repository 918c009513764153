import { chunk, orderBy, uniqBy } from "es-toolkit/array";
import type { Action } from "@/domain/action";
import { AppError } from "@/domain/errors";
import type { ReportProgress } from "@/domain/exports/exportJob";
import { LIMITS } from "@/domain/limits";
import { nameOf } from "@/domain/people";
import { inspectionPage, type InspectionFile } from "@/domain/print/inspectionPage";
import { printer } from "@/lib/printer";
import { printablePhotos } from "@/services/exports/printablePhotos";
import { shareRecords, type RecordsRequest } from "@/services/exports/shareRecords";
import type { MediaStore } from "@/services/mediaStore";
import { MAX_DISJUNCTIONS } from "@/services/recordQuery";
import { readRecords } from "@/services/recordReads";
import { useOrganisationStore } from "./chainMirrors";
import { withOwn } from "./ownRecords";
import { everyoneIn } from "./peopleQueries";
import { requireConnection } from "./requireConnection";
import { usePhotosStore } from "./usePhotosStore";
import { currentUser } from "./useSessionStore";

/** Everyone's name. The device may keep only some, and a file must not call the rest "Removed user". */
export async function everyName(): Promise<(userId: string) => string> {
  const people = await readRecords(everyoneIn(currentUser().orgId));
  const byId = new Map(people.map((person) => [person.id, person]));
  return (userId) => nameOf(byId.get(userId));
}

export async function exportRecords(request: RecordsRequest, report: ReportProgress) {
  requireConnection();
  await shareRecords(request, { orgId: currentUser().orgId, nameOf: await everyName() }, report);
}

export type ShownInspection = Pick<InspectionFile, "store" | "inspection" | "rows">;

/** What hangs off an inspection, read afresh, with what this device has yet to send. */
async function readAttachments({ inspection, rows }: ShownInspection, keptActions: Action[]) {
  const { id, orgId, storeId } = inspection;
  const place = { orgId, storeIds: [storeId] };
  const where: ["inspectionId", "==", string][] = [["inspectionId", "==", id]];
  const belongs = (record: { inspectionId: string | null; storeId: string }) =>
    record.inspectionId === id && record.storeId === storeId;
  const somePhotos = { collection: "photos", ...place, limit: LIMITS.exportPhotos + 1 } as const;
  // Noted before the server is read, so that a photo sent meanwhile is in one or the other.
  const localPhotos = usePhotosStore.getState().byOwner;

  const [timings, storedActions, answerPhotos] = await Promise.all([
    readRecords({ collection: "timerSessions", ...place, where }),
    readRecords({ collection: "actions", ...place, where }),
    readRecords({ ...somePhotos, where }),
  ]);
  const copies = [...storedActions, ...keptActions.filter(belongs)];
  const actions = uniqBy(orderBy(copies, ["eventCount"], ["desc"]), (action) => action.id);
  const actionIds = actions.map((action) => action.id);
  const actionPhotos = await Promise.all(
    chunk(actionIds, MAX_DISJUNCTIONS).map((ids) =>
      readRecords({ ...somePhotos, where: [["ownerId", "in", ids]] }),
    ),
  );
  const local = [...rows.map(({ answer }) => answer.id), ...actionIds]
    .flatMap((ownerId) => localPhotos[ownerId] ?? [])
    .flatMap(({ held, record }) => (held ? [] : record));
  return {
    timings: withOwn("timerSessions", timings).filter(belongs),
    actions,
    photos: uniqBy([...answerPhotos, ...actionPhotos.flat(), ...local], (photo) => photo.id),
    localIds: new Set(local.map((photo) => photo.id)),
  };
}

/** Needs the server, because only it knows whether colleagues have added actions or photos. */
export async function exportInspection(
  shown: ShownInspection,
  { keptActions, mediaStore }: { keptActions: Action[]; mediaStore: MediaStore | undefined },
  report: ReportProgress,
) {
  requireConnection();
  const [{ timings, actions, photos, localIds }, names] = await Promise.all([
    readAttachments(shown, keptActions),
    everyName(),
  ]);
  const [organisation] = useOrganisationStore.getState().records;
  if (!organisation) throw new AppError("offline");
  const file = {
    ...shown,
    organisationName: organisation.name,
    timings,
    actions,
    photos: await printablePhotos(photos, { mediaStore, localIds }, report),
    nameOf: names,
  };
  await printer.sharePdf(inspectionPage(file, Date.now()));
}
