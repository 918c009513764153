import { groupBy, uniq } from "es-toolkit/array";
import type { Action } from "../../action";
import type { Equipment } from "../../equipment";
import type { ChatSources } from "../chatSources";
import type { Dimension } from "../query";
import { COMMON_WORDS, LEXICON, type Phrases } from "./lexicon";
import type { Match, Tag } from "./meaning";
import { EQUIPMENT_NICKNAMES, ITEM_NICKNAMES, STREET_WORDS } from "./nicknames";
import { phrasesOf, wordsOf } from "./words";

const MOST_TITLES = 500;

type Naming = { phrase: string; facet: Dimension; id: string; inFull?: boolean };

const isTelling = (word: string) =>
  !LEXICON.has(word) && !STREET_WORDS.has(word) && /^\p{L}{3}/u.test(word);

const isOwnWord = (word: string) => isTelling(word) && !COMMON_WORDS.has(word);

/** A name in full, and every run of its words that could stand for it. */
function namings(facet: Dimension, id: string, name: string, tells = isTelling): Naming[] {
  const words = wordsOf(name);
  return words
    .flatMap((_, from) => words.slice(from).map((__, more) => words.slice(from, from + more + 1)))
    .filter((run) => run.length === words.length || run.some(tells))
    .map((run) => ({ phrase: run.join(" "), facet, id, inFull: run.length === words.length }));
}

function tagOf(facet: Dimension, ids: string[]): Tag {
  return ids.length === 1 ? { facet, values: ids } : { unsure: facet, values: ids };
}

function indexed(all: Naming[]): Phrases {
  // The space keeps a name such as "constructor" clear of an object's own members.
  const alike = Object.values(groupBy(all, ({ phrase }) => ` ${phrase}`));
  return new Map(
    alike.flatMap((found) => {
      const meant = found.some(({ inFull }) => inFull)
        ? found.filter(({ inFull }) => inFull)
        : found;
      return meant.slice(0, 1).map(({ phrase, facet }) => {
        const ids = uniq(meant.filter((each) => each.facet === facet).map(({ id }) => id));
        const isOneKind = meant.every((each) => each.facet === facet);
        return [phrase, [isOneKind ? tagOf(facet, ids) : { unsure: facet, values: ids }]];
      });
    }),
  );
}

/** "The Chicago stores" can only be those that keep Chicago's time. */
function zoneNames(stores: ChatSources["stores"]): [string, Tag[]][] {
  const zones = Object.entries(groupBy(stores, ({ timezone }) => timezone));
  return zones.flatMap(([zone, inZone]) => {
    const city = wordsOf(zone.replace(/.*\//, "")).join(" ");
    const tags: Tag[] = ["byZone", { facet: "store", values: inZone.map(({ id }) => id) }];
    const phrases = zones.length > 1 ? phrasesOf(`${city}( timezone| time zone|)`) : [];
    return phrases.map((phrase): [string, Tag[]] => [phrase, tags]);
  });
}

export function storeAndPeopleNames({ org, stores, people }: ChatSources): Phrases {
  const ofStores = stores.flatMap(({ id, name, code }) => {
    const typed = wordsOf(code).join(" ");
    const short = typed.replace(/^0+(?=.)/, "");
    const bare = [typed, short].filter((each) => each.length > 2 && !COMMON_WORDS.has(each));
    const codes = [
      ...bare,
      ...phrasesOf(`(store|location|number|store number) (${typed}|${short})`),
    ];
    const landmarks = wordsOf(name).filter((word) => /^(plaza|square|mall)$/.test(word));
    return [
      ...namings("store", id, name),
      ...[...codes, ...landmarks.map((word) => `the ${word}`), wordsOf(name).join("")].map(
        (phrase): Naming => ({
          phrase,
          facet: "store",
          id,
        }),
      ),
    ];
  });
  const ofPeople = people.flatMap(({ id, displayName }) => {
    const [firstName] = wordsOf(displayName);
    return namings(
      "person",
      id,
      displayName,
      (word) => isTelling(word) || (word === firstName && word.length > 1 && word !== "the"),
    );
  });
  const chainName = wordsOf(org.name);
  const ofChain: [string, Tag[]][] = chainName.some(isTelling)
    ? [[chainName.join(" "), ["chain"]]]
    : [];
  const here: [string, Tag[]] = ["here", stores.length > 1 ? ["refer:place"] : []];
  return new Map([here, ...zoneNames(stores), ...ofChain, ...indexed([...ofStores, ...ofPeople])]);
}

/** Equipment goes by its name, which stands for that piece in every store. */
export function equipmentNames(equipment: readonly Equipment[]): Phrases {
  const names = uniq(equipment.map(({ name }) => name));
  const ofKinds = EQUIPMENT_NICKNAMES.flatMap(([nicknames, pattern]) => {
    const values = names.filter((name) => pattern.test(name));
    const tags: Tag[] = [values.length > 0 ? { facet: "equipment", values } : "foreign"];
    return phrasesOf(nicknames).map((phrase) => [phrase, tags] as const);
  });
  const named = names.flatMap((name) => namings("equipment", name, name, isOwnWord));
  return new Map([...indexed(named), ...ofKinds]);
}

/** Food is named freely, so "gravy" stands for every food with that word in its name. */
export function dishNames(foods: readonly string[]): Phrases {
  const runs = uniq(foods).flatMap((food) => namings("dish", food, food, isOwnWord));
  return new Map(runs.map(({ phrase }) => [phrase, [{ facet: "dish", values: [phrase] }]]));
}

/** An action raised by hand goes by the words of its title, whose first is a verb: "was it replaced?" */
export function titleNames(actions: readonly Action[]): Phrases {
  const titles = actions.flatMap(({ sourceType, title }) => (sourceType === "manual" ? title : []));
  return new Map(
    uniq(titles)
      .slice(0, MOST_TITLES)
      .flatMap((title): [string, Tag[]][] => {
        const [verb = "", ...rest] = wordsOf(title);
        const runs = namings("title", title, rest.join(" "), isOwnWord).filter(({ phrase }) =>
          phrase.split(" ").every((word) => !LEXICON.has(word)),
        );
        return [
          ...(isOwnWord(verb) ? [verb.replace(/e?$/, "ed")] : []).map((done): [string, Tag[]] => [
            done,
            ["titleVerb"],
          ]),
          ...runs.map(({ phrase }): [string, Tag[]] => [
            phrase,
            [{ facet: "title", values: [phrase] }],
          ]),
        ];
      }),
  );
}

export function itemNicknames({ items }: ChatSources): Phrases {
  return indexed(
    Object.entries(ITEM_NICKNAMES)
      .filter(([id]) => items.some((item) => item.id === id))
      .flatMap(([id, nicknames]) =>
        phrasesOf(nicknames).map((phrase) => ({ phrase, facet: "item", id })),
      ),
  );
}

export type ItemWords = { id: string; words: string[] };

/** So long a run is a quotation, even if each of its words is a common one. */
const QUOTATION = 6;

/** The item whose text these words quote. */
export function quotedItemAt(words: readonly string[], items: readonly ItemWords[]): Match | null {
  const stem = (word?: string) => word?.replace(/(?<=...)s$/, "");
  const quoted = items.map(({ id, words: text }) => {
    const lengths = text.map((_, from) => {
      const differs = words.findIndex((word, at) => stem(word) !== stem(text[from + at]));
      return differs < 0 ? words.length : differs;
    });
    return { id, length: Math.max(0, ...lengths) };
  });
  const length = Math.max(0, ...quoted.map((each) => each.length));
  if (!words.slice(0, length).some(isOwnWord) && length < QUOTATION) return null;
  const ids = quoted.filter((each) => each.length === length).map(({ id }) => id);
  return { length, tags: [tagOf("item", ids), "quoted"] };
}
