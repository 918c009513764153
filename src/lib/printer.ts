import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PAGE_MARGIN_POINTS as MARGIN } from "@/domain/print/pageStyle";
import type { Printer } from "./printer.types";

export const printer: Printer = {
  async sharePdf({ name, markup }) {
    // Android takes its margins from the page's style, and iOS from here.
    const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
    const { uri } = await printToFileAsync({ html: markup.toString(), margins });
    // expo-print gives the file a random name, which its recipient would see.
    const named = new File(Paths.cache, `${name}.pdf`);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
      dialogTitle: name,
    });
  },
};
