import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import * as z from "zod/mini";
import { AppError } from "./errors";

/** A form as it was saved, with what it showed when it was opened. */
export type Edit<Fields> = Fields & {
  seen: Fields;
  /** The person was told of a conflict, and wants their own change all the same. */
  overwrite: boolean;
};

export function editOf<Shape extends z.core.$ZodShape>(shape: Shape) {
  return { ...shape, seen: z.object(shape), overwrite: z._default(z.boolean(), false) };
}

/**
 * Only the fields that the person changed, so two people can edit different ones at once.
 * A field that someone else has changed meanwhile is a conflict, unless they agree.
 */
export function changesIn<Fields extends object>(
  edit: { seen: Fields } & NoInfer<Edit<Fields>>,
  current: NoInfer<Fields>,
): Partial<Fields> {
  const { seen, overwrite } = edit;
  const wanted: Fields = edit;
  const changed = (Object.keys(seen) as (keyof Fields)[]).filter(
    (field) => !isEqual(wanted[field], seen[field]),
  );
  const clashes = (field: keyof Fields) =>
    !isEqual(current[field], seen[field]) && !isEqual(current[field], wanted[field]);
  if (!overwrite && changed.some(clashes)) throw new AppError("conflict");
  return pick(wanted, changed);
}
