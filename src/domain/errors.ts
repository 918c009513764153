import { LIMITS } from "./limits";
import { grouped } from "./wording";

const MESSAGES = {
  offline: "Needs connection. Check your signal and try again.",
  unexpected: "Something went wrong on our side. Try again.",
  unanswered: "The server has not answered yet. Keep waiting, or try again.",
  "not-found": "Not found. It may have been removed, or you may not have access to it.",
  "invalid-input": "Some of that could not be understood. Check it and try again.",
  conflict: "Someone else changed this meanwhile. Look at their change and try again.",
  "over-limit": "That is more than Linewalk can hold.",
  "too-many-attempts": "Too many attempts. Wait a few minutes and try again.",

  "signed-out": "Your session has ended. Sign in again.",
  "account-disabled": "This account no longer has access. Ask your admin.",
  "account-deleted":
    "Your account is closed. Your name and email address will be erased within a day.",
  "wrong-password": "That is not your current password.",
  "wrong-credentials": "That email and password do not match.",
  "email-taken": "That email already has an account. Sign in instead.",
  "weak-password": "Choose a password of at least 8 characters.",
  "admins-only": "Only an admin can do that.",
  "managers-only": "Only a manager or an admin can do that.",
  "link-spent": "This link has been used or has expired. Ask for a new one.",
  "mail-failed": "The email could not be sent. Try again in a moment.",
  "invitation-closed": "This invitation has expired or was withdrawn. Ask for a new one.",
  "already-member": "That person already belongs to an organisation.",
  "last-admin": "An organisation needs an admin. Make someone else an admin first.",
  "sole-member": "You are the only member now, so deleting your data closes the organisation.",

  "store-code-taken": "Another store already has this code.",
  "store-limit": `An organisation can have up to ${grouped(LIMITS.stores)} stores.`,
  "starter-store-limit": `Starter includes ${LIMITS.starterStores} stores. Upgrade to Pro for more.`,
  "needs-pro": "This is part of the Pro plan.",
  "plan-lapsed": "The plan has lapsed, so Linewalk is read-only until an admin renews it.",
  "purchase-refused": "The purchase did not go through. Your plan is unchanged.",
  "purchase-elsewhere": "That purchase belongs to another organisation. Your plan is unchanged.",
  "purchase-unconfirmed":
    "Your payment went through. The plan will start as soon as Linewalk can confirm it.",
  "no-purchase": "No current purchase was found. Your plan is unchanged.",

  "not-a-photo": "That file could not be read as a photo. Choose a JPEG or PNG picture.",
  "photo-too-large": `That file is over ${LIMITS.photoMegabytes} MB. Choose a smaller photo.`,
  "photo-limit": `Up to ${LIMITS.photosPerOwner} photos fit here, so no more were added.`,
  "photo-unreadable": "This photo can no longer be read on this device. Retry, or discard it.",

  "device-full":
    "This device could not store that, so it is not saved. Free some space and try again.",
  "device-unreadable":
    "Linewalk could not read the work stored on this device. Nothing was erased.",
  "newer-format": "This device holds work from a newer Linewalk. Update the app to open it.",
  "store-unassigned":
    "You no longer have access to this store. Ask an admin to assign you, then retry.",
  "store-archived":
    "This store is archived. Ask an admin to restore it or upgrade to Pro, then retry.",
  "already-submitted": "This inspection was already submitted from another device.",
  "needs-discarded-work":
    "This belongs with work that you discarded. Retry to send it anyway, or discard it too.",
  "write-refused": "The server refused this. Your role may have changed; ask an admin, then retry.",
} as const;

export type ErrorCode = keyof typeof MESSAGES;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === "string" && Object.hasOwn(MESSAGES, value);
}

export function errorMessage(code: ErrorCode): string {
  return MESSAGES[code];
}

/** A failure that people may read. `field` names the form field that it belongs beside. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly field: string | undefined;

  constructor(code: ErrorCode, detail: { message?: string; field?: string; cause?: unknown } = {}) {
    super(detail.message ?? MESSAGES[code], { cause: detail.cause });
    this.code = code;
    this.field = detail.field;
  }
}

export function fieldError(field: string, message: string): AppError {
  return new AppError("invalid-input", { field, message });
}

export function toAppError(cause: unknown): AppError {
  return cause instanceof AppError ? cause : new AppError("unexpected", { cause });
}
