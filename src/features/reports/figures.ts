import type { Selection } from "@/domain/reportRecords";
import { changeOf, type Compared } from "@/domain/reports/period";
import type { Ranking } from "@/domain/reports/ranking";
import { grouped, percentText } from "@/domain/wording";

/** A figure as it is shown. */
export interface Figure {
  label: string;
  text: string;
  /** The text says why there is no figure. */
  absent?: boolean;
  /** It needs attention. */
  alarming?: boolean;
  note?: string;
  change?: { by: number | null; lowerIsBetter?: boolean; sizeText?: (size: number) => string };
  records?: Selection;
}

export interface Measure {
  label: string;
  text: (value: number) => string;
  whenAbsent?: string;
  lowerIsBetter?: boolean;
  sizeText?: (size: number) => string;
}

export function figureOf(
  { label, text, whenAbsent = "None", lowerIsBetter, sizeText }: Measure,
  value: Compared<number | null>,
  records: Selection,
): Figure {
  if (value.current === null) return { label, text: whenAbsent, absent: true };
  const change = { by: changeOf(value), lowerIsBetter, sizeText };
  return { label, text: text(value.current), change, records };
}

/** For what is known only as it stands now. */
export const standing = (current: number | null) => ({ current, before: null });

export const faults = (label: string): Measure => ({
  label,
  text: grouped,
  sizeText: grouped,
  lowerIsBetter: true,
});

export const share = (label: string, whenAbsent: string): Measure => ({
  label,
  text: percentText,
  whenAbsent,
});

export const RANKED: Record<Ranking, Measure & Pick<Selection, "show">> = {
  score: { ...share("Score", "Not inspected"), show: "inspections" },
  logsOnTime: { ...share("Logs on time", "None due"), show: "logsDue" },
  withinTarget: { ...share("Within target", "Not timed"), show: "timings" },
  overdueActions: { ...faults("Overdue actions"), show: "overdueActions" },
};

/** One of the four figures that stores are ranked by. */
export function rankedFigure(
  by: Ranking,
  value: Compared<number | null>,
  narrowed: Omit<Selection, "show"> = {},
): Figure {
  return {
    ...figureOf(RANKED[by], value, { show: RANKED[by].show, ...narrowed }),
    alarming: by === "overdueActions" && !!value.current,
  };
}
