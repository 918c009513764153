import { isEqual } from "es-toolkit/predicate";
import { useEffect, useRef, useState } from "react";
import { useFormState, type DefaultValues, type FieldValues } from "react-hook-form";
import type * as z from "zod/mini";
import type { Edit } from "@/domain/edit";
import type { AppError } from "@/domain/errors";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { toast } from "@/ui/toast";

export interface Saving {
  busy: boolean;
  error: AppError | null;
  /** A field has an error, which may be out of sight. */
  invalid: boolean;
  save(): void;
  saveOverTheirs(): void;
  showTheirs(): void;
}

// It takes the whole state, because react-hook-form changes `errors` in place.
const hasErrors = ({ errors }: { errors: object }) => Object.keys(errors).length > 0;

/** A form over something that other admins can change too. Hand `saving` to <SaveFooter>. */
export function useEditForm<Fields extends FieldValues>(
  schema: z.ZodMiniType<Fields, Fields>,
  latest: NoInfer<Fields>,
  send: (edit: Edit<Fields>) => Promise<unknown>,
  savedMessage: string,
) {
  const basis = useRef({ seen: latest, overwrite: false });
  const [settled, setSettled] = useState<AppError | null>(null);
  const { control, reset, isDirty, submit, busy, error } = useSchemaForm(
    schema,
    latest as DefaultValues<Fields>,
    async (fields, leave) => {
      await send({ ...fields, ...basis.current });
      toast(savedMessage);
      leave();
    },
    "guarded",
  );
  const formState = useFormState({ control });

  function showLatest() {
    basis.current.seen = latest;
    reset(latest);
  }
  // Until it is touched the form follows the server, since it may have opened from the cache.
  useEffect(() => {
    if (!isDirty && !isEqual(latest, basis.current.seen)) showLatest();
  });

  function save(overwrite: boolean) {
    basis.current.overwrite = overwrite;
    void submit();
  }
  const saving: Saving = {
    busy,
    error: error === settled ? null : error,
    invalid: hasErrors(formState),
    save: () => save(false),
    saveOverTheirs: () => save(true),
    showTheirs() {
      setSettled(error);
      showLatest();
    },
  };
  return { control, saving };
}
