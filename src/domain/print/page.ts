import { html, type Content, type Markup } from "./html";
import { PAGE_STYLE } from "./pageStyle";

export interface PrintedPage {
  /** The file's name, without ".pdf". */
  name: string;
  markup: Markup;
}

interface PageParts {
  /** What the file is named after. */
  subject: string;
  /** The line above the title. */
  kicker: string;
  title: string;
  subtitle: string;
  body: Content;
  footer: string;
}

/** A whole document, which runs no script and fetches nothing. */
export function printedPage({
  subject,
  kicker,
  title,
  subtitle,
  body,
  footer,
}: PageParts): PrintedPage {
  const name = `linewalk-${subject.replace(/\W+/g, "-")}`;
  const markup = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        ${PAGE_STYLE}
      </head>
      <body>
        <header>
          ${quiet(kicker)}
          <h1>${title}</h1>
          <p>${subtitle}</p>
        </header>
        <main>${body}</main>
        <footer>${footer}</footer>
      </body>
    </html>`;
  return { name, markup };
}

export const section = (title: string, body: Content) =>
  html`<section aria-label="${title}">
    <h2>${title}</h2>
    ${body}
  </section>`;

export const quiet = (text: string) => html`<p class="quiet">${text}</p>`;

/** Someone's note, with its line breaks. */
export const quoted = (note: string | null) =>
  note !== null && html`<blockquote dir="auto">${note}</blockquote>`;

export const pill = (label: string, tone: "good" | "bad" | "neutral") =>
  html`<span class="pill ${tone}">${label}</span>`;

/** The first column takes the spare width and wraps. The others are for short values. */
export function table(headings: string[], rows: Content[][]): Markup {
  const row = (cells: Content[]) =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(row)}
    </tbody>
  </table>`;
}

export const figure = (jpegBase64: string | null, caption: string) =>
  html`<figure>
    ${jpegBase64 !== null && html`<img alt="Photo" src="data:image/jpeg;base64,${jpegBase64}" />`}
    <figcaption>${caption}</figcaption>
  </figure>`;
