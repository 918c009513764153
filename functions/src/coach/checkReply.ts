import { difference } from "es-toolkit/array";
import MarkdownIt from "markdown-it";

/** Stands for a user's text or a person, both in what the model is told and in its reply. */
export const PLACEHOLDER = /\{\{\d+\}\}/g;

const FIGURE =
  /\p{N}+(?:[.,:]\p{N}+)*%?|\b(?:zero|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|dozen|half|twice|doubled?|tripled?)\b/giu;

/** It finds more than the app would render, such as bare addresses and HTML. */
const thoroughParser = new MarkdownIt({ html: true, linkify: true });
thoroughParser.validateLink = () => true;

function claimsIn(markdown: string) {
  const tokens = thoroughParser.parse(markdown, {}).flatMap((block) => block.children ?? block);
  const text = tokens.map(({ content }) => content).join(" ");
  return {
    figure: text.replace(PLACEHOLDER, " ").toLowerCase().match(FIGURE) ?? [],
    placeholder: markdown.match(PLACEHOLDER) ?? [],
    link: tokens.flatMap((token) => token.attrGet("href") ?? []),
    "piece of markup": tokens
      .map(({ type }) => type)
      .filter((type) => /image|html|fence|table/.test(type)),
  };
}

/** Throws unless the reply keeps to the figures and links of the facts, and shows its evidence. */
export function checkReply(reply: string, facts: string): void {
  const [made, given] = [claimsIn(reply), claimsIn(facts)];
  for (const kind of Object.keys(made) as (keyof typeof made)[]) {
    const [invented] = difference<string>(made[kind], given[kind]);
    if (invented !== undefined)
      throw new Error(`The model's reply has a ${kind} that is not in the facts: ${invented}`);
  }
  if (given.link.length > 0 && made.link.length === 0)
    throw new Error("The model's reply links to none of its records.");
}
