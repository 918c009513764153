import type { ReactNode } from "react";
import { Platform, Text as PlatformText, type TextProps } from "react-native";
import { LARGEST_TEXT } from "./theme";

/** Keeps "45 °F" on one line. A page does it by style, so that copied text has plain spaces. */
export function keepingUnits(text: string): ReactNode {
  // One that stands alone breaks only where it would otherwise spill out of its tile.
  if (!text.includes(" °") || text.split(" ").length === 2) return text;
  if (Platform.OS !== "web") return text.replaceAll(" °", "\u00a0°");
  return text.split(/([\d.−–]{1,12} °[CF])/).map((part, index) =>
    index % 2 ? (
      <span key={index} className="whitespace-nowrap">
        {part}
      </span>
    ) : (
      part
    ),
  );
}

export function Text({ children, ...props }: TextProps) {
  return (
    <PlatformText maxFontSizeMultiplier={LARGEST_TEXT} {...props}>
      {typeof children === "string" ? keepingUnits(children) : children}
    </PlatformText>
  );
}
