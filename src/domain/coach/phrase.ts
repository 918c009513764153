/** The coach's own words, or something that needs care. */
export type Piece =
  | string
  | { data: string }
  | { userId: string }
  | { strong: Phrase }
  | { label: Phrase; path: string };

/** A sentence that still knows which of its words came from users, and where its claims lead. */
export type Phrase = Piece[];

type Part = Phrase | string | number;

const piecesOf = (part: Part): Phrase => (Array.isArray(part) ? part : [String(part)]);

/** say`${data(store.name)} scored ${link("91.0%", path)}.` */
export function say(words: TemplateStringsArray, ...parts: Part[]): Phrase {
  return words.flatMap((word, index) => [word, ...piecesOf(parts[index] ?? "")]).filter(Boolean);
}

/** Anything that a user typed: a store's name, an item, a title, a note. */
export const data = (text: string): Phrase => [{ data: text }];
export const quoted = (text: string): Phrase => say`“${data(text)}”`;
/** Shown by the name that the person has when the note is read. */
export const person = (userId: string): Phrase => [{ userId }];
export const strong = (part: Part): Phrase => [{ strong: piecesOf(part) }];
/** To a screen of the app. The label cannot hold a person or another link. */
export const link = (label: Part, path: string): Phrase => [{ label: piecesOf(label), path }];

/** "a, b and c" */
export function listed(parts: readonly Part[]): Phrase {
  const before = (index: number) => (index === parts.length - 1 ? " and " : ", ");
  return parts.flatMap((part, index) => say`${index === 0 ? "" : before(index)}${part}`);
}

export const PERSON_SCHEME = "person:";

/** Text that Markdown shows as it is, on one line. */
function escaped(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replace(/[\\`*_[\]<>#&~|]|^[-+](?= |$)|(?<=^\d+)[.)](?= |$)/g, "\\$&");
}

export type UsersPiece = Extract<Piece, { data: string } | { userId: string }>;

export function usersMarkdown(piece: UsersPiece): string {
  return "data" in piece
    ? escaped(piece.data.trim())
    : `[A colleague](${PERSON_SCHEME}${piece.userId})`;
}

export function markdownOf(phrase: Phrase, ofUsers = usersMarkdown): string {
  const written = phrase.map((piece) => {
    if (typeof piece === "string") return escaped(piece);
    if ("strong" in piece) return `**${markdownOf(piece.strong, ofUsers)}**`;
    return "path" in piece
      ? `[${markdownOf(piece.label, ofUsers)}](${piece.path})`
      : ofUsers(piece);
  });
  return written.join("");
}
