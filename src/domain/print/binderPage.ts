import { BINDER_PART_NAMES, entriesIn, type Binder } from "../binder/binder";
import {
  caveatsOf,
  completenessText,
  correctionText,
  dayHeading,
  emptyDayText,
  entryTime,
  followUpLines,
  periodText,
  type NameOf,
} from "../binder/binderText";
import type { BinderEntry } from "../binder/entry";
import { storeTimeText, zoneAt } from "../storeZone";
import { html } from "./html";
import { pill, printedPage, quiet, section, table } from "./page";

interface BinderFile {
  binder: Binder;
  organisationName: string;
  nameOf: NameOf;
}

/** Only a table's first column wraps, and a cooling batch's limit is a sentence. */
const fitsColumn = ({ limit }: BinderEntry) => (limit?.length ?? 0) <= 24;

/** The binder on paper: how complete it is, each flag with its follow-up, then every day. */
export function binderPage({ binder, organisationName, nameOf }: BinderFile, now: number) {
  const { store, coverage, range } = binder;
  const moment = (at: number) => storeTimeText(store, at, "MMM D, YYYY HH:mm");
  const verdictOf = ({ verdict }: BinderEntry) => pill(verdict.label, verdict.tone);
  const author = ({ userId }: BinderEntry) => userId && nameOf(userId);
  const corrections = (entry: BinderEntry) =>
    entry.corrections.map(
      (each) =>
        html`<p class="quiet">Was <s>${each.was}</s>, ${correctionText(binder, each, nameOf)}</p>`,
    );

  const flagCard = (entry: BinderEntry) =>
    html`<div class="card">
      <div class="row">
        <h3 class="grow">${entry.title}${entry.value && ` · ${entry.value}`}</h3>
        ${verdictOf(entry)}
      </div>
      ${quiet(
        [moment(entry.at), entry.limit && `Limit ${entry.limit}`, author(entry)]
          .filter(Boolean)
          .join(" · "),
      )}
      ${corrections(entry)} ${entry.notes.map((note) => html`<p>${note}</p>`)}
      <div class="inset">
        ${followUpLines(binder, entry, nameOf).map((line) => html`<p>${line}</p>`)}
      </div>
    </div>`;

  const row = (entry: BinderEntry) => [
    [
      html`<p>
        ${entry.title} <span class="quiet">${entry.userId && `· ${author(entry)}`}</span>
      </p>`,
      !fitsColumn(entry) && quiet(`Limit ${entry.limit}`),
      corrections(entry),
      (entry.actionIds.length > 0 ? ["Its follow-up is under Flags."] : entry.notes).map(quiet),
    ],
    entryTime(binder, entry),
    html`<b>${entry.value ?? "—"}</b>`,
    fitsColumn(entry) && entry.limit,
    verdictOf(entry),
  ];

  const flags = entriesIn(binder, "Flags");
  const counts = BINDER_PART_NAMES.map(
    (part) =>
      html`<div class="inset grow">
        <h3>${entriesIn(binder, part).length}</h3>
        ${quiet(part)}
      </div>`,
  );
  return printedPage({
    subject: `binder ${store.code} ${coverage.from} ${range.to}`,
    kicker: `${organisationName} · Food-safety record`,
    title: store.name,
    subtitle: `Store ${store.code} · ${periodText(binder)}`,
    body: [
      html`<p><b>${completenessText(binder)}</b></p>`,
      quiet(caveatsOf(binder).join(" ")),
      html`<div class="row">${counts}</div>`,
      section("Flags", flags.length > 0 ? flags.map(flagCard) : quiet("Nothing was flagged.")),
      binder.days.map(({ date, entries }) =>
        section(
          dayHeading(date),
          entries.length > 0
            ? table(["Record", "Time", "Value", "Limit", "Result"], entries.map(row))
            : quiet(emptyDayText(binder, date)),
        ),
      ),
      binder.forms.map(({ title, lines }) => section(title, lines.map(quiet))),
    ],
    footer: `Exported from Linewalk on ${moment(now)}. Times are the store’s (${zoneAt(store, now)}).`,
  });
}
