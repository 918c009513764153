import { AppError } from "../errors";
import { LIMITS } from "../limits";
import { grouped } from "../wording";

export interface ExportProgress {
  done: number;
  total: number;
  unit: "records" | "photos";
}

/** Throws once the export has been cancelled, so that the work goes no further. */
export type ReportProgress = (progress: ExportProgress) => void;

const CAPS = {
  records: { most: LIMITS.exportRecords, advice: "Choose fewer days or stores." },
  photos: { most: LIMITS.exportPhotos, advice: "Export its answers as CSV instead." },
};

export function requireExportSize(total: number, unit: ExportProgress["unit"]): void {
  const { most, advice } = CAPS[unit];
  if (total <= most) return;
  throw new AppError("over-limit", {
    message: `An export holds up to ${grouped(most)} ${unit}, and this has more. ${advice}`,
  });
}
