import MarkdownIt from "markdown-it";
import { PERSON_SCHEME } from "./phrase";

/** Headings, lists, emphasis and links within the app. Anything else stays as it was typed. */
export const noteParser = new MarkdownIt("zero").enable([
  "heading",
  "list",
  "emphasis",
  "link",
  "escape",
  "newline",
]);
noteParser.validateLink = (address) => /^\/[a-z]/.test(address) || personIn(address) !== null;

/** The user id, if a link stands for a person. */
export function personIn(address: string): string | null {
  return address.startsWith(PERSON_SCHEME) ? address.slice(PERSON_SCHEME.length) : null;
}

/** A note as plain text, for mail: one string for each heading, paragraph and list item. */
export function noteParagraphs(body: string, nameOf?: (userId: string) => string): string[] {
  return noteParser.parse(body, {}).flatMap(({ children }, position, blocks) => {
    if (!children) return [];
    const words = children.map(({ type, content }, index) => {
      const userId = personIn(children[index - 1]?.attrGet("href") ?? "");
      if (userId && nameOf) return nameOf(userId);
      return type.endsWith("break") ? " " : content;
    });
    const text = words.join("");
    const item = blocks[position - 2];
    if (item?.type === "list_item_open") return `${item.info ? `${item.info}.` : "•"} ${text}`;
    return blocks[position - 1]?.type === "heading_open" ? `${text}:` : text;
  });
}
