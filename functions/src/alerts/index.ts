import { chooseAlerts } from "@/domain/alerts";
import { records } from "../platform/database";
import { operation } from "../platform/operation";
import type { Subject } from "../platform/subject";
import { leaveCues } from "./cues";
import { sendAlerts } from "./sendAlerts";

export const alerts: Subject = {
  operations: [
    // It needs no plan: anyone can always turn mail off.
    operation(chooseAlerts, async (choices, { me }) => {
      await records("users").doc(me.id).update(choices);
      return null;
    }),
  ],
  reactions: leaveCues,
  jobs: [sendAlerts],
};
