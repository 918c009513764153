import { plainTapHandlers } from "@/lib/plainTap";
import type { QuickRadioProps } from "./QuickRadio.types";

/** On the web a Pressable renders again for hover, press, focus and blur, and as a radio ignores Space. */
export function QuickRadio({ label, chosen, onPress, children, ...look }: QuickRadioProps) {
  return (
    <button
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      className={`select-none font-system ${look.className} ${look.textClassName}`}
      {...plainTapHandlers(onPress)}
    >
      {children}
    </button>
  );
}
