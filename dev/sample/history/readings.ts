import { round } from "es-toolkit/math";
import { HOUR, MINUTE } from "@/domain/calendar";
import { DEFAULT_CHECK_TIMES, PRESET_IDS, type Equipment, type PresetId } from "@/domain/equipment";
import { checkReading } from "@/domain/temperature";
import type { TempLog } from "@/domain/tempLog";
import type { Dice } from "./dice";
import { FAILING_COOLER, MISHAPS } from "./notes";
import type { OpenDay, Scene } from "./scene";

const USUAL_F: Record<PresetId, [number, number]> = {
  cooler: [35, 38],
  freezer: [-9, -2],
  prep: [36, 40.5],
  hot: [141, 163],
};
const MISHAP_F: Record<PresetId, number> = { cooler: 43, freezer: 9, prep: 44, hot: 128 };
const COOLER_WARMS_BY_F = 4.2;
const LATEST_FAILING_F = 45;
const MISTYPE_ODDS = 0.002;

const presetOf = (piece: Equipment) => PRESET_IDS[piece.position] ?? "cooler";

export const isFailing = ({ story }: Scene, piece: Equipment) =>
  story.coolerFailingFor !== undefined && presetOf(piece) === "cooler";

/** What was done about a flag on this piece, at once and in the end. */
export const mishapOf = (scene: Scene, piece: Equipment) =>
  isFailing(scene, piece) ? FAILING_COOLER : MISHAPS[presetOf(piece)];

/** Everything runs warmer just after the lunch rush, so no value repeats for long. */
function usualF(dice: Dice, piece: Equipment, time: string) {
  const [low, high] = USUAL_F[presetOf(piece)];
  return low + (high - low) * (time === "14:00" ? dice.between(0.65, 1) : dice.between(0, 0.6));
}

function verdictOn(scene: Scene, piece: Equipment, degreesF: number) {
  const enteredValue = round(degreesF, 1);
  const verdict = checkReading(enteredValue, "F", piece);
  const correctiveNote = verdict.outOfRange ? mishapOf(scene, piece)[0] : null;
  return { ...verdict, enteredValue, correctiveNote };
}

export function sampleReading(
  scene: Scene,
  piece: Equipment,
  { userId, date, degreesF, at }: { userId: string; date: string; degreesF: number; at: number },
): TempLog {
  return {
    ...scene.stamp(userId, date, at, `reading ${at}`),
    equipmentId: piece.id,
    equipmentName: piece.name,
    minC: piece.minC,
    maxC: piece.maxC,
    ...verdictOn(scene, piece, degreesF),
    enteredUnit: "F",
    correctsId: null,
    reason: null,
    loggedAt: at,
  };
}

function roundAt(scene: Scene, day: OpenDay, time: string): TempLog[] {
  const { story, now } = scene;
  const dice = scene.dice("round", day.daysAgo, time);
  const slackness = day.level(story.slackness);
  if (dice.chance(slackness)) return [];
  const userId = dice.pick(scene.crewIds);
  const dueAt = day.instantOf(time);
  const unfinished = story.behindToday && now < dueAt + HOUR;
  const warming = Math.max(0, 1 - day.daysAgo / (story.coolerFailingFor ?? 1)) * COOLER_WARMS_BY_F;
  let at = dueAt + (dice.chance(slackness) ? dice.whole(65, 140) : dice.whole(-40, 25)) * MINUTE;

  return scene.equipment.slice(0, unfinished ? 2 : undefined).flatMap((piece) => {
    at += dice.whole(40_000, 150_000);
    const degreesF = dice.chance(slackness / 12)
      ? MISHAP_F[presetOf(piece)] + dice.between(-1, 2)
      : usualF(dice, piece, time) + (isFailing(scene, piece) ? warming : 0);
    const logged = (value: number, loggedAt: number) =>
      sampleReading(scene, piece, { userId, date: day.date, degreesF: value, at: loggedAt });
    if (!dice.chance(MISTYPE_ODDS)) return logged(degreesF, at);
    const mistyped = logged(USUAL_F[presetOf(piece)][0] - 2, at);
    const correction = { correctsId: mistyped.id, reason: "Hit the wrong key" };
    return [mistyped, { ...logged(degreesF, at + 25_000), ...correction }];
  });
}

export function readingsOf(scene: Scene): TempLog[] {
  const logs = scene.days
    .flatMap((day) => DEFAULT_CHECK_TIMES.flatMap((time) => roundAt(scene, day, time)))
    .filter((log) => log.loggedAt <= scene.now);
  const failing = scene.equipment.find((piece) => isFailing(scene, piece));
  if (!failing) return logs;
  const latest = logs.findLast((log) => log.equipmentId === failing.id);
  return logs.map((log) =>
    log === latest ? { ...log, ...verdictOn(scene, failing, LATEST_FAILING_F) } : log,
  );
}
