import type { Entry } from "./entry";

const STORE = "(store|location|restaurant|site|shop|branch)";
const STORES = "(stores|locations|restaurants|sites|shops|branches)";
const WE = "(i|we|they)";
const GETTING = "(getting|got|gotten|get|gets|trending|become|becoming)";
const MEND =
  "(fix|do|tackle|address|prioritise|prioritize|improve|work on|focus on|focus|look at|start|worry about|be (most |)(worried|concerned) about|be focusing on|be working on|visit|go|pay attention to|spend my time|spend time|concentrate on|deal with|take care of|get done|go over|handle|raise with|bring up with|tell|coach)";

const ASKS: Entry[] = [
  ["what, anything", "ask:what"],
  [
    "what (kind|kinds|type), what (is|are) the, list, show, give, gimme, get me, look up, bring up, pull( up|), display, find, name, see, tell",
    "ask:which",
  ],
  ["which( 1| ones|)", "ask:which", "choice"],
  ["what (is|are) our", "ask:which", "us"],
  ["what (was|were) the", "ask:which", "past"],
  ["what (was|were) our", "ask:which", "past", "us"],
  ["what (inspection|inspections|audits)", "ask:which", "noun:inspection"],
  ["are there, do we have", "weHave"],
  ["did i do", "me", "iDid", "past"],
  ["is there, (can you |please )check( if| whether| on|), check (if|whether|on)", "ask:whether"],
  ["(was|were) there, (has|have) there been", "past", "wereThere"],
  [
    "picture, situation, how, how (well|good|bad|badly|much), lay of the land, big picture, (quick |short )version, briefing, gist, headlines, takeaways, (do |)i need to know, highlights, bottom line, (i should|should i) know, on track, tracking, overview, summary, summari(se|ze), sum up, recap, rundown, run down, snapshot, status, update, report, numbers, stats, figures, metrics, scorecard, what (happened|went on), what is (going on|happening|up|the deal|the story), catch me up, brief me, ok, okay, alright, (look|looks|looking) like",
    "ask:how",
  ],
  [`how (are|did|do|were) all (of |)(the |my |our |)${STORES}`, "ask:how", "chain"],
  ["who, whom, whose, anyone, anybody, someone", "ask:who"],
  ["who (logs|records)", "ask:who", "did"],
  ["who did (them|those|these)", "ask:who", "did", "past", "refer:records"],
  ["everyone, everybody", "by:store", "each"],
  ["when, (what |which |)date, what time", "ask:when"],
  [
    "how long (ago|since|has it been since), (how many |)days (has it been |)since, how many days ago",
    "ask:when",
    "order:latest",
  ],
  [
    "why, how come, explain, reason(s|), (root |)cause(s|d|), causing, (is|are) driving, drove, what is behind, (what is|what went|went|is going) wrong, wrong with, hurting, (dragging|pulling|bringing|dragged)( down|), (drag|pull|bring)(s|) down",
    "ask:why",
  ],
  [
    `(should|do|can|must) ${WE} (need to |have to |)${MEND}( first| next|), ${WE} (should|need to|can|could) ${MEND}( first| next|), (fix|tackle|address|improve|focus on|work on) (first|next), (to |)(focus|work) on, focus, (top |biggest |main |first |number 1 )priorit(y|ies), priorit(y|ies|ise|ize), recommend(ation|ations|), advice, suggest(ions|), (need|needs) (fixing|to be fixed), what to fix, things to fix, game plan`,
    "ask:fix",
  ],
  [
    "(what|anything)( that|) (need|needs) (my |our |)attention, fix, fixing, (need|needs) (me|my attention|attention|help) first, (anything|what is) (most |)urgent",
    "ask:fix",
  ],
  [
    `who (manages|runs|is running|is managing|is in charge( of|)), who (is|are) the (store |general |)(manager|managers|gm|gms)( of| at| for|), manage(s|), managed by, oversee(s|), cover(s|), look(s|) after`,
    "ask:manager",
  ],
  ["who works, work(s|) (at|in), work, who is on (the|my|our) (team|crew|staff)", "ask:staff"],
  [
    "help, hello, what can (you do|i ask|i ask you|you tell me|you answer|you help with|you help me with), who are you, how does this work",
    "ask:help",
  ],
  [
    `(at |high |medium |)risk(s|y|), riskiest, any red flags, riskier( than|), (need|needs|needing) (the most |most |more |my |some |)(attention|help|work|me|support|a visit), struggl(e|es|ing), in trouble, (worry|worries|worried|worrying|concern|concerns|concerned|concerning), underperform(ing|s|), (problem|trouble) (${STORE}|${STORES}|child|spots)`,
    "noun:risk",
  ],
  ["number 1 (problem|issue)", "order:top", "noun:problem"],
  ["problem(s|), issue(s|), trouble, acting up", "noun:problem"],
];

const FIGURES: Entry[] = [
  ["how many( times|), how (often|frequently), number of( times|), count(s|), tally", "stat:count"],
  ["total( number of|)", "stat:count", "total"],
  ["averag(e|es|ed|ing), mean, typical(ly|), usual(ly|)", "stat:mean"],
  ["(what |)(percent|percentage|share|proportion|fraction), rate(s|), ratio", "stat:rate"],
  [
    "how long, how (fast|quick|quickly|slow), (does|did|is) it (take|taking), seconds, minutes, how many (seconds|minutes|hours)",
    "stat:duration",
  ],
  ["single, individual", "single"],
  ["month after month", "repeat", "ever"],
  [
    "(keep|keeps) (coming|showing|popping) (up|back), repeat(s|ed|edly|ing|)( offender| offenders|), recurring, keep(s|), kept, again and again, over and over, (week after week|time after time), chronic, consistently",
    "repeat",
  ],
];

const ORDERS: Entry[] = [
  [
    "best, first place, strongest, top (performing|performer|performers|scoring|rated), lead(er|s|ing), winning, number 1, star, (needs|deserves) (a shout out|a shoutout|recognition|praise)",
    "order:best",
  ],
  [
    "worst( offender| offenders|), weakest, poorest, bottom, last place, dead last, lagging, killing (us|me)( most| the most|), (ranks|ranked|comes|came|is) last",
    "order:worst",
  ],
  ["weak(ness|nesses| spot| spots| point| points)", "order:worst", "by:category"],
  ["strength(s|), wins", "order:best", "by:category"],
  [
    `(biggest|largest|smallest|newest|oldest) ${STORE}, ${STORE} is (the |)(biggest|largest|smallest|newest|oldest)`,
    "foreign",
  ],
  [`${STORE} is (the |my |our )biggest (risk|problem|concern|worry)`, "by:store", "noun:risk"],
  ["top, main, biggest, largest, greatest, major", "order:top"],
  [
    "most( often| common| commonly| frequent| frequently| times|), common(est|ly|), frequent(ly|)",
    "order:most",
  ],
  ["(least|fewest)( often| common| times|), rarest", "order:least"],
  ["highest, max, maximum, peak", "order:highest"],
  ["lowest, min, minimum, smallest", "order:lowest"],
  [
    "(toughest|strictest|harshest) (inspector|auditor|grader)",
    "by:person",
    "order:lowest",
    "noun:score",
  ],
  [
    "(tougher|stricter|harsher) (inspector|auditor|grader)",
    "order:lowest",
    "comparative",
    "noun:score",
    "did",
  ],
  ["fastest, quickest, speediest", "order:fastest"],
  ["slowest", "order:slowest"],
  ["bottleneck", "order:worst", "by:lane"],
  ["longest, furthest", "order:longest"],
  ["shortest", "order:shortest"],
  ["warmest, hottest", "order:warmest"],
  ["coldest, coolest", "order:coldest"],
  ["last( time|), latest, most recent(ly|), newest", "order:latest"],
  ["first( time|), earliest, oldest", "order:earliest"],
  [
    "(so much |much |)better( off|), ahead, beat(s|ing|), outperform(s|ed|ing|), stronger",
    "order:best",
    "comparative",
  ],
  ["(so much |much |)worse( off|), weaker", "order:worst", "comparative"],
  ["more( often|)", "order:most", "comparative"],
  ["fewer, less( often|)", "order:least", "comparative"],
  ["higher", "order:highest", "comparative"],
  ["lower", "order:lowest", "comparative"],
  ["faster, quicker", "order:fastest", "comparative"],
  ["slower", "order:slowest", "comparative"],
  ["longer", "order:longest", "comparative"],
  ["warmer, hotter", "order:warmest", "comparative"],
  ["colder", "order:coldest", "comparative"],
  ["good, well, great, strong, (killing|crushing) it", "order:best", "vague"],
  ["bad, badly, poor(ly|), weak, terrible, awful, suck(s|), slacking", "order:worst", "vague"],
  ["high", "order:highest", "vague"],
  ["low", "order:lowest", "vague"],
  ["fast, quick(ly|)", "order:fastest", "vague"],
  ["slow(ly|)", "order:slowest", "vague"],
  ["so (many|much|often), a lot( of|), lots of", "order:most", "vague"],
  [
    "rank(s|ed|ing|ings|), order, ordered, leaderboard, league table, standings, stand(s|), sort(ed|), in order",
    "rank",
  ],
];

const CHANGES: Entry[] = [
  ["chang(e|ed|es|ing), mov(ed|ement), better or worse, worse or better, up or down", "change:any"],
  ["(faster or slower|slower or faster)", "change:any", "stat:duration"],
  ["trend(s|ed|ing|), over time, progress(ing|), trajectory, direction, heading", "change:trend"],
  [
    `improv(e|ed|es|ing|ement|ements|er), ${GETTING} (any |)better, turn(ed|ing) around, recover(ed|ing)`,
    "change:better",
  ],
  [
    `${GETTING} (any |)worse, worsen(ed|ing), slip(s|ped|ping|), slid(e|ing|), declin(e|ed|es|ing), deteriorat(ed|ing), (going|gone|went) (downhill|backwards), tank(ed|ing), regress(ed|ing)`,
    "change:worse",
  ],
  [`${GETTING} (any |)(faster|quicker), (sped|speeding) up`, "change:down", "stat:duration"],
  [
    `${GETTING} (any |)(slower|longer), (slowed|slowing)( down|), slow down`,
    "change:up",
    "stat:duration",
  ],
  [`${GETTING} (any |)(warmer|hotter), warming( up|)`, "change:up", "noun:temperature"],
  [`${GETTING} (any |)colder`, "change:down", "noun:temperature"],
  [
    "(go |goes |going |gone |went |trending |creeping |)up, increas(e|ed|es|ing), ris(e|en|ing), rose, gain(ed|s|), climb(ed|ing), jump(ed|)",
    "change:up",
  ],
  [
    "(go |goes |going |gone |went |trending |)down, decreas(e|ed|es|ing), drop(s|ped|ping|), fall(en|ing|), fell, dip(ped|)",
    "change:down",
  ],
  [
    "compar(e|ed|es|ing|ison), vs, versus, v, against, than, difference, gap, stack(s|) up, side by side, relative to",
    "compare",
  ],
  [
    "(previous|prior|last) period, the (period|quarter) (before|prior)( that|), (the time |)before( that|), previously",
    "before",
  ],
  ["the day (before|prior)( that|)", "before", "dayBefore"],
  ["the (week|7 days) (before|prior)( that|)", "before", "weekBefore"],
  ["the (month|30 days|30) (before|prior)( that|)", "before", "monthBefore"],
  ["week (over|on) week, week (by|to) week, weekly", "by:week", "each"],
  ["month (over|on) month, month (by|to) month, monthly", "by:month", "each"],
  ["day (by|to) day, daily, by date", "by:day", "each"],
];

const GROUPS: Entry[] = [
  [`${STORE}, ${STORES}, where, anywhere, performer(s|)`, "by:store"],
  [`(are|do|have) all (of |)(the |my |our |)${STORES}`, "by:store"],
  [`(did|were) all (of |)(the |my |our |)${STORES}`, "by:store", "past"],
  [
    `(all|across|at|in|for) (all |)(of |)(the |my |our |)${STORES}, (my|our|the) ${STORES} (doing|performing), my ${STORE}, my place, chain( wide|), chainwide, company( wide|), companywide, organi(s|z)ation, business, everywhere, across the board, everything, any ${STORE} at all`,
    "chain",
  ],
  [
    `(the |all |my |our |all the |)other ${STORES}, (the |)others, the rest( of the chain| of the ${STORES}|), every(one|body) else, peers, (above or below|below or above) (the |our |)(chain |company |)average, (vs|versus|against|to|with|than) (the |our |)(chain |company |)average, (vs|versus|against|to|with|than) (the |)(chain|company)`,
    "peers",
  ],
  [
    "person, people, employee(s|), staff( member| members|), team member(s|), assignee(s|), user(s|), owner(s|)",
    "by:person",
  ],
  ["(store |)manager(s|), gm(s|)", "by:person", "role:manager"],
  ["inspector(s|), auditor(s|)", "by:person", "role:inspector"],
  ["admin(s|)", "by:person", "role:admin"],
  ["(inspection |)(category|categories), area(s|), section(s|)", "by:category"],
  ["(piece of |pieces of |)equipment, unit(s|), appliance(s|)", "by:piece"],
  ["(what |)(type|types|kind|kinds) of equipment, equipment type(s|)", "by:equipment"],
  ["lane(s|), station(s|)", "by:lane"],
  [
    "daypart(s|), day part(s|), (part|parts|time|times) of (the |)day, meal period(s|), what time of (the |)day",
    "by:part",
  ],
  ["(day|days) of (the |)week, weekday", "by:weekday"],
  ["(which|what|by|per|each) (round|check time)", "by:round", "noun:check"],
  ["day, days, dates", "by:day"],
  ["week, weeks", "by:week"],
  ["month, months", "by:month"],
  ["(by|per|each) status, status breakdown", "by:status", "each"],
  ["each, every, per, breakdown, (break|broken) (it |that |this |them |)(down|out), split", "each"],
];

const LINKS: Entry[] = [
  ["not", "not"],
  ["no, without, none, free of, nobody, nothing", "none"],
  ["never( 1 times|)", "none", "ever"],
  ["always, every time, (did|do|does) all (of |)(their|its)", "always"],
  ["both, in common", "both"],
  ["second, 2nd", "second"],
  ["(second|2nd) place, runner up", "second", "rank"],
  ["should", "noun:target", "should"],
  ["any", "any"],
  ["or", "or"],
  [
    "except( for|), exclud(e|ing), (other than|apart from|aside from|besides), not (counting|including), (leave|leaving) out, but not",
    "except",
  ],
  ["i, my, mine, (to|by|on|for) me, myself", "me"],
  ["now, right now, currently, current, at the moment, at present, as of (now|today), atm", "now"],
  [
    "ever, (of |)all time, in total, altogether, so far, to date, on record, lifetime, history, historically, since (the |)(start|beginning), since we (started|began)",
    "ever",
  ],
  [
    "did, was, were, had, got, gotten, received, earned, happened, occurred, found, came( up|), went",
    "past",
  ],
  [
    "log, logged, record(ed|), took, take(s|n|), taking, ran, run(s|), conduct(ed|s|), performed, (carried|carry) out, submit(ted|s|), entered, checked, made, gave, gives, measured, captured, temped, probed, put in, knocked out, (write|writes|writing|wrote|written|take|took|taken|put) down",
    "did",
  ],
  [
    "(what|how) about, same( thing| question|)( for| but|), instead, also, as well, too, by how (much|many)",
    "also",
  ],
  [
    `(those|these|both) ${STORES}, (those|these) 2, they, their, theirs, its, that 1, the 2`,
    "refer:place",
  ],
  [`(over |out |down |)there, (that|this|the same) ${STORE}`, "refer:place", "there"],
  ["recent, recently, lately, these days", "lately"],
  ["he, she, him, his, her, that person", "refer:person"],
  [`(his|her) (${STORE}|${STORES}|district)`, "refer:person", "hisStores"],
  ["(of |)(those|these|them|em)", "refer:records"],
  ["it, that (item|lane|category|unit)", "refer:thing"],
  ["the same (problem|issue)", "refer:thing", "also"],
  ["the other (1|store)", "refer:other"],
  ...(["day", "week", "month"] as const).map((unit): Entry => [
    `(that|same|the same|that same) ${unit}`,
    `refer:${unit}`,
  ]),
  ["(the |)same (period|time|point|days|dates|stretch), this time, this point", "sameDays"],
  ["add", "compare", "also"],
  ["since then", "sinceThen"],
  ["(those 2|these 2|both) (days|weeks|months|periods)", "bothPeriods"],
  ["we, us, our", "us"],
  ["overall, in general, generally, combined", "overall"],
  ["all day, (the |)whole day", "allDay"],
  ["line (of|on), amount, value, level, levels, number, system, the app, linewalk", "loose"],
];

const LISTED = `(1|${STORE}|item|person|category)`;
const ON_THE_LIST = "(on|in|of) (the|that|this|your) list";

const placed = (words: string, place: number): Entry => [
  `(${words}) ${LISTED}, (${words})( ${LISTED}|) ${ON_THE_LIST}`,
  { place },
];

const PLACES: Entry[] = [
  ...["first|1st", "second|2nd", "third|3rd", "fourth|4th", "fifth|5th"].map(placed),
  placed("last", -1),
  ["(who|which|which store) (is|was|came) (third|3rd)", { place: 2 }],
  [`top( ${LISTED}|) ${ON_THE_LIST}, the top 1`, { place: 0 }],
  [`bottom( ${LISTED}|) ${ON_THE_LIST}, the bottom 1`, { place: -1 }],
];

const FILLERS: Entry = [
  `a, an, the, is, are, am, be, been, being, do, does, doing, has, have, having, get, gets, getting, of, at, in, on, for, to, from, by, with, and, but, as, about, across, over, during, among, between, within, into, out of, regarding, in terms of, when it comes to, based on, wise,
  me, you, your, this, that, all, some, just, only, so, then, still, yet, already, really, actually, very, exactly, whole, entire, different, distinct, specific, specifically, particular, ones,
  can, could, would, may i, please, pls, plz, thanks, thank you, thx, hey, hi, yo, good morning, coach, um, hmm, quick question, (a |)quick (look|1), (i |)(want|need|would like|like) to (know|see), i (want|need|wonder), let me (know|see), do you know, remind me, (can|could) i (see|get|have), i (would like|am curious|am wondering|was wondering), my (team|crew|guys|district|region), curious, if, whether, know, wondering, like, again, mostly, mainly, outright, narrow (it|that)( down|), piled up, while (i am|we are) there, roughly, approximately, basically, even, either, quickly check, out, sorry, wait what, let us, lets,
  there is, that is, make, makes, manage to, managed to, end(ed|) up( with|), (come|came) (in at|out)(| as| at), (show|turn)(s|ed|ing|) up, (come|comes|pop|pops|popped) up, rack(ed|ing) up, showing, seeing, seen, saw, carrying, holding, holds, waiting on, side, front, mark, figure, period, stretch, calendar, actual, own, regards to, respect to, related to, throughout, amongst,
  go, going, goes, gone, come, look, looks, looking, perform, performs, performing, performance, running, sitting at, stuck at, at all, thing, things, stuff, team, teams, crew, crews, guys, data, info, details, records, receive, earn, happen, happening, occur, holding up, turn out, shaping up, after (being|we|they) (fix|fixed|verified)( it| them|), (sign|signs|evidence) (of|that), do you see, (giving|gives) (us|me)`,
];

/** Real words that the records know nothing of, listed so that none is taken for a typo. */
const FOREIGN: Entry = [
  `dollar(s|), spend(ing|), spent, yelp, google, sick, call(ed|) out, certificate(s|), serviced, sale(s|), sell, sold, revenue, profit(s|), cost(s|), labor, labour, payroll, wage(s|), pay, paid, price(s|), money, budget, $, €, £, inventory, supplier(s|), schedule(s|d|), shift(s|), hire(d|), fire(d|), quit, turnover, train(ed|ing), overtime, weather, review(s|), customer(s|), guests, complaint(s|), satisfaction, traffic, busiest, busy, food waste, wasted, health (department|inspector|inspection),
  predict(ion|), forecast, expect(ed|), likely, next, future, will, as of, need(s|), going to, may (be|have|need), median, percentile, deviation, variance, photo(s|), note(s|), comment(s|), password, email, phone, address, delete, send, assign, schedule, stole, lease, worth, state, plan, stop, start(ed|), store hours, (a|the|my|our) meeting, (do|done|doing) about, how to, (come |comes |came |)up to, in progress, the only, only (fail|fails|failed|happen|happens), first (and|vs|versus|to) (the |its |)(last|latest)`,
  "foreign",
];

/** How questions are put. A later entry takes a phrase from an earlier one. */
export const ASKING_WORDS = [
  FILLERS,
  FOREIGN,
  ...LINKS,
  ...PLACES,
  ...GROUPS,
  ...CHANGES,
  ...ORDERS,
  ...FIGURES,
  ...ASKS,
];
