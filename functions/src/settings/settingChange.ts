import type { Transaction } from "firebase-admin/firestore";
import type * as z from "zod/mini";
import type { Organisation } from "@/domain/organisation";
import type { ServerCall } from "@/domain/serverCall";
import { requirePlan } from "../plans/requirePlan";
import { transact } from "../platform/database";
import { operation, type Operation } from "../platform/operation";

export interface ChangeContext {
  transaction: Transaction;
  org: Organisation;
  orgId: string;
  now: number;
}

/** An admin's operation that runs as one transaction, and that a lapsed plan refuses. */
export function settingChange<Input extends z.ZodMiniType, Output>(
  call: ServerCall<Input, Output, "admin">,
  change: (
    input: z.output<Input>,
    context: ChangeContext,
  ) => Promise<Output extends null ? void : NoInfer<Output>>,
): Operation {
  return operation<Input, unknown, "admin">(call, (input, { me: { orgId }, now }) =>
    transact(async (transaction) => {
      const org = await requirePlan(orgId, "write", now, transaction);
      return (await change(input, { transaction, org, orgId, now })) ?? null;
    }),
  );
}
