import { unescape } from "es-toolkit/string";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { requireExportSize } from "@/domain/exports/exportJob";
import { html } from "@/domain/print/html";

test("any text, however it is nested, stays that text and nothing more", () => {
  const unit = fc.constantFrom("<", ">", "&", '"', "'", "&amp;", "</p>", "é", "\n", "${x}");
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const source = String(html`${[[html`${text}`]]}`);
      expect(source).not.toMatch(/[<>"']/);
      expect(unescape(source)).toBe(text);
    }),
  );
});

test("zero prints, and an absent value does not", () => {
  expect(String(html`<b>${[0, false, null, undefined]}</b>`)).toBe("<b>0</b>");
});

test("an export is refused one past its limit", () => {
  expect(() => requireExportSize(50_000, "records")).not.toThrow();
  expect(() => requireExportSize(50_001, "records")).toThrow("up to 50,000 records");
  expect(() => requireExportSize(1001, "photos")).toThrow("up to 1,000 photos");
});
