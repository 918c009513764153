import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import type * as z from "zod/mini";
import { toAppError } from "@/domain/errors";
import { useLeaveGuard } from "./useLeaveGuard";
import { useTask } from "./useTask";

/**
 * A form checked by the schema that the server uses. A server error about a field lands beside it.
 * A guarded one asks before Back throws it away, and `leave` goes back without asking.
 */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodMiniType<Parsed, Values>,
  defaultValues: DefaultValues<Values>,
  onValid: (values: Parsed, leave: () => void, clear: () => void) => Promise<unknown>,
  leaving?: "guarded",
  /** Something beside the fields, such as a photo, would be lost too. */
  holdsMore = false,
) {
  const form = useForm<Values, unknown, Parsed>({
    defaultValues,
    resolver: standardSchemaResolver(schema),
  });
  const { isDirty } = useFormState({ control: form.control });
  const leave = useLeaveGuard(leaving === "guarded" && (isDirty || holdsMore));
  const { run, busy, error } = useTask(
    () =>
      form
        .handleSubmit((values) => onValid(values, leave, () => form.reset()))()
        .catch((cause: unknown) => {
          const { field, message } = toAppError(cause);
          if (!field || !(field in form.getValues())) throw cause;
          form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
        }),
    "inline",
  );
  return {
    control: form.control,
    setValue: form.setValue,
    reset: form.reset,
    isDirty,
    submit: run,
    busy,
    error,
  };
}
