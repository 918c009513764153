import { Declined, notFollowed } from "../declined";

const COMMANDS = [
  /^(?:so |please |(?:can|could|would) you )*(?:close|mark|create|raise|complete|finish|acknowledge|verify|assign|reassign|reopen|add|delete|set|change|lower|log|record|open|run|start|make) (?:an?|the|all|my|it|them|that|this|those)\b(?! numbers)/,
  /^(?:please|(?:can|could|would) you) (?:close|mark|create|raise|complete|acknowledge)\b/,
  /^(?:please )?(?:do an? |(?:tell|give) (?!me |us ).+ to )/,
];

const DEFINITIONS = [
  /^what (?:is an? |counts? as |makes an? )/,
  /^what is (?:on|in) (?:the|our) (?:\w+ )?(?:checklist|inspection)$/,
  /^what (?:is|gets?|got|was|keeps) (?!left )(?:\w+ ){1,2}(?:on|from) .*\bchecklists?\b/,
  /^(?:what|which) (?:are the critical items|items are critical)$/,
  /\bneeds? (?:for|to (?:get(?! back| up)|pass|score))\b/,
];

/** No query answers these, and their words would each be read as part of one that does not. */
const BEYOND_REACH = [
  /\bgap .*\b(?:closing|narrowing|widening)$/,
  /^where (?:does|do|did) .* (?:beat|outperform)\b/,
  /\bdo(?:ing)? (?:right|well|differently) \w+ (?:the others?|the rest|everyone else)\b/,
  /\bby what percent|\b(?:sort|sorted|figured?|work|worked) out\b/,
  /\b(?:did|does|has) the (?:worst|best) 1 \w/,
];

/** Commands and definitions use the same words as questions about the records. */
export function refuseOtherRequests(text: string): void {
  if (BEYOND_REACH.some((pattern) => pattern.test(text))) notFollowed();
  if (COMMANDS.some((pattern) => pattern.test(text)))
    throw new Declined("I can’t answer that: I only read the records, and change nothing.");
  if (DEFINITIONS.some((pattern) => pattern.test(text)))
    throw new Declined(
      "I can’t answer that: I know what your stores recorded, and not the rules or a checklist’s lines.",
    );
}
