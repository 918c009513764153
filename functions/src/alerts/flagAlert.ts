import { compact, difference, mapAsync, uniqBy } from "es-toolkit/array";
import type { Inspection } from "@/domain/inspection";
import type { Store } from "@/domain/store";
import { counted } from "@/domain/wording";
import { findInOrg, getInOrg } from "../platform/database";
import { findStoreManager } from "../stores/findStoreManager";
import { bullets, NOBODY, type Alert, type Letter } from "./alert";
import { markedRecords, momentText, untoldProblems, type Problem } from "./problems";

interface Finding extends Pick<Letter, "opens"> {
  store: Store;
  title: string;
  at: number;
  details: string[];
}

function flagFinding({ store, actions: [first, ...later] }: Problem): Finding {
  const note = first.history[0]?.note;
  const latest = later.at(-1);
  return {
    store,
    title: first.title,
    at: first.createdAt,
    details: compact([
      latest && `${counted(later.length, "more flag")} followed. The latest: ${latest.title}.`,
      note && `Noted at the time: ${note}`,
    ]),
    opens: latest
      ? { label: "Open the episode", path: `/readings/${first.sourceId}/episode` }
      : { label: "Open the action", path: `/actions/${first.id}` },
  };
}

async function failFinding(inspection: Inspection): Promise<Finding> {
  const { id, orgId, storeId, templateVersionId, failedItemIds } = inspection;
  const [store, { items }] = await Promise.all([
    getInOrg("stores", orgId, storeId),
    getInOrg("templateVersions", orgId, templateVersionId),
  ]);
  const failed = items.filter((item) => item.critical && failedItemIds?.includes(item.id));
  return {
    store,
    title: `Inspection with ${counted(failed.length, "critical fail")}`,
    at: inspection.submittedAt ?? inspection.startedAt,
    details: [`Failed: ${failed.map(({ text }) => text).join("; ")}`],
    opens: { label: "Open the inspection", path: `/inspections/${id}` },
  };
}

const sentencesOf = ({ store, title, at, details }: Finding) => [
  `${store.name}, ${momentText(store, at)}: ${title}.`,
  ...details,
];

function letterOf(findings: readonly Finding[]): Letter | undefined {
  const [first, second] = findings;
  if (!first) return undefined;
  const { store, title, opens } = first;
  if (!second) return { subject: `${store.name}: ${title}`, paragraphs: sentencesOf(first), opens };
  const stores = uniqBy(findings, (finding) => finding.store.id).length;
  const place = stores === 1 ? store.name : counted(stores, "store");
  return {
    subject: `${place}: ${counted(findings.length, "problem")} to look at`,
    paragraphs: bullets(findings.map((finding) => sentencesOf(finding).join(" "))),
    opens: { label: "Open the actions", path: "/actions" },
  };
}

/** Points at a flag's action, or at an inspection with a critical fail. */
export const flagAlert: Alert = {
  kind: "flag",

  async address(refId, org) {
    const record =
      (await findInOrg("actions", org.id, refId)) ??
      (await findInOrg("inspections", org.id, refId));
    const store = record && (await findInOrg("stores", org.id, record.storeId));
    return store ? { people: compact([await findStoreManager(store)]) } : NOBODY;
  },

  async write(occasion) {
    const actions = await markedRecords("actions", occasion);
    const inspections = await markedRecords("inspections", occasion);
    const { problems, standingIds } = await untoldProblems(occasion.person, "flag", actions);
    const fails = await mapAsync(inspections, failFinding);
    return {
      letter: letterOf([...problems.map(flagFinding), ...fails]),
      moot: difference(occasion.refIds, [...standingIds, ...inspections.map(({ id }) => id)]),
    };
  },
};
