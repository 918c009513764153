import { sortBy, unionBy } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import * as z from "zod/mini";
import { changesIn, editOf, type Edit } from "./edit";
import { AppError, fieldError } from "./errors";
import { idField } from "./fields";
import { LIMITS } from "./limits";
import { serverCall } from "./serverCall";
import { CATEGORIES, templateItemSchema, type Category, type TemplateEntry } from "./template";
import { compareNames } from "./wording";

const DETAILS = ["text", "category", "weight", "required", "critical", "active"] as const;

export const itemDetailsSchema = z.object(pick(templateItemSchema.shape, DETAILS));
export type ItemDetails = z.output<typeof itemDetailsSchema>;

export const itemOrderSchema = z.object({
  itemIds: z.array(idField).check(z.maxLength(LIMITS.templateItems)),
});
type ItemOrder = z.output<typeof itemOrderSchema>;

const publishingCall = serverCall<{ templateVersionId: string }>();

export const addTemplateItem = publishingCall(
  "addTemplateItem",
  "admin",
  z.extend(itemDetailsSchema, { requestId: z.uuid() }),
);

export const editTemplateItem = publishingCall(
  "editTemplateItem",
  "admin",
  z.object({ itemId: idField, ...editOf(itemDetailsSchema.shape) }),
);

export const reorderTemplate = publishingCall(
  "reorderTemplate",
  "admin",
  z.object({ category: z.enum(CATEGORIES), ...editOf(itemOrderSchema.shape) }),
);

type Items = readonly TemplateEntry[];

export function itemDetails(item: ItemDetails): ItemDetails {
  return pick(item, DETAILS);
}

export function activeIn(category: Category, items: Items): TemplateEntry[] {
  return items.filter((item) => item.active && item.category === category);
}

function requireOwnText({ id, text, category }: TemplateEntry, items: Items): void {
  const twin = items.find(
    (item) => item.id !== id && item.category === category && compareNames(item.text, text) === 0,
  );
  if (!twin) return;
  throw fieldError(
    "text",
    twin.active
      ? "This category already has that item."
      : "This category has that item, inactive. Make it active instead.",
  );
}

/** A request that is corrected and sent again, after a lost reply, corrects the item it added. */
export function withItemAdded(items: Items, item: TemplateEntry): Items {
  requireOwnText(item, items);
  return unionBy(
    items.map((each) => (each.id === item.id ? item : each)),
    [item],
    ({ id }) => id,
  );
}

export function withItemEdited(items: Items, itemId: string, edit: Edit<ItemDetails>): Items {
  const item = items.find(({ id }) => id === itemId);
  if (!item) throw new AppError("not-found");
  const change = changesIn(edit, item);
  const edited = { ...item, ...change };
  if (change.text || change.category) requireOwnText(edited, items);
  return items.map((each) => (each === item ? edited : each));
}

/** A category's active items swap places among themselves. Any added meanwhile go last. */
export function withOrder(items: Items, category: Category, edit: Edit<ItemOrder>): Items {
  const known = new Set(items.map(({ id }) => id));
  if (!edit.itemIds.every((id) => known.has(id))) throw new AppError("not-found");
  const moving = activeIn(category, items);
  const { itemIds = [] } = changesIn(edit, { itemIds: moving.map(({ id }) => id) });
  const places = new Map(itemIds.map((id, place) => [id, place]));
  const ordered = sortBy(moving, [({ id }) => places.get(id) ?? itemIds.length]);
  const successors = new Map(moving.map((item, place) => [item, ordered[place]]));
  return items.map((item) => successors.get(item) ?? item);
}
