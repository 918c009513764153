import { uniq } from "es-toolkit/array";
import { addDays } from "../../calendar";
import { data, link, say, strong } from "../../coach/phrase";
import { episodesOf, type Episode } from "../../episodes";
import { exposureOf, exposureText, outcomeText } from "../../exposure";
import { readingText, standingReadings } from "../../tempLog";
import { counted, durationText } from "../../wording";
import type { Measure, MeasureQuery } from "../query";
import { listOfFirst, paragraph, type Answer } from "./answer";
import type { Desk } from "./desk";
import { tallyOf, whereAndWhen, type Entry } from "./entry";
import { remark } from "./figureText";
import { gather } from "./gather";
import { rangesOf } from "./grouping";
import { titleOf } from "./labels";

const DAYS_BEFORE = 7;

/** An episode may begin before the dates asked about, and end after them. */
async function episodesWith(flags: Entry[], { range }: Measure, desk: Desk): Promise<Episode[]> {
  if (flags.length === 0) return [];
  const logs = await desk.dated("tempLogs", {
    facets: { store: [uniq(flags.map(({ storeId }) => storeId))] },
    except: {},
    range: { from: addDays(range.from, -DAYS_BEFORE), to: desk.today },
  });
  const ids = new Set(flags.map(({ id }) => id));
  return episodesOf(standingReadings(logs)).filter((each) =>
    each.flags.some(({ id }) => ids.has(id)),
  );
}

function episodeFact(episode: Episode, { stores, sources: { now } }: Desk) {
  const [first] = episode.flags;
  const store = stores.get(first.storeId);
  const outcome =
    outcomeText(episode) ??
    `Not yet back in range, ${durationText(now - first.takenAt)} after the first flag. ${exposureText(exposureOf(episode, now), "ago")}`;
  return remark(
    say`${store ? whereAndWhen(store, first.date, first.takenAt) : ""}: ${data(first.equipmentName)} read ${link(readingText(first), `/readings/${first.id}`)}. ${outcome}.`,
    episode.flags.map(({ id }) => id),
  );
}

/** How long equipment stayed out of range, each time that it was. */
export async function episodesAnswer(asked: MeasureQuery, desk: Desk): Promise<Answer> {
  const { query, entries } = await gather(asked, desk);
  const episodes = await episodesWith(tallyOf(entries, query).matching, query, desk);
  const times = counted(episodes.length, "spell");
  return {
    ranges: rangesOf(query),
    sections: [
      paragraph(
        remark(say`${strong(titleOf(query, desk))}: ${times} with equipment out of range.`),
      ),
      ...listOfFirst(episodes.reverse(), (episode) => episodeFact(episode, desk)),
    ],
  };
}
