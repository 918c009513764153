import { rankedSections, type Briefing, type FactSection } from "./fact";
import { markdownOf, say, usersMarkdown } from "./phrase";

function laidOut({ layout, facts }: FactSection, lines: string[]): string {
  if (layout === "paragraph") return lines.join(" ");
  const marker = (index: number) =>
    layout === "bullets" ? "-" : `${facts[index]?.rank ?? index + 1}.`;
  return lines.map((line, index) => `${marker(index)} ${line}`).join("\n");
}

/** A briefing as Markdown, riskiest first, each claim followed by what to do about it. */
export function composeNote(briefing: Briefing, ofUsers = usersMarkdown): string {
  const blocks = rankedSections(briefing).flatMap((section) => {
    const { heading, facts } = section;
    const lines = facts.map(({ says, advice }) =>
      markdownOf(advice ? say`${says} ${advice}` : says, ofUsers),
    );
    return [...(heading ? [`### ${markdownOf([heading])}`] : []), laidOut(section, lines)];
  });
  return blocks.join("\n\n");
}
