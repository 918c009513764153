import * as z from "zod/mini";
import { AppError } from "./errors";
import { idField, instantField, orgRecord, requiredText } from "./fields";
import { LIMITS } from "./limits";
import { grouped } from "./wording";

export const CATEGORIES = [
  "guest",
  "speed",
  "cleanliness",
  "brand",
  "operations",
  "product",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, { full: string; short: string }> = {
  guest: { full: "Guest Experience", short: "Guest" },
  speed: { full: "Speed of Service", short: "Speed" },
  cleanliness: { full: "Cleanliness", short: "Cleanliness" },
  brand: { full: "Brand Standards", short: "Brand" },
  operations: { full: "Operations", short: "Operations" },
  product: { full: "Product Quality", short: "Product" },
};

const WEIGHT_RANGE = "A weight is a whole number from 1 to 5.";

/** An item as an inspection asks it. Its id stays the same from one version to the next. */
export const questionSchema = z.object({
  id: idField,
  category: z.enum(CATEGORIES),
  text: requiredText("Say what to check.", LIMITS.titleLength),
  weight: z.int(WEIGHT_RANGE).check(z.gte(1, WEIGHT_RANGE), z.lte(5, WEIGHT_RANGE)),
  required: z.boolean(),
  critical: z.boolean(),
});
export type Question = z.infer<typeof questionSchema>;

/** The editable list. Item ids are unique in an organisation; see templateItemKey. */
export const templateItemSchema = z.extend(questionSchema, {
  orgId: idField,
  active: z.boolean(),
  position: z.int(),
});
export type TemplateItem = z.infer<typeof templateItemSchema>;

/** Inactive items do not count towards the limit, so the list can run past it, as far as this. */
export const MOST_TEMPLATE_ITEMS = 2 * LIMITS.templateItems;

/** An item, less where it is kept. */
export type TemplateEntry = Omit<TemplateItem, "orgId" | "position">;

/** Why a template cannot have this many active items, or null if it can. */
export function templateSizeProblem(activeItems: number): AppError | null {
  if (activeItems === 0)
    return new AppError("invalid-input", { message: "Keep at least one item active." });
  const message = `A template can have up to ${grouped(LIMITS.templateItems)} active items.`;
  return activeItems > LIMITS.templateItems ? new AppError("over-limit", { message }) : null;
}

/** The document id of a template item. */
export function templateItemKey({ orgId, id }: Pick<TemplateItem, "orgId" | "id">): string {
  return `${orgId}_${id}`;
}

/** The active items at one moment. It never changes, so neither does a score taken from it. */
export const templateVersionSchema = z.object({
  ...orgRecord,
  items: z.array(questionSchema),
  createdAt: instantField,
});
export type TemplateVersion = z.infer<typeof templateVersionSchema>;
