import { between, figure, find, ranking } from "../../support/sampleCount";
import {
  clock,
  day,
  DAYS_14,
  DAYS_30,
  ELM,
  EVER,
  fahrenheit,
  HARBOR,
  highest,
  JULY,
  JUNE,
  LAKEVIEW,
  LAST_WEEK,
  lowest,
  many,
  MAY,
  MIDWAY,
  percent,
  RIVERSIDE,
  stores,
  THIS_WEEK,
  UNION,
  YESTERDAY,
} from "./expected";
import { BEFORE, categories, gains, last, score, scores, visit } from "./inspectionQuestions";
import {
  DRIVE_THRU,
  flags,
  hoursToDone,
  KITCHEN,
  LUNCH,
  missed,
  newest,
  open,
  overdue,
  RICK,
  time,
  times,
  WALK_IN,
  WINDOW,
} from "./shiftQuestions";

const { inspections, fails, readings, duties, timings, actions } = find;
const DINNER = { hour: (hour) => hour >= 17 && hour < 21 };
const MORGAN = { person: "Morgan Diaz" };
const DAYS_60 = between("05-18", "07-16");

const outOf = (some, all) => many(some, `of ${all.length.toLocaleString("en-US")} `);
const flagged = (dates, where?) => outOf(flags(dates, where), readings(dates, where));
const withinTarget = (dates, where?) =>
  outOf(timings(dates, { ...where, over: false }), timings(dates, where));
const overview = (dates, where?) => [
  `• Inspections: average score ${score(dates, where)}`,
  `• Critical${many(inspections(dates, { ...where, critical: true }))}`,
  `• Temperatures${flagged(dates, where)}`,
  `• Checks${many(missed(dates, where))}`,
  `• Logs${outOf(duties(dates, { ...where, outcome: "onTime" }), duties(dates, where))}`,
  `• Speed${withinTarget(dates, where)}`,
];
const movement = (where) => [
  `${where.store}: average score ${score(DAYS_30, where)}`,
  `against average score ${score(BEFORE, where)}`,
];
const failCounts = (dates, where?) => ranking(fails(dates, where), "text");
const listed =
  (marker) =>
  ([text, count]) =>
    `${marker} “${text}”: ${count} fails`;
const mostFailed = (where) => failCounts(DAYS_30, where).slice(0, 1).map(listed("•"));
const whyScore = (where) => [...movement(where), ...mostFailed(where)];
const pieces = flags(DAYS_30, { equipment: Boolean }).map(({ equipment, store }) => ({
  piece: `${equipment} at ${store}`,
}));

/** Written without sight of the chat's code, and kept word for word. */
export const UNSEEN_QUESTIONS = {
  "how's harbor rd doing this month": overview(JULY, HARBOR),
  "how's harbor rd doing this month > and last month?": overview(JUNE, HARBOR),
  "What did Riverside get on its last inspection?": [visit(last(RIVERSIDE))],
  "avg inspection score across all stores in June": [`average score ${score(JUNE)}`],
  "which store had the lowest score in the last 30 days": lowest(scores(DAYS_30), percent),
  "which store had the lowest score in the last 30 days > why?": whyScore({
    store: scores(DAYS_30).at(-1)[0],
  }),
  "how many inspections did we do last week": [many(inspections(LAST_WEEK), "inspections")],
  "when was union sq last inspected": [visit(last(UNION))],
  "any critical fails since July 1?": [many(inspections(JULY, { critical: true }))],
  "is lakeveiw getting better or worse": [...movement(LAKEVIEW), "which is better"],
  "cleanliness score at Harbor last month": [`score ${score(JUNE, HARBOR, "cleanliness")}`],
  "cleanliness score at Harbor last month > what about elm": [
    `score ${score(JUNE, ELM, "cleanliness")}`,
  ],
  "whats our weakest category": lowest(categories({}), percent),
  "Which location is best on guest experience?": highest(scores(DAYS_30, "guest"), percent),
  "top 5 most failed items this month": failCounts(JULY).slice(0, 4).map(listed(".")),
  "how many times did the ice machine fail in the past 60 days": [
    many(fails(DAYS_60, { item: "nozzles" })),
  ],
  "which stores failed sanitizer": stores(ranking(fails(DAYS_30, { item: "sanitiser" }), "store")),
  "are restrooms still a problem at Union Square?": [
    outOf(fails(DAYS_30, { ...UNION, item: "restrooms" }), inspections(DAYS_30, UNION)),
    `• Union Square, ${day(last(UNION))}: failed`,
  ],
  "what keeps failing at midway": failCounts(DAYS_30, MIDWAY)
    .filter(([, count]) => count > 1)
    .map(listed("•")),
  "how many times was the elm st walk in out of temp this week": [flagged(THIS_WEEK, WALK_IN)],
  "how many times was the elm st walk in out of temp this week > and the week before?": [
    flagged(LAST_WEEK, WALK_IN),
  ],
  "last freezer reading at riverside": [
    `: Freezer${fahrenheit(newest(readings(EVER, { ...RIVERSIDE, equipment: "Freezer" })).degrees)}`,
  ],
  "which piece of equipment gets flagged the most": highest(ranking(pieces, "piece")),
  "did anyone miss temp checks yesterday": stores(ranking(missed(YESTERDAY), "store")),
  "any hot holding issues at lakeview in may?": [
    flagged(MAY, { ...LAKEVIEW, equipment: "Hot holding" }),
  ],
  "who's skipping closing checklists": stores(
    ranking(duties(DAYS_30, { kind: "closing", done: false }), "store"),
  ),
  "what % of logs were on time at harbor road last week": [
    percent(figure.onTime(duties(LAST_WEEK, HARBOR))),
  ],
  "drive thru avg at midway during lunch": [time(DAYS_30, MIDWAY, DRIVE_THRU, LUNCH)],
  "drive thru avg at midway during lunch > how about dinner": [
    time(DAYS_30, MIDWAY, DRIVE_THRU, DINNER),
  ],
  "fastest drive-thru last week?": lowest(times(LAST_WEEK, DRIVE_THRU), clock),
  "are we hitting our kitchen time target this month": [withinTarget(JULY, KITCHEN)],
  "window times at 0102 past 2 weeks": [time(DAYS_14, HARBOR, WINDOW)],
  "how many overdue actions does Rick have": [outOf(overdue(RICK), open(RICK))],
  "who has the most open action items": highest(ranking(open(), "person")),
  "how many inspections has priya done this month": [
    many(inspections(JULY, { person: "Priya Raman" }), "inspections"),
  ],
  "whats on Morgan's plate right now": [
    many(open(MORGAN), "open actions"),
    ...open(MORGAN).map(({ title }) => `• ${title} at`),
  ],
  "how long does it take us to close out corrective actions": [
    hoursToDone(actions(DAYS_30, { open: false })),
  ],
  "compare elm street and riverside for june": [
    ...overview(JUNE, ELM),
    ...overview(JUNE, RIVERSIDE),
  ],
  "harbor vs lakeview drive thru times this month": [HARBOR, LAKEVIEW]
    .flatMap((where) => times(JULY, { ...where, ...DRIVE_THRU }))
    .map(([store, seconds]) => `. ${store}: ${clock(seconds)}`),
  "Did we have more temp flags this month than last month?": [
    flagged(JULY),
    `against ${flags(JUNE).length} of`,
  ],
  "rank the stores by log compliance": ranking(duties(DAYS_30), "store", figure.onTime).map(
    ([store, share]) => `. ${store}: ${percent(share)}`,
  ),
  "why did harbor's score drop": whyScore(HARBOR),
  "Why is Elm Street at risk?": [
    many(flags(DAYS_30, ELM), "readings out of range"),
    `; ${missed(DAYS_30, ELM).length} of`,
  ],
  "what should I fix first": [
    "1. Harbor Road, high risk",
    `; ${inspections(DAYS_30, { ...HARBOR, critical: true }).length} inspections with a critical`,
  ],
  "im visiting union square tomorrow, what should i focus on": [
    `1. Union Square, medium risk: Latest grade ${last(UNION).grade}, on ${day(last(UNION))}`,
    ...mostFailed(UNION),
  ],
  "which store improved the most": [
    `${gains[0][0]} rose most: up ${gains[0][1].toFixed(1)} points`,
  ],
  "overdue actoins at harbour road": [
    many(overdue(HARBOR)),
    ...overdue(HARBOR).map(({ title }) => `• ${title} at`),
  ],
  "how many temps did Tom log last week": [
    many(readings(LAST_WEEK, { person: "Tom Becker" }), "readings"),
  ],
  "give me a quick recap of last week": overview(LAST_WEEK),
  "midway score between june 15 and june 30": [`score ${score(between("06-15", "06-30"), MIDWAY)}`],
};
