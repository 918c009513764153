import { expect, test } from "vitest";
import { askSample, conversation, mainAnswer } from "../../support/sampleChat";

// Each kind of question that is easy to misread. " > " leads to a follow-up.
const answerTo = (turns) => askSample(...turns.split(" > "));

const WORDINGS = {
  "how many cars took over 5 minutes": "how many drive thru timings over 5 minutes",
  "first inspection of Lakeview": "earliest inspection at Lakeview",
  "who logs the most temperatures": "who took the most readings",
  "summary of the week": "summary for this week",
  "what are we doing well": "best category",
  "where is Elm weakest": "worst category at Elm",
  "what got worse this month": "summary for this month",
  "who was inspected yesterday": "which stores had an inspection yesterday",
  "how many flags does Rick have": "how many flags at Harbor",
  "did Riverside fail the greeting last time":
    "did Riverside fail the greeting on its last inspection",
  "how many checklists are overdue at Union": "how many checklists did Union not finish",
  "is Midway's drive thru slower at lunch": "when is Midway's drive thru slowest",
  "which lane is worst": "which lane has the lowest percent within target",
  "actions raised versus closed in June": "actions closed in June",
  "flags this month vs the same time last month": "flags July 1-16 vs June 1-16",
  "anything due this weekend": "anything due July 18-19",
  "what's the max temp for the walk-in": "walk-in limits",
  "did the nozzle fix hold at Elm": "how many nozzle fixes held at Elm",
  "is Elm's score above 85": "Elm's score",
  "is Elm's walk-in in range": "is Elm's walk-in in range right now",
  "is Harbor the only store with overdue actions": "which stores have overdue actions",
  "how is Elm looking this morning": "how is Elm today",
  "anything I should know about Midway": "how is Midway",
  "has Lakeview had a critical fail": "did Lakeview ever have a critical fail",
  "how many readings came back out of range": "how many flags",
  "is the window slower on weekends": "is the window slower on weekends than weekdays",
  "what is Riverside doing right that Harbor isn't": "compare Riverside and Harbor",
  "who closed Riverside last night": "who finished the closing checklist at Riverside yesterday",
  "is Elm's walk-in ok": "Elm's walk-in temperature now",
  "has Elm done its 2pm checks": "did Elm do its 2pm checks today",
  "why is Union stuck at a C": "why is Union's score low",
  "what keeps failing at my store": "what keeps failing",
  "Priya's stores vs Morgan's": "Priya's stores vs Morgan's stores",
  "how many times have restrooms failed inspection": "how many times did restrooms fail",
  "what failed inspection at Elm": "what failed at Elm",
  "I only have time to visit one store tomorrow, which one needs me most": "which store is at risk",
  "when was Union last inspected and who did it": "when was Union last inspected",
  "what is the lowest score any store had in May": "lowest score in May",
  "I'm meeting Carla this afternoon. What should I bring up with her": "what should Midway fix",
  "which stores did not close properly": "which stores did not finish the closing checklist",
  "which equipment has given us the most trouble": "which equipment has the most flags",
  "does Priya score harder than Morgan": "is Priya's score lower than Morgan's",
  "has any chicken come up undercooked in the last 60 days":
    "was any chicken undercooked in the last 60 days",
  "has Lakeview's score come up since May": "has Lakeview's score gone up since May",
  "is anyone making up temps": "is anyone faking the temp logs",
  "give me the quick rundown on Elm": "how is Elm",
  "which store is bringing up the rear on inspections": "which store is worst on inspections",
  "I'm putting a report together. How was June?": "summary of June",
  "compare Midway this month with last month": "Midway this month vs last month",
  "are we trending up or down on inspections": "score trend",
  "how many closes did Union skip": "how many closing checklists did Union skip",
  "highest walk-in temp at any store in June": "highest walk-in temp in June",
  "why is Elm behind Riverside": "why is Elm worse than Riverside",
  "this Monday vs last Monday flags": "flags July 13 vs July 6",
  "kitchen times, this week against last": "kitchen times this week vs last week",
  "flags 2day": "flags today",
  "what do my people keep getting marked down for": "what keeps failing",
  "what did I miss yesterday": "summary for yesterday",
};

const FOLLOW_UPS = {
  "how's Midway > what's the drive thru time": "drive thru time at Midway",
  "how's Elm > how many flags this week > the same store": "how many flags at Elm this week",
  "how's Elm > how many flags this week > all stores": "how many flags this week",
  "how's Elm > how many flags did we have": "how many flags",
  "how many inspections in June > what was the average score": "average score in June",
  "Harbor's grade > which items failed": "what failed on Harbor's last inspection",
  "lowest score in May > what failed": "what failed at Lakeview on May 6",
  "what failed at Elm > how many": "how many items failed at Elm",
  "most failed item > how many times": "how many times did nozzles fail",
  "top 3 failed items > where does the second one fail": "which stores failed tables",
  "rank stores > the second one > how many flags at the last one": "how many flags at Harbor",
  "Elm's score > and Harbor > which is better": "is Elm's score better than Harbor's",
  "flags in May > and June > is that better": "flags in May vs June",
  "Elm vs Harbor score > how many flags did they have": "how many flags at Elm and Harbor",
  "which day had the most flags > what happened that day": "what happened on July 13",
  "flags at Elm this week > what were the readings": "list the flags at Elm this week",
  "walk-in flags at Elm > what was the highest": "highest flagged walk-in reading at Elm",
  "how many overdue actions > how many of those are critical": "how many critical overdue actions",
  "how many missed checks > and checklists": "how many missed checklists",
  "Midway's window time > who's the best": "which store has the best window time",
  "Midway's grade > and the score before that": "Midway's last 2 inspections",
  "most failed item > at which store most": "which store failed nozzles most",
  "Elm's current grade > and Harbor": "Harbor's grade",
  "how many flags in May > has that improved": "how many flags in May vs July",
  "Elm's score > sales > how many flags > the same store": "how many flags at Elm",
  "Harbor's grade > who did that one > what did they miss":
    "what failed on Harbor's last inspection",
  "Harbor's grade > how many items failed on that inspection":
    "how many items failed at Harbor on July 14",
  "score in June > and May > which store improved most between those two months":
    "which store improved most from May to June",
  "which store improved most from May to June > why":
    "why did Lakeview's score change from May to June",
  "Harbor's score in May > what dragged it down since then":
    "why did Harbor's score fall from May to July",
  "rank stores > now by logs on time": "rank stores by logs on time",
  "flags in June vs May > which store moved most":
    "which store's flags moved most from May to June",
  "Union's weakest category > which items are behind that": "why did Union fail speed items",
  "are we hitting the window target > which stores aren't":
    "which stores are over the window target",
  "Elm vs Riverside score > add Harbor": "compare scores at Elm, Riverside and Harbor",
  "any critical fails in July > which item > what about May": "which critical items failed in May",
  "which store should I visit tomorrow > why": "why is Harbor at risk",
  "who manages Midway > how is her store doing": "how is Midway doing",
  "missed closings in June > which store missed the most": "who missed the most closings in June",
  "how's Elm this month > what's the window time": "window time at Elm this month",
  "how's Elm > sales > who has the most overdue actions": "who has the most overdue actions",
  "kitchen target > is Harbor meeting it": "is Harbor meeting the kitchen target",
  "cleanliness score at Elm > and overall": "score at Elm",
  "flags at Elm in June > no, I meant Harbor > not June, May": "flags at Harbor in May",
  "is Rick acknowledging his actions > what's his oldest open one": "Rick's oldest open action",
  "did Harbor pass its last inspection > how does that compare with the one before":
    "Harbor's last 2 inspections",
  "which store improved most > and which got worse": "which store got worse",
  "Elm's walk-in now > is anybody fixing it": "list actions raised for Elm's walk-in",
  "which stores averaged under 80 in June > how many A grades did we get that month":
    "how many A grades in June",
  "why are Harbor's logs on time so low > was it that bad in May":
    "Harbor's rate of logs on time in May",
  "weakest category > which store is worst there": "which store has the worst speed score",
  "Elm's walk-in now > has anyone done anything about it": "list actions raised for Elm's walk-in",
  "Elm's score in May > has oil failed lately": "did oil fail at Elm",
  "sales at Midway last week > how many cars did they time":
    "how many cars were timed at Midway last week",
  "Rick's overdue actions > anything waiting for me to verify": "anything waiting to be verified",
  "when is Midway's drive thru slowest > what percent are within target then":
    "percent of Midway's drive thru at lunch within target",
  "kitchen time at Midway > slowest car yesterday": "slowest car at Midway yesterday",
  "floor fails at Harbor in June > when did they last pass": "when did floors last pass at Harbor",
  "how many inspections did Priya bang out in June > yes please":
    "how many inspections did Priya do in June",
};

test.each(Object.entries({ ...WORDINGS, ...FOLLOW_UPS }))(
  "“%s” reads as “%s”",
  async (turns, plain) => {
    const reply = await answerTo(turns);
    expect([reply.outcome, mainAnswer(reply)]).toEqual([
      "answered",
      mainAnswer(await askSample(plain)),
    ]);
  },
);

test.each([
  "create an action for Rick",
  "how do I close an action",
  "what is a passing score",
  "what gets skipped on the closing checklist",
  "what did the crew do about the flags",
  "which store is newest",
  "flags up to June 15",
  "how many inspections had a cleanliness failure",
  "how many cars went through Midway",
  "what percent of flags were at Elm",
  "score at Elm and speed at Midway",
  "flags this week vs same week last month",
  "when did Rick last acknowledge an action",
  "has any store dropped a letter grade",
  "sales at Elm > what about their score",
  "score in June > and the week before",
  "flags at Harbor > is it fixed",
  "what failed at Elm last time > were those repeats",
  "best store on speed > why",
  "last flag at Harbor > was an action raised",
  "critical fails at Harbor > has that happened before",
  "who did that inspection",
  "last 3 flags > who logged those",
  "oldest overdue action > who raised it",
  "longest drive thru wait yesterday > was that over target",
  "flags on those 3 days",
  "compare them",
  "is it any better",
  "when am I meeting Carla",
  "did Elm pass cleanliness",
  "how many food checks were missed",
  "flags yesterday vs the week before",
  "flags this month > and the same time last month",
  "lowest score in June > what failed > what about May",
  "Elm's walk-in right now > what was it before",
  "what should I fix first > who owns that",
  "any signals at Union > who",
  "any flags today > is there an action for it",
  "which categories had no inspections",
  "how many actions does Carl have",
  "how many flags at storrs",
  "score this July vs July last year",
  "which stores scored lower than Midway in June",
  "is the gap between Elm and Riverside closing",
  "how far is Harbor from Elm",
  "which store has the best window time > by how much does it beat the worst",
])("“%s” is declined, since the nearest figure answers something else", async (turns) => {
  expect((await answerTo(turns)).outcome).toBe("declined");
});

test.each(
  Object.entries({
    "lowest score in June > who did that inspection":
      /^• Harbor Road, Jun 30: .* by Morgan Diaz.*\n.*Jun 30$/,
    "oldest overdue action > has it been acknowledged": /0 of 1 open action is acknowledged/,
    "Riverside's average freezer temp last week > in celsius": /−21.1 °C over 21 readings/,
    "what's due today at Elm": /2 open actions due[^]* 6 of 14 .* still to do[^]*check of 18:00/,
    "what's left on Elm's opening checklist": /\(“Preheat .*”, “Stock .*” and “Ready .*” left\)/,
    "has Harbor done closing": /Closing checklist, due later/,
    "top 3 failed items at Harbor this month": /\nAnd 6 more, level with the last/,
    "compare Carla and Felix on actions": /Carla Mendes: no open actions\n.*Felix Novak: no open/,
    "what should I fix first at Elm": /\nOut of range now:\n.*Walk-in cooler 45 °F/,
    "how is the Downtown store doing": /not one of yours/,
    "is Union open on Sundays": /^• Union Square .*, closed on Sundays\n/,
    "actions due by tomorrow": /: 13 open actions due/,
    "was any fried chicken undercooked": /Jul 13 at 11:29: Fried chicken \(Poultry\) 158 °F/,
    "Chicago stores' score": /^Lakeview, Midway Plaza and Union Square: .*84.0%.*\n.*no city/,
    "how is Zoe doing": /^Zoë Marchetti\n[^]*17 checklists[^]*no open actions/,
    "Morgan's stores vs Priya's stores in June": /85.0% over 14 inspections[^]*82.2% over 12/,
    "is anyone faking the temp logs": /: 5 record signals[^]*Freezer read −4 °F in 17 readings/,
    "any inspections finished suspiciously fast": /: 1 record signal.*\n.*Jul 3: .*90 seconds/,
    "how long was Elm's hot holding out of range on Monday": /21:38: .* 1 h 3 min .* 4 h 34 min/,
    "how long has Elm's walk-in been out of range today": /Not yet back in range, 1 h 14 min/,
    "any flags today": /\n• Elm Street, Jul 16 at 14:06: .* who wrote “Moved the dairy/,
    "is the fryer oil passing at Harbor": /Jul 14: passed.*\n.*Jul 7: failed/,
    "how many batches were completed today": /0 of 7 batches no longer cooling/,
    "rank stores in June": /2 tie for the highest single one/,
    "what should I fix first at Union": /And 3 more, level with the last: “Hoods/,
    "Avrage lakveiw socre": /\nLakeview · .* taken as “average”, “lakeview” and “score”$/,
    "wrst strs in June": /^Union Square has the lowest[^]* taken as “worst” and “stores”$/,
    "Zoe's last reading": /The latest:\n.*12:27: Sausage gravy/,
    "biggest problems in May": /10 actions overdue by up to 24 days as of today/,
    "weakest categories > how have they changed": /• Speed of Service: up 7.7 points/,
    "Priay's last inspection": /Priya[^]* · spelling taken as the name above$/,
    "who is slowest at closing out corrective actions": /\nAnd 2 more.\nNot ranked:\n• Rick Sand/,
    "who has the fastest window this month": /\n3. Riverside: 1:13.*\n3. Elm Street: 1:13.*\n5. /,
    "Union's latest grade": /· as of Jul 16$/,
    "Elm's hot holding flags on Monday evening": /17:00 to midnight: 2 of 4 readings/,
    "Elm's walk-in flags on Monday afternoon": /noon to 17:00: 1 of .*\n.*13:51/,
    "how long does Rick take to close actions": /Since Apr 18: .*\(205 h\) over 21 finished/,
    "which problems keep coming back after we fix them": /32 of 57 judged fixes came back/,
    "which stores are under 80 on their last inspection": /• Harbor Road, Jul 14: 72.7%/,
    "is anyone pencil whipping at Union": /^Union Square: 6 record signals[^]*Identical readings/,
    "what does Harbor need to get back to a B":
      /grade B takes 80% \(7.3 points more\)[^]*Critical items that failed:\n.*Sanitiser/,
    "why is Union stuck at a C": /Guest Experience moved most: down 14.1 points/,
    "why is Riverside better than Union":
      /widest gaps:\n• Speed of Service: Riverside 94.0%.*Union Square 58.7%/,
    "Midway lunch cars over target in July vs June":
      /down 19. .* As a share, it is up 10.6 points, which is worse/,
    "flags in May vs July month by month": /Jun 1 – Jun 30: 8 of 2,012 readings/,
    "what did the inspector write about date labels at Harbor":
      /Jul 14: failed .*: “Two pans of onions had no date.”/,
    "any open actions about Elm's walk-in": /: 4 open actions[^]*door gasket/,
    "has the door gasket been replaced": /Replace the torn door gasket at Elm Street.*due Jul 18/,
    "did Elm's gravy cool in time": /Jul 14 .* flagged, .*due at 70 °F by 12:47/,
    "what happened at Elm today":
      /Out of range:\n.*45 °F.*\nNot done:\n.*Opening checklist.*\nElm Street ·/,
  }),
)("“%s” says %s", async (turns, expected) => {
  expect((await answerTo(turns)).text).toMatch(expected);
});

test.each(["How is Midway doing?", "the chain average score", "show all six stores"])(
  "“%s” is declined for a manager of three other stores",
  async (question) => {
    expect((await conversation({ as: "manager" })(question)).outcome).toBe("declined");
  },
);

test("an inspector's last inspection is one, and not one of each store", async () => {
  const { text } = await askSample("Priya's last inspection");
  expect(text.match(/^• \w+, \w+ \d+/gm)).toEqual(["• Lakeview, Jul 15"]);
});

test("fewer flags in a shorter period are not called better", async () => {
  const { text } = await askSample("flags this week vs June");
  expect(text).toMatch(/: down \d+\. The periods differ/);
});

test("a count is not called worse than a period with no records", async () => {
  const { text } = await askSample("failed cooking checks in July vs June");
  expect(text).toMatch(/: up 1\./);
});
