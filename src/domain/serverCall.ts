import type * as z from "zod/mini";
import type { Role } from "./people";

/** Who may call: anyone, any signed-in account, or an active member of at least this role. */
export type Access = "anyone" | "account" | Role;

/** One operation of the server, declared once for the form, the client and the function. */
export interface ServerCall<
  Input extends z.ZodMiniType = z.ZodMiniType,
  Output = unknown,
  Who extends Access = Access,
> {
  name: string;
  access: Who;
  input: Input;
  /** Carries the reply's type; never set. */
  output?: Output;
}

export function serverCall<Output = null>() {
  return <Input extends z.ZodMiniType, Who extends Access>(
    name: string,
    access: Who,
    input: Input,
  ): ServerCall<Input, Output, Who> => ({ name, access, input });
}
