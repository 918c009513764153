import { phrasesOf } from "./words";

const ONES = "(my|our|his|her|their|the)";

/** Plain words, and the sayings that stand for them. */
const IDIOMS: Record<string, string> = {
  "": `(switching|changing) (gears|topics|subject), (different|another|new|next) (thing|question|topic|subject), 1 more (thing|question), by the way, btw, anyway, moving on, on another note,
    (give it to|tell) me straight, (to |)be honest, honestly, out of curiosity, flat out, as far as, tend(s|) to, seem(s|) to, (that |)i (need to|should) keep an eye on, the hell, on earth`,
  worst: "bringing up the rear, (weak|weakest) link, in the basement, sore spot",
  best: "knocking it out of the park, top of the (class|heap|pile), rock star, setting the bar",
  "doing well": "running a tight ship, in good shape, doing (his|her|a good) job",
  "doing badly": "dropping the ball, in bad shape",
  "doing better": "doing a better job",
  improved: "turn(ed|ing) (the|a) corner, bounc(ed|ing) back, stepped (it |)up",
  "improved the most": "come the furthest, (pick|picked) up the most( points|)",
  declined:
    "lost ground, (gone|went|going) (downhill so (badly|fast|much)|off the rails), (fell|fallen) off",
  missed: "(slipped|slip|slipping|fell|fall|falling) through the cracks",
  "keeping up": "(staying|stay|stays|keeping|keep) on top of",
  finish: "button(ed|) up",
  do: "knock out",
  done: "marked (as |)(done|complete)",
  compare: "head to head, measure(s|) up",
  "how was": "(run|walk|take|talk) me through",
  trouble: "grief, headaches",
  worried: "sweating, nervous, losing sleep",
  urgent: "on fire",
  advice: `what fires (do i need to|should i) put out, what should i (tell|coach|remind) ${ONES} (team|crew|staff), (talking|coaching) points, (things|points) to (bring up|raise|discuss)`,
  "all my stores": "my (patch|territory)",
  "responsible for": "on the hook for, accountable for",
  open: `hanging over ${ONES} head(s|)`,
  pests: "critters, bugs, flies, vermin",
  handwashing: `(people |staff |employees |)washing ${ONES} hands`,
  "losing points": "leaving points on the table, (bleed|bleeding|dropping|giving up) points",
  failing: "getting (hit|nailed) (on|for)",
  had: "put up",
  anyone: "somebody",
  "4th of july": "fourth of july, july fourth, independence day",
  "due by": "(coming |)due by (the |)end of (the |)day",
  "cooling deadline": "cool(ing| down) window(s|)",
  "cars waiting": "cars sitting",
  "identical readings":
    "(enter|entering|log|logging|writing|writing down|recording) the same (temp|temperature|reading|number)(s|)( over and over| every time|)",
  "declined the most": "lost the most ground",
  "lose the most points": "bleed the most points",
  summary: "(bring|get) me up to speed, fill me in",
  visit: "drop in on",
};

const PLAIN = new Map(
  Object.entries(IDIOMS).flatMap(([plain, sayings]) =>
    phrasesOf(sayings).map((saying) => [saying, plain] as const),
  ),
);
const LONGEST_FIRST = [...PLAIN.keys()].sort((a, b) => b.length - a.length);
const SAYING = new RegExp(`\\b(?:${LONGEST_FIRST.join("|")})\\b`, "g");

export const withoutIdioms = (text: string) =>
  text
    .replace(SAYING, (saying) => PLAIN.get(saying) ?? saying)
    .replace(/ +/g, " ")
    .trim();
