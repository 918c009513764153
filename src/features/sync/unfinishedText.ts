import { sumBy } from "es-toolkit/math";
import { counted } from "@/domain/wording";
import type { UnfinishedItem } from "@/stores/unfinishedWork";

/** "2 answers and 1 photo", or nothing for no items. */
export function unfinishedText(items: readonly UnfinishedItem[]): string {
  const answers = sumBy(items, (item) => item.answers);
  const photos = sumBy(items, (item) => item.photos);
  return [answers && counted(answers, "answer"), photos && counted(photos, "photo")]
    .filter(Boolean)
    .join(" and ");
}
