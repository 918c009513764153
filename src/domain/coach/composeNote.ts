import { rankedSections, type Briefing, type Fact, type FactSection } from "./fact";
import { markdownOf, say } from "./phrase";

const lineOf = ({ says, advice }: Fact) => markdownOf(advice ? say`${says} ${advice}` : says);

function blockOf({ layout, facts }: FactSection): string {
  const lines = facts.map(lineOf);
  if (layout === "paragraph") return lines.join(" ");
  const marker = (index: number) => (layout === "bullets" ? "-" : `${index + 1}.`);
  return lines.map((line, index) => `${marker(index)} ${line}`).join("\n");
}

/** A briefing as Markdown, riskiest first, each claim followed by what to do about it. */
export function composeNote(briefing: Briefing): string {
  return rankedSections(briefing)
    .flatMap((section) => [
      ...(section.heading ? [`### ${markdownOf([section.heading])}`] : []),
      blockOf(section),
    ])
    .join("\n\n");
}
