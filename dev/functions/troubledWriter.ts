import { delay } from "es-toolkit/promise";
import type { CoachWriter } from "../../functions/src/coach/coachWriter";
import { getInOrg } from "../../functions/src/platform/database";

const SLOW_BY = 8000;

/**
 * Fails for an organisation with "failing coach" in its name, and dawdles for one with "slow
 * coach". So either can be tried from Settings, and tests do not disturb each other.
 */
export function troubledWriter(writer: CoachWriter): CoachWriter {
  return {
    atOnce: writer.atOnce,
    async write(briefing, note) {
      const { name } = await getInOrg("organisations", note.orgId, note.orgId);
      if (/slow coach/i.test(name)) await delay(SLOW_BY, note);
      if (/failing coach/i.test(name)) throw new Error("This organisation's coach always fails.");
      return writer.write(briefing, note);
    },
  };
}
