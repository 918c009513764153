import { groupBy } from "es-toolkit/array";
import type { FactSection } from "../../coach/fact";
import { data, link, person, say, strong } from "../../coach/phrase";
import { ROLE_NAMES, storeManager } from "../../people";
import type { Store } from "../../store";
import { limitsText } from "../../temperature";
import { LANE_NAMES, secondsText } from "../../timing";
import { counted } from "../../wording";
import { allows, type Facets, type Scope, type StoreQuery } from "../query";
import { listOfFirst, paragraph, type Answer } from "./answer";
import type { Desk } from "./desk";
import { remark } from "./figureText";
import { namesOf } from "./labels";

const storeLink = ({ id, name }: Store) => link(data(name), `/stores/${id}`);

function storesOf(query: Scope, desk: Desk): FactSection[] {
  const { people } = desk.sources;
  const named = query.facets.person?.flat();
  const theirs = people.filter(({ id }) => named?.includes(id));
  const stores = desk
    .storesIn(query)
    .filter(
      ({ id, archived }) =>
        !archived &&
        theirs.every(({ role, storeIds }) => role === "admin" || storeIds.includes(id)),
    );
  const daysText = ({ closedWeekdays }: Store) =>
    closedWeekdays.length > 0
      ? say`, closed on ${namesOf("weekday", closedWeekdays.map(String), query, desk)}`
      : ", open every day of the week";
  function storeFact(store: Store) {
    const manager = storeManager(store, people);
    return remark(
      say`${storeLink(store)} (${data(store.code)})${manager ? say`, managed by ${person(manager.id)}` : ""}${daysText(store)}`,
      [store.id],
    );
  }
  const whose = named ? say` for ${namesOf("person", named, query, desk)}` : "";
  const count =
    !query.facets.store || named
      ? remark(say`${strong(counted(stores.length, "active store"))}${whose}.`)
      : null;
  return [paragraph(count), ...listOfFirst(stores, storeFact)];
}

function staffOf(query: Extract<StoreQuery, { form: "staff" }>, desk: Desk): FactSection[] {
  const storeIds = new Set(desk.idsIn(query));
  const staff = desk.sources.people.filter(
    ({ role, disabled, storeIds: theirs }) =>
      !disabled &&
      (query.role ?? role) === role &&
      (role === "admin" ? !query.facets.store : theirs.some((id) => storeIds.has(id))),
  );
  return [
    paragraph(
      remark(
        say`${strong(query.role ? counted(staff.length, query.role) : counted(staff.length, "person", "people"))} in Linewalk.`,
      ),
    ),
    ...listOfFirst(staff, ({ id, role }) => remark(say`${person(id)}, ${ROLE_NAMES[role]}`, [id])),
  ];
}

async function limitsOf(query: Scope, desk: Desk): Promise<FactSection[]> {
  const pieces = (await desk.equipment(query)).filter(
    ({ name, archived }) => !archived && allows(query, "equipment", name),
  );
  const facts = Object.values(
    groupBy(pieces, ({ name, minC, maxC }) => `${minC} ${maxC} ${name}`),
  ).flatMap((alike) =>
    alike.slice(0, 1).map((piece) => {
      const where =
        alike.length > 1 ? counted(alike.length, "piece") : desk.storeName(piece.storeId);
      const limits = link(limitsText(piece, desk.sources.unit), `/history/${piece.id}`);
      return remark(
        say`${data(piece.name)} (${where}): ${limits}`,
        alike.map(({ id }) => id),
      );
    }),
  );
  return [
    paragraph(remark([facts.length > 0 ? "The safe range:" : "There is no such equipment."])),
    ...listOfFirst(facts, (fact) => fact),
  ];
}

async function targetsOf(query: Scope, desk: Desk): Promise<FactSection[]> {
  const targets = (await desk.sources.targets()).filter(({ lane }) => allows(query, "lane", lane));
  return listOfFirst(targets, ({ id, lane, targetSeconds }) =>
    remark(
      say`${LANE_NAMES[lane]} target: ${strong(secondsText(targetSeconds))} (${counted(targetSeconds, "second")})`,
      [id],
    ),
  );
}

function managerFocus(query: Scope, desk: Desk): Facets {
  const [store, another] = desk.storesIn(query);
  const manager = store && !another && storeManager(store, desk.sources.people);
  return manager ? { person: [[manager.id]] } : {};
}

/** How the chain is set up now: its stores, people, limits and targets. */
export async function setUpAnswer(query: StoreQuery, desk: Desk): Promise<Answer> {
  if (query.form === "staff") return { ranges: [], sections: staffOf(query, desk) };
  if (query.form === "limits") return { ranges: [], sections: await limitsOf(query, desk) };
  if (query.form === "targets") return { ranges: [], sections: await targetsOf(query, desk) };
  return { ranges: [], sections: storesOf(query, desk), focus: managerFocus(query, desk) };
}
