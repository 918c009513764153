import { difference, keyBy, maxBy } from "es-toolkit/array";
import { create } from "zustand";
import type { TemplateVersion } from "@/domain/template";
import { AppError } from "@/domain/errors";
import { within } from "@/lib/deadline";
import { openShelf, type Shelf } from "@/lib/deviceStorage";
import { watchRecords } from "@/services/recordReads";
import { useOrganisationStore } from "./chainMirrors";
import type { ShiftPart } from "./shiftPart";
import { useDeviceStore } from "./useDeviceStore";

const ARRIVAL_WAIT = 8000;

/** The current template version, and those that drafts began with. Each is read from the server once. */
export const useTemplatesStore = create<{ versions: Record<string, TemplateVersion> }>(() => ({
  versions: {},
}));

let shelf: Shelf<TemplateVersion> | null = null;
const fetching = new Map<string, () => void>();
/** Erased from the device, though still in memory. */
const freed = new Set<string>();

/** Brings a version to the device as soon as there is a connection. */
export function needTemplate(orgId: string, id: string): void {
  const inMemory = useTemplatesStore.getState().versions[id];
  if (inMemory && freed.delete(id)) keepTemplate(inMemory).catch(() => {});
  if (!shelf || inMemory || fetching.has(id)) return;
  const stop = watchRecords(
    { collection: "templateVersions", orgId, where: [["id", "==", id]], limit: 1 },
    {
      onRecords([version]) {
        if (!version) return;
        stop();
        useTemplatesStore.setState(({ versions }) => ({
          versions: { ...versions, [id]: version },
        }));
        // Starting an inspection stores it again, and reports a full device.
        keepTemplate(version).catch(() => {});
      },
    },
  );
  fetching.set(id, stop);
}

const newestTemplate = () =>
  maxBy(Object.values(useTemplatesStore.getState().versions), ({ createdAt }) => createdAt);

/** The version to begin with. Online it waits a moment for one still on its way; else the newest here will do. */
export async function currentTemplate(): Promise<TemplateVersion> {
  const kept = () => useTemplatesStore.getState().versions;
  const current = () => kept()[useOrganisationStore.getState().records[0]?.templateVersionId ?? ""];
  if (!current() && useDeviceStore.getState().online) {
    let stop = () => {};
    const arrival = new Promise(
      (resolve) => (stop = useTemplatesStore.subscribe(() => current() && resolve(null))),
    );
    await within(ARRIVAL_WAIT, arrival).then(stop, stop);
  }
  const version = current() ?? newestTemplate();
  if (version) return version;
  throw new AppError("offline", {
    message: "The checklist has not reached this device yet. Connect and try again.",
  });
}

export async function keepTemplate(version: TemplateVersion): Promise<void> {
  await shelf?.write(version.id, version);
}

export async function freeTemplatesExcept(ids: readonly string[]): Promise<void> {
  const unused = difference(Object.keys(useTemplatesStore.getState().versions), ids);
  unused.forEach((id) => freed.add(id));
  await shelf?.remove(unused);
}

/** Frees the device of every version but these and the newest. */
export function keepOnlyTemplates(ids: readonly string[]): Promise<void> {
  const newest = newestTemplate();
  return freeTemplatesExcept(newest ? [...ids, newest.id] : ids);
}

export const templatesPart: ShiftPart = {
  async open(me) {
    shelf = openShelf(me.id, "templates");
    useTemplatesStore.setState({
      versions: keyBy((await shelf.readAll()).values, (version) => version.id),
    });
  },
  follow({ org }) {
    if (org) needTemplate(org.id, org.templateVersionId);
  },
  close() {
    fetching.forEach((stop) => stop());
    fetching.clear();
    freed.clear();
    shelf = null;
    useTemplatesStore.setState({ versions: {} });
  },
};
