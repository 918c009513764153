import { generateRecords } from "./history/generateRecords";
import { rollupsOf } from "./history/rollupsOf";
import type { Telling } from "./history/setting";
import { SAMPLE_STORY } from "./sampleStory";

/** Every document of the sample chain, by collection. Pure. */
export function sampleChain(telling: Telling) {
  const chain = generateRecords(SAMPLE_STORY, telling);
  return { ...chain, ...rollupsOf(chain, telling.now) };
}
