import { PRESET_IDS } from "@/domain/equipment";
import type { TempLog } from "@/domain/tempLog";
import { sampleReading } from "./readings";
import type { Scene } from "./scene";

/** Hot holding runs dry between rounds: two flags, then a good reading that is mistyped and corrected. */
export function episodeReadingsOf(scene: Scene): TempLog[] {
  const day = scene.days.find(({ daysAgo }) => daysAgo === scene.story.dryWellDaysAgo);
  const well = scene.equipment.find(({ position }) => PRESET_IDS[position] === "hot");
  const [userId] = scene.crewIds;
  if (!day || !well || !userId) return [];
  const read = (time: string, degreesF: number) =>
    sampleReading(scene, well, { userId, date: day.date, degreesF, at: day.instantOf(time) });
  const mistyped = read("22:41", 184);
  return [
    read("21:38", 124),
    { ...read("22:10", 131), correctiveNote: "Four hours since it was last hot. Discarded." },
    mistyped,
    { ...read("22:42", 148), correctsId: mistyped.id, reason: "Swapped two digits" },
  ];
}
