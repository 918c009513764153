import { initializeApp } from "firebase-admin/app";
import { setGlobalOptions } from "firebase-functions/options";
import { defineSecret, defineString } from "firebase-functions/params";
import { configuredWriter } from "./coach/modelWriter";
import { createFunctions } from "./createFunctions";
import { smtpMessenger } from "./mail/smtpMessenger";

const appUrl = defineString("APP_URL", { description: "Where the web build is served" });
const mailFrom = defineString("MAIL_FROM", { description: "The address that mail is sent from" });
const smtpUrl = defineSecret("SMTP_URL");

initializeApp();
// A running function finds its secrets in its environment.
setGlobalOptions({ secrets: [smtpUrl, defineSecret("COACH_MODEL_KEY")] });

// Firebase names each function after its top-level export.
module.exports = createFunctions({
  appUrl: () => appUrl.value(),
  coachWriter: configuredWriter(process.env),
  messenger: smtpMessenger(() => ({ smtpUrl: smtpUrl.value(), from: mailFrom.value() })),
});
