import type { PrintedPage } from "@/domain/print/page";

export interface Printer {
  /** A PDF in the share sheet on a phone. In a browser, the print dialog, which can save one. */
  sharePdf(page: PrintedPage): Promise<void>;
}
