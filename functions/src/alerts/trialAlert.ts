import { localDate, localText } from "@/domain/calendar";
import { trialDaysLeft } from "@/domain/entitlement";
import { TRIAL_WARNING } from "@/domain/subscription";
import { counted } from "@/domain/wording";
import { list, recordsOfOrg } from "../platform/database";
import { NOBODY, type Alert } from "./alert";

/** Its cue points at the organisation, and its marks at the date on which the trial ends. */
export const trialAlert: Alert = {
  kind: "trial",

  async address(orgId, org, now) {
    if (trialDaysLeft(org, now) === 0) return NOBODY;
    const askAgainAt = org.entitledUntil - TRIAL_WARNING;
    if (now < askAgainAt) return { askAgainAt };
    return {
      people: await list(recordsOfOrg("users", orgId).where("role", "==", "admin")),
      about: { refId: localDate(org.entitledUntil, org.timezone) },
    };
  },

  async write({ org, now }) {
    const days = trialDaysLeft(org, now);
    if (days === 0) return {};
    const end = localText(org.entitledUntil, org.timezone, "dddd, MMM D [at] HH:mm");
    return {
      letter: {
        subject: `Your Linewalk trial ends in ${counted(days, "day")}`,
        paragraphs: [
          `The trial for ${org.name} ends on ${end}.`,
          "After that your records stay readable, but nobody can add to them until you choose a plan.",
        ],
        opens: { label: "Choose a plan", path: "/settings/subscription" },
      },
    };
  },
};
