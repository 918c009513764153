import type { QuickTextProps } from "./QuickText.types";

/** Its box is sized by unseen text, so a change lays out that box alone and not the whole page. */
export function QuickText({ widest, className, testID, children }: QuickTextProps) {
  return (
    <div
      data-widest={widest}
      className={`relative whitespace-nowrap font-system before:invisible before:content-[attr(data-widest)] ${className}`}
    >
      <div data-testid={testID} className="absolute inset-0 [contain:size_layout]">
        {children}
      </div>
    </div>
  );
}
