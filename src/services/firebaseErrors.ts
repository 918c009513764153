import { AppError, isErrorCode, type ErrorCode } from "@/domain/errors";

const CODES: Record<string, ErrorCode> = {
  "auth/network-request-failed": "offline",
  "auth/invalid-credential": "wrong-credentials",
  "auth/wrong-password": "wrong-credentials",
  "auth/user-not-found": "wrong-credentials",
  "auth/email-already-in-use": "email-taken",
  "auth/weak-password": "weak-password",
  "auth/too-many-requests": "too-many-attempts",
  "auth/user-disabled": "account-disabled",
  "auth/user-token-expired": "signed-out",
  "auth/invalid-user-token": "signed-out",
  "auth/invalid-refresh-token": "signed-out",
  // A callable that never reached the server reports "internal".
  "functions/internal": "offline",
  "functions/deadline-exceeded": "offline",
  "functions/unavailable": "offline",
  "functions/unauthenticated": "signed-out",
  unavailable: "offline",
  // Another organisation's record and a missing one look the same.
  "permission-denied": "not-found",
};

const FIELDS: Partial<Record<ErrorCode, string>> = {
  "email-taken": "email",
  "weak-password": "password",
};

interface FirebaseFailure {
  code?: string;
  details?: { code?: unknown; message?: string; field?: string | null };
}

export function explain(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const { code: firebaseCode = "", details } = (cause ?? {}) as FirebaseFailure;
  if (isErrorCode(details?.code)) {
    return new AppError(details.code, {
      message: details.message,
      field: details.field ?? undefined,
      cause,
    });
  }
  const code = CODES[firebaseCode] ?? "unexpected";
  return new AppError(code, { field: FIELDS[code], cause });
}

export function rethrowExplained(cause: unknown): never {
  throw explain(cause);
}
