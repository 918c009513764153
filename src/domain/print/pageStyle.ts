import { html } from "./html";

export const PAGE_MARGIN_POINTS = 44;

/** The app's look on paper. Every colour has a word beside it, so it reads in black and white too. */
// prettier-ignore
export const PAGE_STYLE = html`<style>
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; color: #4b5563; }
  }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 10pt/1.4 -apple-system, system-ui, Roboto, sans-serif; color: #111827; overflow-wrap: anywhere; }
  header { border-bottom: 1.5pt solid #1f2937; padding-bottom: 8pt; margin-bottom: 14pt; }
  footer { border-top: 0.5pt solid #d1d5db; padding-top: 6pt; margin-top: 18pt; }
  h1 { font-size: 20pt; line-height: 1.25; }
  h2 { font-size: 13pt; margin: 18pt 0 6pt; break-after: avoid; }
  h3 { font-size: 10.5pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; margin-bottom: 10pt; }
  th, td { padding: 3.5pt 6pt; border-bottom: 0.5pt solid #e5e7eb; text-align: left; vertical-align: top; }
  th { background: #f3f4f6; font-size: 9pt; }
  th + th, td + td { width: 1%; padding-left: 14pt; text-align: right; white-space: nowrap; }
  thead { break-after: avoid; }
  tr, figure, .card { break-inside: avoid; }
  blockquote { white-space: pre-wrap; border-left: 2pt solid #d1d5db; padding-left: 6pt; margin: 4pt 0; }
  figure { display: inline-block; vertical-align: top; margin: 6pt 6pt 0 0; }
  img { display: block; max-width: 156pt; max-height: 156pt; border-radius: 4pt; }
  .quiet, figcaption, footer { color: #4b5563; font-size: 8.5pt; }
  .row { display: flex; align-items: flex-start; gap: 14pt; }
  .grow { flex: 1; min-width: 0; }
  .card { border: 0.75pt solid #d1d5db; border-radius: 6pt; padding: 8pt 10pt; margin-bottom: 8pt; }
  .inset { background: #f3f4f6; border-radius: 4pt; padding: 6pt 8pt; margin-top: 8pt; }
  .headline { width: 130pt; padding: 12pt; border-radius: 8pt; text-align: center; font-weight: 600; }
  .headline strong { display: block; font-size: 44pt; line-height: 1.1; }
  .pill { padding: 1pt 7pt; border-radius: 9pt; font-size: 8.5pt; font-weight: 600; white-space: nowrap; }
  .neutral { background: #e5e7eb; color: #374151; }
  .good { background: #dcfce7; color: #166534; }
  .bad { background: #fee2e2; color: #b91c1c; }
</style>`;
