/** Turns of phrase whose words would each be read as something else. */
const REPHRASINGS: [RegExp, string][] = [
  [/\bthis (morning|afternoon|evening)\b/g, "today $1"],
  [
    /^(?:if )?(?:i|we) (?:(?:only|just|can|could|have time|to|for|visit|get|go|see) )+1 (?:store|location|visit)(?: \w+day| tomorrow| \w+ week)? (?:which(?: 1| store)?|where|who) /,
    "which store ",
  ],
  [/^(which store should) (?:it be|i (?:pick|choose|go to))$/, "$1 i visit"],
  [/^(how long (?:was|were|has|have) .*) down\b/, "$1 out of range"],
  [/^(in which (?:category|area)) (?:the )?most$/, "$1"],
  [/\btonight\b/g, "today night"],
  [/\blast night\b/g, "yesterday night"],
  [
    /^(ok|okay|well|great|good(?! morning)|cool(?! down)|alright|right(?! now)|now|first(?= wh| how| show| tell))\b(?= .)/,
    "so",
  ],
  [/\b(a|my) quick\b/g, "a"],
  [/\b(more|less|fewer|better|worse|higher|lower|faster|slower) then\b/g, "$1 than"],
  [
    /\b(drop|dropped|fall|fell|fallen|dip|dipped|rise|rose|climbed) (below|under|above|over)\b/g,
    "went $2",
  ],
  [
    /\b(is|are|was|were|go|goes|going|went|ran|run|running) over (?=-?\d|the (last|past|weekend)|time)/g,
    "$1 just over ",
  ],
  [
    /\b(over|above|within|under|on) (?:the |our |their |its )?(drive through|window|kitchen|speed)(?: time)? (target|goal)\b/g,
    "$2 $1 $3",
  ],
  [
    /\b(dragging|dragged|pulling|pulled|bringing|brought|holding) (.+) (down|back)\b/g,
    "hurting $2",
  ],
  [/^what (?:is|was) slowing (.+) down\b/, "why speed $1"],
  [
    /\bwho (?=(?:was|were|got|gets|has|have|is)(?: not)?(?: been)? (?:last )?(?:inspected|audited|visited)\b)(?!(?:has|have) (?:inspected|audited|visited))/,
    "which store ",
  ],
  [/\bthings\b(?=.* fail)/, "items"],
  [/\b(lose|loses|losing|lost) (?:the )?most points\b/, "most $1 points"],
  [/\b(?:customers|guests|people) (wait|waiting)\b/, "$1"],
  [/\b(break|broken) (.+) down\b/g, "split $2"],
  [
    /\b(what|how) (should|can|could|must) (?!i |we |you )(.+?) (do to improve|do better|do|improve)\b/g,
    "advice $3",
  ],
  [
    /^(?:what|where) (?:should|must|does) (?!i |we |you |they )(.+?) (?:need to )?(?:fix|tackle|address|work on|focus on|focus|prioriti[sz]e)(?: first| next)?\b/,
    "advice $1",
  ],
  [
    /^how (?:to|(?:do|can|could|should) (?:i|we)) (?:fix|improve|reduce|cut|lower|raise|stop|speed up|help)\b/,
    "advice",
  ],
  [/^how (?:can|could|should) (.+) (?:fix|reduce|speed up)\b/, "advice $1"],
  // Any other "how do I" asks how the app works, or for a plan.
  [
    /^how (?:do i|do we|can|could|should)\b(?! (?:compare|rank|stack|look|stand|score|do (?:on|at|in))\b)/,
    "how to",
  ],
  [/\bkeeping up (?:with|on) (?:his |her |their |its )?(?:corrective )?actions\b/, "open actions"],
  [/\b(should|can) (i|we) do to (improve|fix)\b/g, "$1 $2 $3"],
  [/\b(start|beginning) of the (week|month|quarter|year)\b/g, "$1 of this $2"],
  [
    /\bthis (week|month|quarter) (than|vs|versus|compared to|compared with) last$/,
    "this $1 $2 last $1",
  ],
  [/\bnext (week|month|quarter)\b/g, "for next $1"],
  [/\bchecklist (items?)\b(?=.* fail)/g, "$1"],
  [/\b(not|never) (?:been )?(?:do|doing)\b/g, "$1 done"],
  [
    /\b(top|best|worst|bottom|slowest|fastest|which) (\d+) (days|weeks|months)\b/g,
    "$1 $2 of the $3",
  ],
  [/^will\b/, "predict"],
  [/\bwho (?:is|are) the (managers?|gms?) (with|who|that)\b/, "which $1"],
  [
    /^(what (?:did|was|were) .*)\b(find|found|turn up|catch|get wrong|miss(?=.* (?:inspection|audit)))\b/,
    "$1 failed",
  ],
  [/\b(which|what) (stores?|locations?) (is|are) hurting\b/, "which $2 worst"],
  [/\b(got|get|gets|made it|went|go|goes) through\b/g, "got"],
  [/\bhow (hot|warm|high) (did|has) (.+) (get|gotten|go)\b/, "highest temperature $3"],
  [/\bhow (cold|low) (did|has) (.+) (get|gotten|go)\b/, "lowest temperature $3"],
  [/\b(close|closed|closes|closing) (.+) out\b(?! of)/, "closed $2"],
  [/\b(at|in) closing (?=things|issues)/, "$1 completing "],
  [
    /\b(beat|beats|beating) (the )?(drive through|window|kitchen) (target|goal)/,
    "$3 within target",
  ],
  [/\b(latest|most recent|slowest|fastest|worst|best|oldest|lowest|highest) 1\b/g, "$1"],
  [
    /^(?:no |nope |sorry |oops |wait )*(?:i meant?|i said|make that)\b|^(?:nope|oops)\b/,
    "what about",
  ],
  [/^(so )?(thanks|thank you|thx)$/, "help"],
  [
    /^what (?:is|does|did) (.+) (?:doing|do) (?:right|well|differently) (?:that|than|from) (.+?)(?: (?:is|does|did) not)?$/,
    "compare $1 and $2",
  ],
  [/\b(?:get|gets|getting|got) orders wrong\b/, "failing order accuracy"],
  [
    /^(did .+) (clos|open)e? (?:up )?(?:properly|correctly|(?=on time))/,
    "$1 finish $2ing checklist ",
  ],
  [
    /^who (clos|open)ed (?:up )?(?!.*\b(?:actions?|tasks?|issues?|most|fewest|least|out|any\w*|it|that|them|those)\b)(?=.*(?:day\b|\d))/,
    "who finished $1ing checklist ",
  ],
  [/^what (.+) (?:(?:doing|do|does) (?:well|right|best)|(?:good|best) at$)/, "strengths $1"],
  [
    /^what (.+) (?:(?:doing|do|does) (?:badly|poorly|worst|wrong)|(?:bad|worst) at$)/,
    "weaknesses $1",
  ],
  [
    /\b(?:fix|fixes|repairs?|actions)\b(.*?)(?<! hot| cold) (?:hold|holds|holding|stick|sticks|sticking|stuck)\b(?! rate)( up)?/,
    "fixes$1 held",
  ],
  [
    /\b(miss|missed|missing) (?:the|their|its|a) (cooling )?(?:limits?|deadlines?)\b(?<=(?:food|cooling|batch).*)/,
    "$2 failed",
  ],
  [/\bmore (better|worse|faster|slower|higher|lower)\b/, "$1"],
  [/\bmore (fast|slow|quick)\b(?= than)/, "$1er"],
  [/\bhow much (?=\w{3,}s\b)(?!does|less|progress)/, "how many "],
  [/^(.+) i meant?$/, "what about $1"],
  [/^(?:never mind|no wait)\b/, "what about"],
  // What was done is in notes, which are not read.
  [/^(what did (?:they|he|she) do|what was done)$/, "$1 about"],
  [/^is .+ the only (?:store|location|1) /, "which stores "],
  [/\blogs (?=(?:the )?(?:most|fewest|least) \w)/, "logged "],
  [/^what is the (?:1|first|main) thing (.+) should (?:fix|do|work on|focus on)/, "advice $1"],
  [/^(why .+) (?:so )?(?<!too |running )(warm|hot)$/, "$1 too $2"],
  [/\bthe (first|last) 1 \1$/, "the $1 1"],
  [/^(and|what about) the (second|third|fourth|fifth)$/, "$1 the $2 1"],
  [/\b((?:cooling|batches).*) in progress/, "$1 now"],
  [/^(?:why not|tell me more)$/, "why"],
  [/\b(?:stores?|locations?) (?:is|are) (?:passing|failing)$/, "$& now"],
  [/\bcool(?:ed)? (?:down )?(?:in time|properly)\b/, "cooling passed"],
  [
    /^what (?:did|has) (\w+(?: \w+)?) (?:do|done|log|logged) (today|yesterday|(?:this|last) \w+)$/,
    "summary logged $1 $2",
  ],
  [/\b(?:is|are) behind (?:that|this|it|those)$/, "hurting it"],
  [/\b(?:is|are) behind the\b/, "hurting the"],
  [/\b(closed?|resolved?) anything\b/, "$1 actions"],
  [/^who started (?=it$|that\b)/, "who logged "],
  [/^what should (?:i|we) (?:talk|speak) (?:to|with) (.+) about\b/, "advice $1"],
  [
    /^(why .+) (?:stuck (?:at|on)|keeps? getting|always|always gets?) (?:an? |grade )+[abcdf]$/,
    "$1 score",
  ],
  [
    /\b((?:do|done|miss|missed|skip|skipped|finish|finished) (?:.*\d [ap]m|(?:all )?(?:their|its))) temps\b/,
    "$1 checks",
  ],
  [/^what is left (?:unfinished |undone |to do )?on (.+ checklists?)$/, "which $1 left now"],
  [/\b(actions? .*for) (?:that|this)$/, "$1 it"],
  [/^(?:and|what about|how about) the rest of the day$/, "by daypart"],
  [/\b(?:for )?the rest of the day\b(?<=\b(?:due|left) .*)/, "today"],
  [/^(?:what|which) food was (?:it|that)$/, "which was it"],
  [/^(?:what|which) foods were (?:they|those)$/, "which were those"],
  [/^what is going (?:well|right)\b/, "strengths"],
  // The line about a store gives its closed days beside its manager.
  [/^is (\w+(?: \w+){0,2}) (?:open|closed) on (?:\w+days|weekends)$/, "who manages $1"],
  [/^tell me more about\b/, "what about"],
  [/ for (?:the|my|our|a) (?:\w+ ){0,2}(?:meeting|call|(?<=the )board)$/, ""],
  [/\b(?:the|that) (-?[\d.]+ degrees(?: [fc])?) (?=reading|temp)/, "exactly $1 "],
  [
    /\b(is|was|does|advice|fix|owns) (?:that\b(?! (?:store|location|restaurant|item|person|1|day|week|month|same))|this$)/,
    "$1 it",
  ],
];

export const rephrased = (text: string) =>
  REPHRASINGS.reduce((all, [from, to]) => all.replace(from, to), text);
