import { differenceBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { deburr } from "es-toolkit/string";
import * as z from "zod/mini";
import type { CsvCell } from "../csv";
import { LIMITS } from "../limits";
import { serverCall } from "../serverCall";
import { CATEGORIES, CATEGORY_NAMES, type TemplateEntry } from "../template";
import { activeIn, itemDetailsSchema, type ItemDetails } from "../templateEditing";
import { fieldsOf, mostlyCodes, wordKey, type ImportShape } from "./layout";
import { comparedEntry, refusedEntries, type PreviewEntry } from "./preview";
import type { Reading } from "./readRows";
import { tidy } from "./sheet";

const details = itemDetailsSchema.shape;
const itemRowSchema = z.extend(z.partial(itemDetailsSchema), { text: details.text });
export type ItemRow = z.output<typeof itemRowSchema>;

const itemChoicesSchema = z.object({
  mode: z.enum(["add", "replace"]),
  // For new items, where the file has no such column.
  category: details.category,
  weight: details.weight,
});
export type ItemChoices = z.output<typeof itemChoicesSchema>;

export const importItems = serverCall<{ templateVersionId: string }>()(
  "importItems",
  "admin",
  z.extend(itemChoicesSchema, {
    rows: z.array(itemRowSchema).check(z.minLength(1), z.maxLength(LIMITS.importRows)),
  }),
);

const CATEGORY_BY_NAME = new Map(
  CATEGORIES.flatMap((id) =>
    [id, ...Object.values(CATEGORY_NAMES[id])].map((name) => [wordKey(name), id] as const),
  ),
);
const CATEGORY_ADVICE = `Use one of: ${CATEGORIES.map((id) => CATEGORY_NAMES[id].full).join(", ")}.`;

function numberIn(text: string): number {
  const digits = text.normalize("NFKC").replace(/,00?$/, "");
  return /^\d[\d.e+]*$/i.test(digits) ? Number(digits) : NaN;
}

const yesOrNo = (yes: string[], no: string[]) =>
  z.stringbool({
    truthy: ["yes", "y", "true", "t", "1", "1.0", "x", "✓", "✔", "✔️", "✅", ...yes],
    falsy: ["no", "n", "false", "f", "0", "0.0", ...no],
    error: "Write yes or no.",
  });

const textKey = ({ text }: ItemRow) => deburr(tidy(text)).toLowerCase();

export const ITEM_SHAPE: ImportShape<ItemRow> = {
  fields: {
    category: {
      label: "Category",
      headers: ["category", "category name", "item category", "question category"],
      vague: {
        headers: ["section", "area", "group", "type"],
        fits: (values) => values.some((value) => CATEGORY_BY_NAME.has(wordKey(value))),
      },
      cell: z.pipe(
        z.transform((text: string) => CATEGORY_BY_NAME.get(wordKey(text))),
        z.nonoptional(z.optional(details.category), CATEGORY_ADVICE),
      ),
    },
    text: {
      label: "Question",
      needed: true,
      headers: ["question text", "item text", "text", "item description", "violation description"],
      // Any of these can head a column of reference numbers instead.
      vague: {
        headers: [
          ...["question", "questions", "checklist item", "inspection item", "audit question"],
          ...["what to check", "description", "item", "items", "item name", "check", "checkpoint"],
          ...["standard", "criteria", "requirement", "task"],
        ],
        fits: (values) => !mostlyCodes(values),
      },
      cell: details.text,
    },
    weight: {
      label: "Weight",
      headers: [
        ...["weight", "weighting", "item weight", "points", "pts", "point value"],
        ...["max points", "points possible", "possible points"],
      ],
      cell: z.pipe(z.transform(numberIn), details.weight),
    },
    // People mark the required and the critical rows, and leave the rest empty.
    required: {
      label: "Required",
      headers: ["required", "is required", "mandatory"],
      cell: yesOrNo(["required", "mandatory"], ["", "optional", "not required"]),
    },
    critical: {
      label: "Critical",
      headers: ["critical", "is critical", "critical item", "critical flag", "auto fail"],
      cell: yesOrNo(["critical"], ["", "not critical", "non-critical", "noncritical"]),
    },
    active: {
      label: "Active",
      headers: ["active", "is active", "enabled"],
      cell: yesOrNo(["active"], ["inactive"]),
    },
  },
  identity: (row) => `${row.category} ${textKey(row)}`,
  identityName: "question",
};

/**
 * The template after an import. A row is the item with its text and category or, in a file with no
 * categories, with its text. It changes only what the file has columns for.
 */
export function withImported(
  items: readonly TemplateEntry[],
  rows: readonly ItemRow[],
  { mode, category, weight }: ItemChoices,
  newId: (at: number) => string,
) {
  const byText = new Map<string, TemplateEntry[]>();
  const namesakesOf = (row: ItemRow) => byText.get(textKey(row)) ?? [];
  const remember = (item: TemplateEntry) => byText.set(textKey(item), [...namesakesOf(item), item]);
  items.forEach(remember);

  const matches = rows.map((row, at) => {
    const namesakes = namesakesOf(row);
    const active = namesakes.filter((item) => item.active);
    const candidates = row.category || active.length === 0 ? namesakes : active;
    const before =
      candidates.find((item) => item.category === (row.category ?? category)) ??
      (row.category ? undefined : candidates[0]);
    const base = before ?? { id: newId(at), category, weight, required: true, critical: false };
    const text = before && tidy(before.text) === row.text ? before.text : row.text;
    const after = { ...base, active: true, ...row, text };
    if (!before) remember(after);
    return { before, after };
  });
  const ordered = [...(mode === "add" ? items : []), ...matches.map(({ after }) => after)];
  return { matches, revised: [...new Map(ordered.map((item) => [item.id, item])).values()] };
}

const factsOf = (item: ItemDetails) => [
  tidy(item.text),
  CATEGORY_NAMES[item.category].full,
  `Weight ${item.weight}`,
  item.required ? "Required" : "Optional",
  item.critical ? "Critical" : "Not critical",
  item.active ? "Active" : "Inactive",
];

const askedOrder = (items: readonly TemplateEntry[]) =>
  CATEGORIES.flatMap((category) => activeIn(category, items)).map(({ id }) => id);

export function planItems(
  { rows, problems }: Reading<ItemRow>,
  items: readonly TemplateEntry[],
  choices: ItemChoices,
) {
  const toSave = rows.map(({ row }) => row);
  const { matches, revised } = withImported(items, toSave, choices, (at) => `new ${at}`);
  const listed = matches.map(({ before, after }) =>
    comparedEntry(after.id, tidy(after.text), factsOf(after), before && factsOf(before)),
  );
  const retired = differenceBy(items, revised, ({ id }) => id)
    .filter(({ active }) => active)
    .map(({ id, text, category }): PreviewEntry => {
      return { id, outcome: "retired", title: text, detail: CATEGORY_NAMES[category].full };
    });
  return {
    entries: [...refusedEntries(problems), ...listed, ...retired],
    toSave,
    activeItems: askedOrder(revised).length,
    reorders: !isEqual(askedOrder(revised), askedOrder(items)),
  };
}

/** Every item, as the import reads them. */
export function itemsTable(items: readonly ItemDetails[]): CsvCell[][] {
  const fields = fieldsOf(ITEM_SHAPE);
  const cell = (value: string | number | boolean) =>
    typeof value === "boolean" ? (value ? "Yes" : "No") : value;
  return [
    fields.map(([, { label }]) => label),
    ...items
      .map((item) => ({
        ...item,
        text: tidy(item.text),
        category: CATEGORY_NAMES[item.category].full,
      }))
      .map((item) => fields.map(([name]) => cell(item[name]))),
  ];
}
