import { between, figure, find, ranking } from "../../support/sampleCount";
import {
  day,
  DAYS_30,
  ELM,
  EVER,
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
} from "./expected";

const { inspections, fails } = find;
export const score = (dates, where?, category?) =>
  percent(figure.score(inspections(dates, where), category));
export const scores = (dates, category?) =>
  ranking(inspections(dates), "store", (some) => figure.score(some, category));
export const last = (where) =>
  inspections(EVER, where)
    .toSorted((a, b) => a.submittedAt - b.submittedAt)
    .at(-1);
export const visit = (one) =>
  `• ${one.store}, ${day(one)}: ${percent(one.tenths() / 10)}, grade ${one.grade}`;
export const BEFORE = between("05-18", "06-16");
export const gains = ranking(
  inspections(DAYS_30),
  "store",
  (some) => figure.score(some) - figure.score(inspections(BEFORE, { store: some[0].store })),
);
const CATEGORIES = {
  guest: "Guest",
  speed: "Speed",
  cleanliness: "Cleanliness",
  brand: "Brand",
  operations: "Operations",
  product: "Product",
};
export const categories = (where) =>
  Object.entries(CATEGORIES)
    .map(([id, name]) => [name, figure.score(inspections(DAYS_30, where), id)])
    .sort((a, b) => b[1] - a[1]);

export const INSPECTION_QUESTIONS = {
  "What's Elm Street's average score this month?": [score(JULY, ELM)],
  "how many inspections did we do last month": [many(inspections(JUNE), "inspections")],
  "which store has the best score": highest(scores(DAYS_30), percent),
  "worst store last week?": lowest(scores(LAST_WEEK), percent),
  "Out of all my stores, which one had the best average inspection score in May?": highest(
    scores(MAY),
    percent,
  ),
  "who's the dirtiest": lowest(scores(DAYS_30, "cleanliness"), percent),
  "Compare Riverside vs Lakeview on cleanliness in June": [
    `. Riverside: ${score(JUNE, RIVERSIDE, "cleanliness")}`,
    `. Lakeview: ${score(JUNE, LAKEVIEW, "cleanliness")}`,
  ],
  "what did Midway score on guest experience in Q2": [
    score(between("04-01", "06-30"), MIDWAY, "guest"),
  ],
  "what's the score for store 0203": [score(DAYS_30, UNION)],
  "average score excluding Harbor Road": [
    score(DAYS_30, { store: (name) => name !== HARBOR.store }),
  ],
  "What's our overall inspection average year to date?": [score(EVER)],
  "weakest category at Harbor Road": lowest(categories(HARBOR), percent),
  "which store improved the most?": [
    `${gains[0][0]} rose most: up ${gains[0][1].toFixed(1)} points`,
  ],
  "which stores are slipping": [
    `down for ${gains.filter(([, gain]) => gain < 0).length} of 6`,
    gains.at(-1)[0],
  ],
  "is lakeview getting better": [
    `score ${score(DAYS_30, LAKEVIEW)}`,
    `against average score ${score(BEFORE, LAKEVIEW)}`,
    "better",
  ],
  "Is Lakeview doing better than it was in May?": [
    score(JULY, LAKEVIEW),
    `against average score ${score(MAY, LAKEVIEW)}`,
  ],
  "did Elm's score go up or down from May to June": [
    score(JUNE, ELM),
    `against average score ${score(MAY, ELM)}`,
  ],
  "Where does Elm Street rank?": [
    `number ${scores(DAYS_30).findIndex(([name]) => name === ELM.store) + 1} of 6`,
  ],
  "what's the second best store": [`${scores(DAYS_30)[1][0]} has the second highest`],
  "which stores scored below 80 last month": stores(scores(JUNE).filter(([, each]) => each < 80)),
  "which stores haven't been inspected this week": stores(
    scores(EVER).filter(([store]) => inspections(THIS_WEEK, { store }).length === 0),
  ),
  "which stores have never had a critical fail": stores(
    scores(EVER).filter(([store]) => !last({ store, critical: true })),
  ),
  "how many inspections scored under 75": [
    many(inspections(DAYS_30, { tenths: (tenths) => tenths() < 750 })),
  ],
  "how many A grades in June": [many(inspections(JUNE, { grade: "A" }))],
  "any critical fails this month?": [many(inspections(JULY, { critical: true }))],
  "how many inspections without a critical fail": [many(inspections(DAYS_30, { critical: false }))],
  "how many inspections did Priya do in May": [
    many(inspections(MAY, { person: "Priya Raman" }), "inspections"),
  ],
  "when was Midway last inspected": [visit(last(MIDWAY))],
  "what grade did lake view get": [visit(last(LAKEVIEW))],
  "who did the last inspection at Union Sq": [`${visit(last(UNION))}, by ${last(UNION).person}`],
  "when's the last time Harbor got an A": [visit(last({ ...HARBOR, grade: "A" }))],
  "lowest inspection score in june": [
    visit(inspections(JUNE).sort((a, b) => a.tenths() - b.tenths())[0]),
  ],
  "Which items fail most often?": highest(ranking(fails(DAYS_30), "text")),
  "top 3 failed items at Union Sq in June": highest(ranking(fails(JUNE, UNION), "text")),
  "how many times did the sanitizer check fail at harbor": [
    many(fails(DAYS_30, { ...HARBOR, item: "sanitiser" })),
  ],
  "which store has the most restroom failures": highest(
    ranking(fails(DAYS_30, { item: "restrooms" }), "store"),
  ),
  "what failed on the last inspection at Lakeview": fails(EVER, {
    inspectionId: last(LAKEVIEW).id,
  }).map(({ text }) => `• “${text}”`),
  "why is harbor road's score dropping": [
    score(DAYS_30, HARBOR),
    `• ${categories(HARBOR).at(-1)[0]}`,
  ],
  "score at Elm last month > and the month before?": [score(MAY, ELM)],
  "score at Elm in June > and Riverside? > what about brand standards": [
    score(JUNE, RIVERSIDE, "brand"),
  ],
  "how many inspections in June > how many of those had a critical fail?": [
    many(inspections(JUNE, { critical: true })),
  ],
  "when was Harbor last inspected > what failed?": [
    `${fails(EVER, { inspectionId: last(HARBOR).id }).length} fails`,
  ],
};
