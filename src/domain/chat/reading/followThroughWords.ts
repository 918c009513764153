import { is, isNot, of, TEMP, type Entry } from "./entry";

const ACTION = "(corrective |)(action|actions|action item|action items|task|tasks)";

const ACTIONS: Entry[] = [
  [`${ACTION}, to dos, todo(s|), follow up(s|), followup(s|), fixes, correctives`, "noun:action"],
  [`(closing|closing out) (their |his |her |its |)${ACTION}`, is("done"), "noun:action"],
  [
    "(open|outstanding) ticket(s|), to do list, working on, backlog, workload, plate",
    is("open"),
    "noun:action",
  ],
  [
    "open, outstanding, pending, unresolved, remaining, remain(s|), left, sitting( on|), active",
    is("open"),
  ],
  [
    "overdue, over due, past due, past (the |their |its |)(deadline|due date), (falling |)behind",
    is("overdue"),
  ],
  ["how (late|overdue), how many days (late|overdue)", is("overdue"), "ask:which"],
  ["done, complet(e|ed|es|ing), finish(ed|es|ing|), (filled|fill|filling) (in|out)", is("done")],
  ["clos(e|ed|es)( out|), resolv(e|ed|es|ing), wrapped up, cleared, fixed", is("done"), "mended"],
  [
    "to (fix|close|resolve) (an |a |)(issue|issues|things|problem|problems|stuff)",
    is("done"),
    "noun:action",
  ],
  ["completion, closure, resolution, close rate", is("done"), "stat:rate"],
  [
    "follow through, following (up|through), accountability",
    is("done"),
    "stat:rate",
    "noun:action",
  ],
  ["incomplete, unfinished, undone, uncompleted", isNot("done")],
  ["acknowledg(e|ed|es|ing), ack(ed|), respond(s|ing|) to", is("acknowledged")],
  ["acknowledg(ement|ment)(s|)", is("acknowledged"), "stat:rate"],
  ["unacknowledged, unacked, ignor(ed|es|ing), untouched", isNot("acknowledged")],
  ["verified, signed off", is("verified")],
  [
    "unverified, (done|completed|closed) but not( yet|) verified, (awaiting|waiting for|waiting on|pending|need|needs|needing) (my |a |)(verification|verifying|review|sign off), (waiting |need |needs |we (need|have) |)to (be verified|verify|sign off( on|))",
    isNot("verified"),
    "noun:action",
  ],
  [
    "(waiting (for|on) me|i (need|have)|for me) to (verify|sign off( on|))",
    isNot("verified"),
    "noun:action",
    "me",
  ],
  ["reopened, re opened, (sent|kicked) back", is("reopened")],
  ["rais(e|ed|es), creat(e|ed), opened, new, generated, issued", "raised"],
  ["(raised|created|opened) (for|against), assigned, given, own(s|), responsible for", "assigned"],
  ["due, coming due", "due"],
  ["due by( end of| the end of|)", "due", "dueBy"],
  [
    "turnaround( time|), (resolution|completion|close|closing|fix) time(s|), (time|days|hours) to (close|complete|fix|resolve|done|finish|completion|resolution)( out|)",
    "noun:action",
    is("done"),
    "stat:duration",
  ],
  ["age, old, how old", "noun:age"],
];

const FIXES_AND_SIGNALS: Entry[] = [
  ["(came|come|comes|coming) back, recur(red|), reoccur(red|)", is("cameBack")],
  ["held( up|), stay(ed|ing|) fixed", isNot("cameBack")],
  ["(fix |)(hold|held) rate(s|)", isNot("cameBack"), "stat:rate"],
  [
    "(record |trust |)signal(s|), pencil whip(ped|ping|), suspicious, fishy, fak(e|ed|ing), falsif(ied|ying), fudg(ed|ing)",
    "noun:signal",
  ],
  [
    `identical( ${TEMP}|)( reading| readings| values|)`,
    of("signal", "identicalReadings"),
    "noun:signal",
  ],
  [
    "(finished |done |completed |)suspiciously (fast|quickly), (finished|done|completed) (too|very) (fast|quickly), rushed",
    of("signal", "fastWork"),
    "noun:signal",
  ],
  [
    "(device |)clock(s|) (is |are |was |were |running |)ahead",
    of("signal", "clockAhead"),
    "noun:signal",
  ],
];

export const FOLLOW_THROUGH_WORDS = [...ACTIONS, ...FIXES_AND_SIGNALS];
