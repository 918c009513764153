import { groupBy, sortBy } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";
import { isOverdue, type Action } from "../action";
import type { Inspection, InspectionAnswer, InspectionOutcome } from "../inspection";
import type { Photo } from "../photo";
import { isPassing, RESULT_NAMES, RESULT_TONES } from "../scoring";
import type { Store } from "../store";
import { storeTimeText, zoneAt } from "../storeZone";
import { CATEGORIES, CATEGORY_NAMES, type Question } from "../template";
import { LANE_NAMES, LANES, secondsText, timingFigures, type TimerSession } from "../timing";
import { percentText } from "../wording";
import { html, type Content } from "./html";
import { figure, pill, printedPage, quiet, quoted, section, table } from "./page";

const MOMENT = "MMM D, YYYY HH:mm";

export interface PrintedPhoto extends Pick<Photo, "ownerId" | "takenAt"> {
  /** Null when neither the photo nor a preview can be read. */
  jpegBase64: string | null;
  isPreview: boolean;
}

type AnsweredItem = { item: Question; answer: InspectionAnswer };

export interface InspectionFile {
  organisationName: string;
  store: Store;
  inspection: Inspection & InspectionOutcome & { submittedAt: number };
  /** Every answer, in the template's order. */
  rows: AnsweredItem[];
  photos: PrintedPhoto[];
  timings: TimerSession[];
  actions: Action[];
  nameOf: (userId: string) => string;
}

function scoreBlock({ grade, scorePct, criticalFail, categoryPcts }: InspectionOutcome) {
  const passed = isPassing(grade);
  const categories = CATEGORIES.flatMap((category) => {
    const percent = categoryPcts[category];
    return percent === undefined ? [] : [[CATEGORY_NAMES[category].full, percentText(percent)]];
  });
  return html`<div class="row">
    <div class="headline ${passed ? "good" : "bad"}">
      <strong>${grade}</strong>
      <p>${percentText(scorePct)} · ${passed ? "Passed" : "Failed"}</p>
      ${criticalFail && html`<p>Critical fail</p>`}
    </div>
    <div class="grow">${table(["Category", "Score"], categories)}</div>
  </div>`;
}

function timingTables({ store, timings }: InspectionFile) {
  const lanes = LANES.flatMap((lane) => {
    const figures = timingFigures(timings.filter((timing) => timing.lane === lane));
    if (!figures) return [];
    const { count, averageSeconds, withinTargetPct } = figures;
    return [[LANE_NAMES[lane], count, secondsText(averageSeconds), percentText(withinTargetPct)]];
  });
  const each = sortBy(timings, ["endedAt"]).map((timing) => [
    [LANE_NAMES[timing.lane], timing.estimated && " (estimate, not averaged)", quoted(timing.note)],
    storeTimeText(store, timing.endedAt, "HH:mm"),
    secondsText(timing.seconds),
    secondsText(timing.targetSeconds),
    timing.overTarget ? pill("Over target", "bad") : pill("On target", "good"),
  ]);
  return [
    lanes.length > 0 && table(["Lane", "Timed", "Average", "On target"], lanes),
    table(["Order", "Ended", "Took", "Target", "Result"], each),
  ];
}

/** An inspection on paper: its score, what failed and what is being done, then everything else. */
export function inspectionPage(file: InspectionFile, now: number) {
  const { store, inspection, rows, nameOf } = file;
  const moment = (at: number) => storeTimeText(store, at, MOMENT);
  const photosOf = groupBy(sortBy(file.photos, ["takenAt"]), (photo) => photo.ownerId);
  const actionOf = new Map(file.actions.map((action) => [action.sourceId, action]));

  const photoFigures = (ownerId: string) =>
    photosOf[ownerId]?.map(({ jpegBase64, isPreview, takenAt }) => {
      const caveat = jpegBase64 === null ? "photo could not be read" : isPreview && "preview";
      return figure(jpegBase64, caveat ? `${moment(takenAt)} · ${caveat}` : moment(takenAt));
    });

  function actionBlock(action: Action) {
    const status = upperFirst(action.status);
    return html`<div class="inset">
      <div class="row">
        <p class="grow"><b>Action:</b> ${action.title}</p>
        ${isOverdue(action, now) ? pill(`${status}, overdue`, "bad") : pill(status, "neutral")}
      </div>
      ${quiet(`${nameOf(action.assigneeId)} · due ${moment(action.dueAt)}`)}
      ${quoted(action.doneNote)} ${photoFigures(action.id)}
    </div>`;
  }

  function evidence({ id, result, note }: InspectionAnswer): Content {
    const action = actionOf.get(id);
    // A fail needs a note or a photo, so with neither the photo is still on its author's phone.
    const awaited = result === "fail" && note === null;
    return [
      quoted(note),
      photoFigures(id) ?? (awaited && quiet("Its photo has not arrived yet.")),
      action && actionBlock(action),
    ];
  }

  const verdict = ({ result }: InspectionAnswer) =>
    pill(RESULT_NAMES[result], RESULT_TONES[result]);

  const failed = rows
    .filter(({ answer }) => answer.result === "fail")
    .map(
      ({ item, answer }) =>
        html`<div class="card">
          <div class="row">
            <h3 class="grow">${item.text}</h3>
            ${verdict(answer)}
          </div>
          ${quiet(`${CATEGORY_NAMES[item.category].full}${item.critical ? " · Critical" : ""}`)}
          ${evidence(answer)}
        </div>`,
    );

  const others = CATEGORIES.flatMap((category) => {
    const cells = rows
      .filter(({ item, answer }) => item.category === category && answer.result !== "fail")
      .map(({ item, answer }) => [[html`<p>${item.text}</p>`, evidence(answer)], verdict(answer)]);
    return cells.length > 0 ? table([CATEGORY_NAMES[category].full, "Result"], cells) : [];
  });

  return printedPage({
    subject: `inspection ${store.code} ${inspection.date}`,
    kicker: `${file.organisationName} · Inspection report`,
    title: store.name,
    subtitle: `Store ${store.code} · ${moment(inspection.submittedAt)} · ${nameOf(inspection.inspectorId)}`,
    body: [
      scoreBlock(inspection),
      section("Failed items", failed.length > 0 ? failed : quiet("Nothing failed.")),
      file.timings.length > 0 && section("Timings", timingTables(file)),
      others.length > 0 && section("Other answers", others),
    ],
    footer: `Exported from Linewalk on ${moment(now)}, with actions as they stood then. Times are the store’s (${zoneAt(store, inspection.submittedAt)}).`,
  });
}
