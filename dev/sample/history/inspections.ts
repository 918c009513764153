import { sortBy } from "es-toolkit/array";
import { range, sumBy } from "es-toolkit/math";
import { MINUTE } from "@/domain/calendar";
import { submission, type DraftAnswers } from "@/domain/draft";
import { inspectionOutcome } from "@/domain/inspection";
import { STARTER_QUESTIONS } from "@/domain/starterTemplate";
import type { Dice } from "./dice";
import { FINDINGS } from "./notes";
import type { OpenDay, Scene } from "./scene";

const FULL_WEIGHT = sumBy(STARTER_QUESTIONS, (item) => item.weight);
const CAN_FAIL = STARTER_QUESTIONS.filter(({ id }) => id in FINDINGS);

/** Fails items until the score is near the store's level. */
function answersOn({ story }: Scene, day: OpenDay, visitsAgo: number, dice: Dice): DraftAnswers {
  const critical = story.criticalFails?.[visitsAgo];
  const candidates = CAN_FAIL.filter((item) => !item.critical || item.id === critical).map(
    (item) => ({
      ...item,
      luck: item.critical ? 0 : dice.between(0, story.weakItems?.includes(item.id) ? 0.25 : 1),
    }),
  );
  const wobble = visitsAgo === 0 ? 0 : dice.between(-2, 3.5);
  let toLose = FULL_WEIGHT * (1 - (day.level(story.score) - wobble) / 100);
  const answers: DraftAnswers = {};
  for (const { id, required } of STARTER_QUESTIONS)
    answers[id] = { result: !required && dice.chance(0.25) ? "na" : "pass" };
  for (const { id, weight } of sortBy(candidates, ["luck"])) {
    if (weight > toLose) continue;
    toLose -= weight;
    answers[id] = { result: "fail", note: FINDINGS[id]?.[0] };
  }
  return answers;
}

function visitOn(scene: Scene, day: OpenDay, visitsAgo: number) {
  const dice = scene.dice("visit", visitsAgo);
  const startedAt = day.instantOf("09:30") + dice.whole(0, 330 * MINUTE);
  const submittedAt = startedAt + dice.whole(35 * MINUTE, 70 * MINUTE);
  const inspectorId = scene.idOf(scene.story.visitor);
  const { id, orgId, storeId, date } = scene.stamp(inspectorId, day.date, startedAt, "visit");
  const draft = {
    id,
    orgId,
    storeId,
    date,
    inspectorId,
    startedAt,
    templateVersionId: scene.setting.organisations[0].templateVersionId,
    answers: answersOn(scene, day, visitsAgo, dice),
    unsent: {},
    editedAt: startedAt,
    mergedAt: null,
  };
  const { inspection, answers } = submission(draft, STARTER_QUESTIONS, submittedAt, date);
  const outcome = inspectionOutcome(STARTER_QUESTIONS, (itemId) => draft.answers[itemId]?.result);
  return { inspection: { ...inspection, ...outcome, submittedAt }, answers, visitsAgo };
}

export type Visit = ReturnType<typeof visitOn>;

/** One a week, oldest first. A visit that would fall on a closed day comes before it. */
export function visitsOf(scene: Scene): Visit[] {
  return range(scene.story.lastVisitDaysAgo, scene.chain.days, 7)
    .flatMap((daysAgo, visitsAgo) => {
      const day = scene.days.findLast((each) => each.daysAgo >= daysAgo);
      return day ? visitOn(scene, day, visitsAgo) : [];
    })
    .filter(({ inspection }) => inspection.submittedAt <= scene.now)
    .reverse();
}
