import type * as z from "zod/mini";
import { AppError } from "@/domain/errors";
import { parseInput } from "@/domain/fields";
import { hasRole, type Role, type User } from "@/domain/people";
import type { Access, ServerCall } from "@/domain/serverCall";
import { records } from "./database";
import type { ServerServices } from "./serverServices";

/** What a verified ID token says. */
interface CallerAccount {
  uid: string;
  email: string;
  emailVerified: boolean;
  orgId: string | null;
}

export interface CallContext {
  account: CallerAccount | null;
  /** The network that the request came from. */
  origin: string;
  services: ServerServices;
  now: number;
}

type Identity<Who extends Access> = Who extends Role
  ? { account: CallerAccount; me: User }
  : Who extends "account"
    ? { account: CallerAccount; me: User | null }
    : unknown;

export interface Operation {
  call: ServerCall;
  run(input: unknown, context: CallContext): Promise<unknown>;
}

/** Claims stay stale for up to an hour, so the user document decides. */
async function authorise(access: Access, account: CallerAccount | null): Promise<User | null> {
  if (access === "anyone") return null;
  if (!account) throw new AppError("signed-out");
  const me = (await records("users").doc(account.uid).get()).data() ?? null;
  if (me?.disabled) throw new AppError("account-disabled");
  if (access === "account") return me;
  if (!me || me.orgId !== account.orgId) throw new AppError("signed-out");
  if (!hasRole(me, access))
    throw new AppError(access === "admin" ? "admins-only" : "managers-only");
  return me;
}

/** Gives a call its handler, which runs only for a permitted caller and a valid input. */
export function operation<Input extends z.ZodMiniType, Output, Who extends Access>(
  call: ServerCall<Input, Output, Who>,
  handler: (
    input: z.output<Input>,
    context: CallContext & Identity<Who>,
  ) => Promise<NoInfer<Output>>,
): Operation {
  return {
    call,
    async run(input, context) {
      const me = await authorise(call.access, context.account);
      return handler(parseInput(call.input, input), {
        ...context,
        me,
      } as CallContext as CallContext & Identity<Who>);
    },
  };
}
