import { escape } from "es-toolkit/string";
import type { Mail } from "./messenger";

/** What a mail says, all as plain text. */
export interface MailContent {
  subject: string;
  paragraphs: string[];
  action: { label: string; url: string };
  /** Why the reader got it, and what to do if it is not for them. */
  footnote: string;
}

/** A name that holds a line break must not pass for a header or a paragraph of ours. */
const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, " ");

const element = (tag: string, style: string, text: string) =>
  `<${tag} style="margin:0 0 16px;${style}">${escape(oneLine(text))}</${tag}>`;

const QUIET = "font-size:14px;color:#4b5563";

/** The layout of every mail, as text and as HTML. It loads nothing from elsewhere. */
export function composeMail(
  to: string,
  { subject, paragraphs, action, footnote }: MailContent,
): Mail {
  const text = [
    ...paragraphs.map(oneLine),
    `${oneLine(action.label)}:\n${action.url}`,
    oneLine(footnote),
  ].join("\n\n");
  const html = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:16px;background:#f1f5f9">
<div style="max-width:448px;margin:0 auto;padding:24px 24px 8px;border-radius:16px;background:#fff;color:#111827;font:16px/1.5 system-ui,Arial,sans-serif;overflow-wrap:anywhere">
${element("p", "font-weight:700;color:#4b5563", "Linewalk")}
${element("h1", "font-size:22px;line-height:1.3", subject)}
${paragraphs.map((paragraph) => element("p", "", paragraph)).join("\n")}
<a href="${escape(action.url)}" style="display:block;margin:0 0 16px;padding:16px;border-radius:8px;background:#1f2937;color:#fff;font-weight:600;text-align:center;text-decoration:none">${escape(action.label)}</a>
${element("p", QUIET, `Or copy this into a browser: ${action.url}`)}
${element("p", QUIET, footnote)}
</div>
</body>
</html>`;
  return { to, subject: oneLine(subject), text, html };
}
