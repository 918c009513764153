import type { Printer } from "./printer.types";

const FRAME_ID = "linewalk-print";

// On the web, expo-print ignores its HTML and prints the app's own screen.
export const printer = {
  async sharePdf({ name, markup }) {
    // Some browsers return from print(), and say "afterprint", while they still need the frame.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement("iframe");
    Object.assign(frame, { id: FRAME_ID, title: name, inert: true, srcdoc: markup.toString() });
    // A frame that is not displayed prints blank in Firefox.
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    // Browsers name the PDF after the outer page.
    const { title } = document;
    document.title = name;
    frame.contentWindow?.print();
    document.title = title;
  },
} satisfies Printer;
