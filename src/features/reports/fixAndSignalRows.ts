import type { Selection } from "@/domain/reportRecords";
import { comparedIf, fixSubjectName, type ReportNames } from "@/domain/reportRows";
import { holdRatesByStore, holdRatesBySubject, type HoldRate } from "@/domain/reports/holdRates";
import { forBoth, type Compared } from "@/domain/reports/period";
import type { Report } from "@/domain/reports/report";
import { signalsByStore } from "@/domain/reports/signalCounts";
import { SIGNAL_KINDS, SIGNAL_NAMES } from "@/domain/trustSignals";
import { grouped } from "@/domain/wording";
import { faults, figureOf, share, type Figure } from "./figures";
import type { Row } from "./tables";

function holdFigures(rate: Compared<HoldRate>, narrowed: Omit<Selection, "show">): Figure[] {
  const { held, cameBack } = rate.current;
  const heldPct = forBoth(rate, (each) => each.heldPct);
  const returns = comparedIf(
    heldPct.before !== null,
    forBoth(rate, (each) => each.cameBack),
  );
  return [
    {
      ...figureOf(share("Held", "No verdict"), heldPct, { show: "fixes", ...narrowed }),
      note: `${grouped(held)} of ${grouped(held + cameBack)}`,
    },
    {
      ...figureOf(faults("Came back"), returns, { show: "fixesCameBack", ...narrowed }),
      alarming: cameBack > 0,
    },
  ];
}

export function storeFixRows(report: Report): Row[] {
  return holdRatesByStore(report).map(({ store: { id, name, code }, rate }) => ({
    id,
    title: name,
    detail: code,
    figures: holdFigures(rate, { at: id }),
  }));
}

export function subjectFixRows(report: Report, names: ReportNames): Row[] {
  return holdRatesBySubject(report).map((row) => ({
    id: `${row.kind} ${row.subject}`,
    title: fixSubjectName(row, names),
    detail: row.kind === "equipment" ? "Equipment" : undefined,
    figures: holdFigures(row.rate, { [row.kind]: row.subject }),
  }));
}

/** Counts alone, with no colour and no arrow: a signal is not a fault. */
export function signalRows(report: Report): Row[] {
  return signalsByStore(report).map(({ store: { id, name, code }, signals }) => ({
    id,
    title: name,
    detail: code,
    figures: SIGNAL_KINDS.map((show) =>
      figureOf(
        { label: SIGNAL_NAMES[show], text: grouped },
        { current: signals[show] || null, before: null },
        { show, at: id },
      ),
    ),
  }));
}
