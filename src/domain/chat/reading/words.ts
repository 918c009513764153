import { deburr } from "es-toolkit/string";

const NUMBERS = "zero one two three four five six seven eight nine ten eleven twelve".split(" ");

/** Shorthand, and slips too short for the speller to judge. */
const SPELT_OUT = new Map(
  Object.entries({
    ...Object.fromEntries(NUMBERS.map((word, number) => [word, String(number)])),
    ...{ fourteen: "14", fifteen: "15", twenty: "20", thirty: "30", sixty: "60", ninety: "90" },
    ...{ seventy: "70", eighty: "80", fortnight: "2 weeks", once: "1 times", twice: "2 times" },
    ...{ st: "street", rd: "road", sq: "square", ave: "avenue", blvd: "boulevard" },
    ...{ wk: "week", wks: "weeks", mo: "month", mos: "months", mth: "month", yr: "year" },
    ...{ qtr: "quarter", yday: "yesterday", yest: "yesterday", prev: "previous", rn: "now" },
    ...{ wtd: "this week", mtd: "this month", qtd: "this quarter", ytd: "this year" },
    ...{ sec: "seconds", secs: "seconds", mins: "minutes", minute: "minutes", hrs: "hours" },
    ...{ pct: "percent", deg: "degrees", degree: "degrees" },
    ...{ mgr: "manager", mgrs: "managers", insp: "inspection", avg: "average", num: "number" },
    ...{ teh: "the", hte: "the", hwo: "how", hw: "how", mny: "many", lst: "last", wek: "week" },
    ...{ wat: "what", wht: "what", wats: "what is", wich: "which", witch: "which", ths: "this" },
    ...{ whats: "what is", whos: "who is", hows: "how is", wheres: "where is", whens: "when is" },
    ...{ whys: "why is", theres: "there is", thats: "that is", im: "i am", ive: "i have" },
    ...{ weve: "we have", howd: "how did", whatd: "what did", r: "are", u: "you", w: "with" },
    ...{ thru: "through", opn: "open", fro: "for", adn: "and", abt: "about", bout: "about" },
    ...{ tmrw: "tomorrow", tmr: "tomorrow", nite: "night", shud: "should", overdew: "overdue" },
    ...{ stor: "store", scor: "score", whch: "which", mnth: "month", lnch: "lunch" },
    ...{
      tonite: "tonight",
      lw: "last week",
      tix: "tickets",
      bfast: "breakfast",
      excl: "excluding",
    },
  }),
);

const REWRITES: [RegExp, string][] = [
  [/^\s*(?:morning|afternoon|evening)[.,!](?=\s*\w)/, ""],
  // Only its comma tells a correction from a negation.
  [/^\s*(?:no,\s*)?not [^,]+,|^\s*no,(?! i (?:mean|said))/, "what about "],
  [/\b(what|who|how|where|when|why|there|that)'s\b/g, "$1 is"],
  [/\b(did|does|do|is|are|was|were|has|have|had)n'?t\b/g, "$1 not"],
  [/\b([abcdf])'s\b|\b([bcdf])s\b/g, "grade $1$2"],
  [/\b(how|what|why|who)'d\b/g, "$1 did"],
  [/\b(today|yesterday|(?<=(?:this|last) )(?:week|month|night))s\b/g, "$1"],
  [/'(s|re|ve|m|d|ll)\b|'/g, ""],
  [/\b2(day|nite|night|morrow)\b/g, "to$1"],
  [/\bb4\b/g, "before"],
  [/\bl(\d+)d\b/g, "last $1 days"],
  [/>=|≥/g, " at least "],
  [/<=|≤/g, " at most "],
  [/>/g, " above "],
  [/</g, " below "],
  [/%/g, " percent "],
  [/(?<=\d|percent )\+/g, " or more "],
  [/°/g, " degrees "],
  [/(?:deg(?:rees?)? +)?(?:(c)el[sc]ius|(c)entigrade|(f)ah?renheit)/g, " degrees $1$2$3"],
  [/&/g, " and "],
  [/#/g, " number "],
  [
    /(?<![\d-])(\d{1,2}(?:st|nd|rd|th)?) ?[-–] ?(?=\d|(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec))/g,
    "$1 to ",
  ],
  [/(\d)(?!(?:st|nd|rd|th)\b)([a-z]+)/g, "$1 $2"],
  [/(?<=[a-z])-/g, " "],
];

/** Lower-case words, with dates, times and decimals kept whole. */
export function wordsOf(text: string): string[] {
  const plain = deburr(text).replace(/[’‘`]/g, "'").replace(/−/g, "-");
  // Only its capital tells the grade from the article.
  const graded = plain.replace(/(?<=\b[a-z]+ )(?<!grade )As?\b(?!')/g, "grade a");
  const rewritten = REWRITES.reduce(
    (all, [from, to]) => all.replace(from, to),
    graded.toLowerCase(),
  );
  const words = rewritten.match(/-?\d+(?:[-/:.]\d+)*(?!\p{L}|\d)|[\p{L}\p{N}]+|[$€£]/gu) ?? [];
  return words.flatMap((word) => (SPELT_OUT.get(word) ?? word).split(" "));
}

export const holdsWords = (text: string, words: string) =>
  ` ${wordsOf(text).join(" ")} `.includes(` ${words} `);

/** "fail(s|ed|), miss" is fails, failed, fail and miss. */
export function phrasesOf(patterns: string): string[] {
  const expand = (pattern: string): string[] => {
    const [choice, options] = /\(([^()]*)\)/.exec(pattern) ?? [];
    if (!choice || !options) return [pattern.trim().replace(/\s+/g, " ")];
    return options.split("|").flatMap((option) => expand(pattern.replace(choice, option)));
  };
  return patterns.split(",").flatMap(expand).filter(Boolean);
}

/** Matches whole words at the start of a text. */
export const opening = (pattern: string) => new RegExp(`^(?:${pattern})(?= |$)`);
export const wordCount = (text: string) => text.split(" ").length;
/** The words that some patterns spell out, for the speller. */
export const wordsIn = (patterns: RegExp[]) =>
  patterns.flatMap(({ source }) => source.match(/[a-z]{2,}/g) ?? []);
