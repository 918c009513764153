import { MINUTE } from "@/domain/calendar";
import { devServices } from "../../dev/functions/devServices";
import { HOST } from "../../dev/ports";
import { mailFolder } from "../../dev/runner/sentMail";
import { TEST_PORTS } from "../../dev/runner/settings";
import { alertCues } from "../../functions/src/alerts/marks";
import { sendDueAlerts } from "../../functions/src/alerts/sendAlerts";
import "./chain";

const SERVICES = devServices(`http://${HOST}:${TEST_PORTS.web}`, mailFolder(TEST_PORTS));

/** How many cues of a kind the triggers have left so far. */
export async function cuesLeft({ orgId }, kind) {
  return (await alertCues().where("orgId", "==", orgId).where("kind", "==", kind).get()).size;
}

export function runAlerts({ orgId }, now, messenger = SERVICES.messenger) {
  return sendDueAlerts(now, { ...SERVICES, messenger }, { orgId });
}

/** Two runs of the job for one organisation: the first finds whom to tell, and the next mails them. */
export async function sendAlertsAt(chain, now, messenger?) {
  await runAlerts(chain, now, messenger);
  await runAlerts(chain, now + MINUTE, messenger);
}

/** A mail server that keeps what it takes, and refuses some addresses. */
export function mailServer(...refused) {
  const taken = [];
  async function sendMail(mail) {
    if (refused.some(({ email }) => email === mail.to)) throw new Error("No such mailbox");
    taken.push(mail);
  }
  return { sendMail, about: (subject) => taken.filter((mail) => subject.test(mail.subject)) };
}

/** What is mailed from `now` under such a subject. A digest can fall due in any test. */
export async function mailedAt(chain, now, subject) {
  const server = mailServer();
  await sendAlertsAt(chain, now, server);
  return server.about(subject);
}

export const addresses = (items) => items.map(({ to, email }) => to ?? email).sort();
