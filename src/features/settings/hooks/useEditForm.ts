import { isEqual } from "es-toolkit/predicate";
import { useEffect, useRef, useState } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type * as z from "zod/mini";
import type { Edit } from "@/domain/edit";
import type { AppError } from "@/domain/errors";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { toast } from "@/ui/toast";

export interface Saving {
  busy: boolean;
  error: AppError | null;
  save(): void;
  saveOverTheirs(): void;
  showTheirs(): void;
}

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
    save: () => save(false),
    saveOverTheirs: () => save(true),
    showTheirs() {
      setSettled(error);
      showLatest();
    },
  };
  return { control, saving };
}
