import { error as logError } from "firebase-functions/logger";
import { createTransport } from "nodemailer";
import { AppError } from "@/domain/errors";
import { badSetting } from "./mailSettings";
import type { Messenger } from "./messenger";

/** A link is as good as a password, so it never travels in the clear. SMTP_URL's query overrides these. */
const CONNECTION_DEFAULTS = {
  requireTLS: "true",
  connectionTimeout: "10000",
  greetingTimeout: "10000",
  socketTimeout: "20000",
};

function connectionUrl(smtpUrl: string): string {
  const url = URL.parse(smtpUrl);
  if (!url?.hostname || !/^smtps?:$/.test(url.protocol))
    throw badSetting("SMTP_URL", "smtps://user:password@mail.example.com");
  for (const [name, value] of Object.entries(CONNECTION_DEFAULTS))
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  return url.href;
}

/** Settings are asked for at each send, because Firebase gives a secret only to a running function. */
export function smtpMessenger(settings: () => { smtpUrl: string; from: string }): Messenger {
  return {
    async sendMail({ to, ...content }) {
      const { smtpUrl, from } = settings();
      const transport = createTransport(connectionUrl(smtpUrl));
      if (!from.includes("@")) throw badSetting("MAIL_FROM", "Linewalk <mail@example.com>");
      try {
        await transport.sendMail({ ...content, from, to: { name: "", address: to } });
      } catch (cause) {
        // The server's own words may quote the address or the message, so they stay out of the log.
        const { code, command, responseCode } = cause as Record<string, unknown>;
        logError("The SMTP server did not take a mail", { code, command, responseCode });
        throw new AppError("mail-failed");
      }
    },
  };
}
