import { between } from "../../support/sampleCount";

export const [ELM, HARBOR, RIVERSIDE, LAKEVIEW, MIDWAY, UNION] = [
  "Elm Street",
  "Harbor Road",
  "Riverside",
  "Lakeview",
  "Midway Plaza",
  "Union Square",
].map((store) => ({ store }));

export const DAYS_30 = between("06-17", "07-16");
export const DAYS_14 = between("07-03", "07-16");
export const THIS_WEEK = between("07-13", "07-16");
export const LAST_WEEK = between("07-06", "07-12");
export const YESTERDAY = between("07-15");
export const JULY = between("07-01", "07-16");
export const JUNE = between("06-01", "06-30");
export const MAY = between("05-01", "05-31");
export const EVER = () => true;

// Figures as answers word them.
export const percent = (value) => `${value.toFixed(1)}%`;
export const clock = (seconds) =>
  `${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, "0")}`;
export const fahrenheit = (degrees) => ` ${degrees} °F`.replace("-", "−");
export const many = ({ length }, what = "of") => `: ${length.toLocaleString("en-US")} ${what}`;
export const day = ({ date }) =>
  new Date(date).toLocaleDateString("en-US", { month: "short", day: "numeric", timeZone: "UTC" });

function leaders(ranked, end, shown) {
  const [[, value]] = ranked;
  const names = ranked.filter((each) => each[1] === value).map(([name]) => name);
  return [...names, `the ${end}`, `: ${shown(value)}`];
}
export const highest = (ranked, shown = (count) => `${count} `) =>
  leaders(ranked, "highest", shown);
export const lowest = (ranked, shown = (count) => `${count} `) =>
  leaders(ranked.toReversed(), "lowest", shown);

/** The number of stores, then exactly those stores. */
export const stores = (ranked) => [
  `${ranked.length} of 6 stores`,
  ...ranked.map(([name]) => `• ${name}`),
];
