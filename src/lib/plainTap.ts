import type { TouchEvent } from "react";

// For the web build. Before its click, a browser plays a touch again as a mouse, with hit tests,
// hover styles and a move of focus, which together cost more than the answer itself. A touch that
// can only be a tap skips all that. Any other is left to the browser, which clicks or does not.

const LONGEST_TAP_MS = 300;
/** A touch this soon after a scroll may be stopping a fling. */
const SETTLE_MS = 100;

let scrolledAt = -Infinity;
let touch: { at: number; scrollsKnown: boolean } | null = null;

addEventListener("scroll", ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true });

function begin({ touches, timeStamp }: TouchEvent) {
  const begun = { at: timeStamp, scrollsKnown: false };
  touch = touches.length === 1 ? begun : null;
  // A fling runs on another thread, and a busy page hears of it only with its next frame.
  requestAnimationFrame(() => (begun.scrollsKnown = true));
}

function forget() {
  touch = null;
}

function endsPlainTap({ cancelable, touches, timeStamp }: TouchEvent): boolean {
  if (!touch?.scrollsKnown || !cancelable || touches.length > 0) return false;
  // The browser's own tap takes the focus from a field, which puts the keyboard away.
  if (document.activeElement?.matches("input, textarea")) return false;
  return timeStamp - touch.at < LONGEST_TAP_MS && touch.at - scrolledAt > SETTLE_MS;
}

/** A DOM button's handlers, which press it as the finger lifts, or else on its click. */
export function plainTapHandlers(press: () => void) {
  return {
    onTouchStart: begin,
    onTouchMove: forget,
    onTouchEnd(event: TouchEvent) {
      if (endsPlainTap(event)) {
        event.preventDefault();
        press();
      }
      forget();
    },
    onClick: press,
  };
}
