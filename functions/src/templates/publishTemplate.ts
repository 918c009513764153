import { sortBy } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import type { Transaction } from "firebase-admin/firestore";
import { templateItemKey, type TemplateItem } from "@/domain/template";
import { records } from "../platform/database";

/** Writes the items that changed and a new version of the active ones. Returns the version's id. */
export function publishTemplate(
  transaction: Transaction,
  orgId: string,
  items: readonly TemplateItem[],
  before: readonly TemplateItem[],
  now: number,
): string {
  const stored = new Map(before.map((item) => [item.id, item]));
  for (const item of items) {
    if (!isEqual(item, stored.get(item.id)))
      transaction.set(records("templateItems").doc(templateItemKey(item)), item);
  }
  const version = records("templateVersions").doc();
  const active = sortBy(
    items.filter((item) => item.active),
    ["position"],
  );
  transaction.create(version, {
    id: version.id,
    orgId,
    items: active.map((item) => omit(item, ["orgId", "active", "position"])),
    createdAt: now,
  });
  return version.id;
}
