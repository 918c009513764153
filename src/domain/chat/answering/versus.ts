import { orderBy } from "es-toolkit/array";
import type { FactSection } from "../../coach/fact";
import { say } from "../../coach/phrase";
import { betterEnd, type Measure } from "../query";
import type { Answer } from "./answer";
import type { Desk } from "./desk";
import { factOf, linkedFigure } from "./figureText";
import { groupsAnswer, rankedGroups } from "./groups";
import { storesText } from "./labels";
import { SHOWN, whyAnswer, type WhyQuery } from "./reasons";

async function widestGaps(ahead: Measure, behind: Measure, desk: Desk): Promise<FactSection> {
  const categoriesOf = async (side: Measure) =>
    (await rankedGroups({ ...side, form: "groups", by: "category" }, desk)).groups;
  const [theirs, others] = [await categoriesOf(ahead), await categoriesOf(behind)];
  const pairs = theirs.flatMap((one) => {
    const other = others.find(({ keys }) => keys[0] === one.keys[0]);
    return other && one.figure && other.figure ? { one, other } : [];
  });
  const gapOf = ({ one, other }: (typeof pairs)[number]) =>
    Number(one.tally.value) - Number(other.tally.value);
  const facts = orderBy(pairs, [gapOf], ["desc"]).map(({ one, other }) =>
    factOf(
      say`${one.label}: ${storesText(ahead, desk)} ${linkedFigure(one.tally, ahead, desk, one.measure)}, ${storesText(behind, desk)} ${linkedFigure(other.tally, behind, desk, other.measure)}`,
      behind,
      other.tally,
    ),
  );
  return { heading: "The widest gaps", layout: "bullets", facts, most: SHOWN };
}

/** The stores side by side, where they differ most, and the reasons of the one that is behind. */
export async function versusAnswer(query: WhyQuery, desk: Desk): Promise<Answer> {
  const first = betterEnd(query) ?? "highest";
  const { sections, listed = [] } = await groupsAnswer(
    { ...query, form: "groups", by: "store", first },
    desk,
  );
  const [ahead = query, behind = query] = [listed[0], listed.at(-1)].map((store) => ({
    ...query,
    facets: { ...query.facets, ...store },
  }));
  if (
    query.subject === "inspections" &&
    query.stat === "mean" &&
    !query.facets.category &&
    listed.length > 1
  )
    sections.push(await widestGaps(ahead, behind, desk));
  const reasons = await whyAnswer({ ...behind, praises: false }, desk);
  return { ...reasons, sections: [...sections, ...reasons.sections] };
}
