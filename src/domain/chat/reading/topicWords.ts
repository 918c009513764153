import { GRADES } from "../../scoring";
import { is, isNot, of, TEMP, type Entry } from "./entry";
import { WEEKDAYS } from "./periods";

const VISIT = "(inspection|audit|visit|walkthrough|walk through|evaluation)(s|)";
const FAIL = "(fail|fails|failure|failures|violation|violations|finding|findings)";
const TARGET = "(the |their |its |our |)(target|targets|goal|goals)( time| times|)";
const RANGE = "(the |their |its |)(safe |)(range|spec|temp|temperature|limit|limits|tolerance)";

const INSPECTIONS: Entry[] = [
  [`${VISIT}, (store|site) ${VISIT}, (line |)walk(s|)`, "noun:inspection"],
  ["inspect(ed|s|ing|), audit(ed|ing), visit(ed|ing), walked", "noun:inspection", "did"],
  [
    `(${VISIT} |)(score|scores|rating|ratings|result|results), scor(ed|ing), rated, (how many |)points`,
    "noun:score",
  ],
  [`(${VISIT} |letter |)(grade|grades), graded, a grade of, letter`, "noun:grade"],
  ["most (common|frequent) grade", "by:grade", "order:most"],
  [
    "(by|per|each) grade, grade (breakdown|distribution|mix), (breakdown|distribution) of grades",
    "by:grade",
    "each",
    "stat:count",
  ],
  [
    `(failed|failing|flunked) ${VISIT}, (a |)failing (grade|grades|score|scores)`,
    is("failed"),
    "noun:inspection",
    "noun:grade",
  ],
  [
    `(passed|passing) ${VISIT}, (a |)passing (grade|grades|score|scores)`,
    is("passed"),
    "noun:inspection",
    "noun:grade",
  ],
  [
    "fail(ed|ing|), flunk(ed|ing|), bomb(ed|), marked (as |)(a |)(fail|failed), cited, written up, docked, dinged, marked (down|wrong)",
    is("failed"),
  ],
  [
    `(fails|failure|failures|violation|violations|finding|findings|deficiencies|dings), (lose|loses|losing|lost) points`,
    is("failed"),
    "noun:problem",
  ],
  ["pass(ed|es|ing|), at the right strength, (cold|hot) enough", is("passed")],
  ["(fail|failure) rate(s|)", is("failed"), "stat:rate"],
  [
    `critical(s|ly|), crit(s|), (critical|crit) (${FAIL}|issue|issues), (urgent|high priority)`,
    is("critical"),
  ],
  [`(${VISIT} |line |)(item|items|question|questions)`, "noun:item"],
  ["fail notes", "notes", "noun:item", is("failed"), "ask:what"],
  ["(failed|failing) checklist (item|items)", is("failed"), "noun:item"],
  ["(previous|prior) 1, the 1 before( that| it|)", "lastVisit", "change:any", "refer:records"],
  [
    `(previous|prior) ${VISIT}, (since|from) (the |their |its |)(last|previous) (${VISIT}|time), the ${VISIT} before( that| it|)`,
    "lastVisit",
    "noun:inspection",
    "change:any",
  ],
  [
    `longest (without|since) (an |a |its last |their last |being |)(${VISIT}|inspected|visited), least recently (inspected|visited), (inspected|visited) least recently`,
    "lastVisit",
    "noun:inspection",
    "order:earliest",
  ],
  [
    "perfect( score| scores|)",
    { bound: { is: "exactly", value: 100, unit: "percent" } },
    "noun:score",
    "single",
  ],
  ["100 percent", { bound: { is: "exactly", value: 100, unit: "percent" } }],
  ...GRADES.flatMap((grade, index): Entry[] => {
    const letter = grade.toLowerCase();
    const named = `(a |an |)(grade |)${letter}( grade| grades|)`;
    const graded = (phrases: string, from: number, to?: number): Entry => [
      phrases,
      of("grade", ...GRADES.slice(from, to)),
    ];
    return [
      graded(
        grade === "A" ? "(an|grade|graded|an grade) a( grade| grades|), a grades" : named,
        index,
        index + 1,
      ),
      graded(`${named} (or|and) (better|above|higher|up), at least ${named}`, 0, index + 1),
      graded(`${named} (or|and) (worse|below|lower|under)`, index),
      graded(`(above|better than|higher than) (a|an|grade|an grade) ${letter}`, 0, index),
      graded(
        `(below|under|worse than|lower than|less than) (a|an|grade|an grade) ${letter}`,
        index + 1,
      ),
    ];
  }),
  ["(low|bad|poor) grade(s|)", of("grade", "C", "D", "F")],
  ["(guest|customer) (experience|service), guest, hospitality", of("category", "guest")],
  ["speed( of service|) (score|scores|category|section)", of("category", "speed"), "noun:score"],
  ["cleanliness, clean, cleaning, sanitation", of("category", "cleanliness")],
  ["cleanest, tidiest", of("category", "cleanliness"), "order:best"],
  ["cleaner", of("category", "cleanliness"), "order:best", "comparative"],
  ["dirtiest, filthiest, least clean", of("category", "cleanliness"), "order:worst"],
  ["dirtier", of("category", "cleanliness"), "order:worst", "comparative"],
  ["dirty", of("category", "cleanliness"), is("failed")],
  ["brand( standard| standards|), branding", of("category", "brand")],
  ["operations, ops, operational", of("category", "operations")],
  ["(product|food) quality, product, quality", of("category", "product")],
];

const LOGS: Entry[] = [
  [`(${TEMP} |)(reading|readings), ${TEMP} (entries|entry|records)`, "noun:reading"],
  [`${TEMP}(s|), how (warm|cold|hot), (how many |)degrees, read(s|)`, "noun:temperature"],
  [
    `(red |)flag(s|ged|ging|), (out of|outside|outside of) ${RANGE}, oor, off temp, excursion(s|), breach(es|), (bad|unsafe) (${TEMP}|${TEMP}s|reading|readings), ${TEMP} (alert|alerts|alarm|alarms|exception|exceptions|${FAIL})`,
    is("flagged"),
    "noun:temperature",
  ],
  [
    `(in|within|inside) (the |their |its |)(safe |)(range|spec|limit|limits), (holding|keeping|hold) ${TEMP}`,
    isNot("flagged"),
  ],
  [`too (warm|hot), (running|ran|run|runs) (warm|hot), (above|over) ${RANGE}`, is("tooWarm")],
  [`too (cold|cool), (running|ran|run|runs) cold, (below|under) ${RANGE}`, is("tooCold")],
  ["(in|in degrees|degrees) c", "inC"],
  ["(in|in degrees|degrees) f", "inF"],
  [`${TEMP} (check|checks|round|rounds)`, "noun:check", "noun:temperature"],
  ["checks, check, round(s|), line check(s|)", "noun:check"],
  ["checklist(s|), check list(s|), lists", "noun:checklist"],
  ["(which|what|by|per|each) checklist( type|)", "noun:checklist", "by:checklist", "ask:which"],
  ["opening(s|)( list| check| checks|), open checklist, openers", of("checklist", "opening")],
  [
    "closing(s|)( list| check| checks|), close checklist(s|), closeout(s|), closers",
    of("checklist", "closing"),
  ],
  [
    "(food safety |daily |)(logs|logging), (food safety|daily|a|the) log, paperwork, record keeping",
    "noun:log",
  ],
  [`${TEMP} (log|logs|logging)`, "noun:log", "noun:temperature"],
  ["log (compliance|on time), on time log", "noun:log", is("compliant")],
  ["log completion", "noun:log", is("done"), "stat:rate"],
  [
    "miss(ed|es|ing|), skip(ped|s|ping|), forg(ot|et|ets|etting|otten), (blew|blow|blowing|blown) off",
    is("missed"),
  ],
  ["late, tardy, after (the |their |its |)(deadline|due date)", is("late")],
  [
    "on time, ontime, timely, on schedule, punctual, (by|before) (the |their |its |)(deadline|due date), in time",
    is("onTime"),
  ],
  ["(missed|skipped) (or|and) late, late (or|and) (missed|skipped)", isNot("onTime")],
  ["complian(ce|t), timeliness, (keeping|keep|keeps) up( with| on|)", is("compliant")],
  ["food safety( score| scores|), food safe", "noun:safety"],
  ...[...Array(24).keys()].map((hour): Entry => {
    const clock = `${String(hour).padStart(2, "0")}:00`;
    const said = `${hour % 12 || 12}(:00|) ${hour < 12 ? "am" : "pm"}`;
    return [
      `(${said}|${clock}) (${TEMP} |)(check|checks|round|rounds)`,
      of("round", clock),
      "noun:check",
    ];
  }),
];

const TIMINGS: Entry[] = [
  [
    "timing(s|), timer(s|)( session| sessions|), (timer|timed) (run|runs|entries|readings)",
    "noun:timing",
  ],
  ["car(s|), vehicle(s|)", "noun:timing", "served", "car"],
  ["ticket(s|)", "noun:timing", "served", "ticket"],
  ["served", "served"],
  ["orders", "noun:timing", "served"],
  ["timed, clocked, (we|they) clock", "noun:timing", "did"],
  ["time, times", "noun:time"],
  ["speed(s|), speed of service, sos, service speed, service, pace", "noun:speed"],
  ["(service|wait|waiting) time(s|), wait(s|ed|ing|)", "noun:speed", "noun:time"],
  [
    "drive through(s|), drive(thru|through|thrus), drive thrus, drive (tru|thur), dt",
    of("lane", "drive_thru"),
  ],
  ["(drive through |pickup |pick up |)window", of("lane", "window")],
  ["kitchen(s|), boh, back of house", of("lane", "kitchen")],
  ["(kitchen |)ticket time(s|)", of("lane", "kitchen"), "noun:time"],
  [
    `(over|above|off|outside|past|beyond|slower than|longer than) ${TARGET}, too (slow|long)`,
    is("overTarget"),
  ],
  [
    "exceed(ed|s|ing|), (went|go|goes|going|ran|run|running|are|is|were|was) over",
    is("overTarget"),
  ],
  [
    `(within|under|on|inside|in|at|at or under|faster than) ${TARGET}, fast enough`,
    isNot("overTarget"),
  ],
  [
    "hit(s|ting|), meet(s|ing|), met, (beat|beats|beating|make|makes|made|making) (the |)(target|goal)",
    isNot("overTarget"),
  ],
  [
    "(target|goal)(s|)( time| times|)( set to| set at|), limit(s|), (safe|allowed|acceptable|proper|correct) (temp |temperature |)range(s|), threshold(s|), supposed to (be|stay), (need|needs|have|has) to (be|stay) (at|under|above), (max|maximum|min|minimum)( allowed| safe|)( temp| temperature|) for",
    "noun:target",
  ],
  [
    `(by |)how (far|much|many seconds) (over|under|above|below|off|inside|from) ${TARGET}`,
    "margin",
    "ask:how",
    "stat:duration",
    "refer:thing",
  ],
  ["breakfast( rush| time|)", of("part", "breakfast")],
  ["morning(s|)", of("part", "breakfast"), "hours"],
  ["lunch( rush| time| hour| hours|), lunchtime, midday, noon rush", of("part", "lunch")],
  ["afternoon(s|)", of("part", "afternoon"), "hours"],
  ["dinner( rush| time|), dinnertime, supper", of("part", "dinner")],
  ["evening(s|)", of("part", "dinner"), "hours"],
  ["late night(s|), overnight", of("part", "night")],
  ["night(s|)", of("part", "dinner", "night"), "hours"],
];

const COOKED = of("food", "poultry", "groundMeat", "wholeCuts");

const FOOD: Entry[] = [
  [`food (${TEMP} |)(check|checks|probe|probes)`, "noun:food"],
  [`food ${TEMP}(s|)`, "noun:food", "noun:temperature"],
  [
    "food flag(s|ged), flagged food, reject(ed|), food (fail|failed|out of range|out of temp)",
    "noun:food",
    is("flagged"),
  ],
  [`(cook|cooking|cooked) (${TEMP}|${TEMP}s|check|checks), cooking`, COOKED],
  ["undercooked( food|), under cooked, (come|came) up short on temp", "noun:food", is("tooCold")],
  ["chicken, poultry", of("food", "poultry")],
  ["ground (meat|beef)", of("food", "groundMeat")],
  ["reheat(s|ed|ing|)", of("food", "reheating")],
  ["(cold |)deliver(y|ies), receiving", of("food", "receiving")],
  [
    "cooling( batch| batches| down|), batch(es|), cool down(s|), cooldown(s|)",
    of("food", "cooling"),
    "noun:food",
  ],
];

const DAYS: Entry[] = [
  ...WEEKDAYS.map((name, day): Entry => [
    `${name}s, (every|each|on a) ${name}`,
    of("weekday", `${day}`),
  ]),
  ["weekend(s|), on the weekend", of("weekday", "6", "0")],
  ["weekdays, during the week", of("weekday", "1", "2", "3", "4", "5")],
];

/** The words for inspections, logs, service times and food. */
export const TOPIC_WORDS = [...INSPECTIONS, ...LOGS, ...TIMINGS, ...FOOD, ...DAYS];
