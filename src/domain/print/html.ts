import { escape } from "es-toolkit/string";

/** Only `html` can make one, so text reaches a page escaped or not at all. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}
export type { Markup };

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.toString();
  if (Array.isArray(content)) return content.map(sourceOf).join("");
  return content === false ? "" : escape(String(content ?? ""));
}

/** A template tag that escapes every value but other markup. Quote the attributes that take one. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + sourceOf(values[index])).join(""));
}
