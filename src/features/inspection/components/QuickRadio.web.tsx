import type { QuickRadioProps } from "./QuickRadio.types";

/** On the web a Pressable renders again for hover, press, focus and blur, and as a radio ignores Space. */
export function QuickRadio({ label, chosen, onPress, ...rest }: QuickRadioProps) {
  return (
    <button role="radio" aria-label={label} aria-checked={chosen} onClick={onPress} {...rest} />
  );
}
