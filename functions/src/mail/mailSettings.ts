import { AppError } from "@/domain/errors";
import type { ServerServices } from "../platform/serverServices";

export function badSetting(name: string, example: string): AppError {
  return new AppError("mail-failed", {
    message: `This server cannot send email yet. Its operator must set ${name}, such as ${example}.`,
  });
}

/** The address of one of the app's screens, for a mail to lead to. */
export function appAddress(services: ServerServices, path: string): string {
  const base = URL.parse(services.appUrl());
  if (!base?.protocol.startsWith("http")) throw badSetting("APP_URL", "https://app.example.com");
  return new URL(path, base).href;
}
