import { HttpsError, onCall, type FunctionsErrorCode } from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";
import * as z from "zod/mini";
import { AppError, toAppError, type ErrorCode } from "@/domain/errors";
import { parseInput } from "@/domain/fields";
import { CAPACITY } from "./capacity";
import { networkOf } from "./networkOf";
import type { Operation } from "./operation";
import type { ServerServices } from "./serverServices";

const envelope = z.object({ name: z.string(), input: z.unknown() });

const STATUSES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  "signed-out": "unauthenticated",
  "account-disabled": "permission-denied",
  "admins-only": "permission-denied",
  "managers-only": "permission-denied",
  "not-found": "not-found",
  "invalid-input": "invalid-argument",
  "too-many-attempts": "resource-exhausted",
  unexpected: "internal",
};

/** One callable serves every operation, so that a rarely used one does not pay for a cold start. */
export function apiFunction(operations: Operation[], services: ServerServices) {
  const byName = new Map(operations.map((each) => [each.call.name, each]));
  return onCall(CAPACITY.api, async ({ data, auth, rawRequest }) => {
    try {
      const { name, input } = parseInput(envelope, data);
      const wanted = byName.get(name);
      if (!wanted) throw new AppError("not-found");
      const account = auth && {
        uid: auth.uid,
        email: auth.token.email?.toLowerCase() ?? "",
        emailVerified: auth.token.email_verified ?? false,
        orgId: typeof auth.token.orgId === "string" ? auth.token.orgId : null,
      };
      return await wanted.run(input, {
        account: account ?? null,
        origin: networkOf(rawRequest.get("x-forwarded-for")),
        services,
        now: Date.now(),
      });
    } catch (cause) {
      const { code, message, field = null } = toAppError(cause);
      if (code === "unexpected") logError(cause);
      throw new HttpsError(STATUSES[code] ?? "failed-precondition", message, {
        code,
        message,
        field,
      });
    }
  });
}
