import { AppState } from "react-native";
import { sleepBetween, type ClockReading } from "@/domain/stopwatch";
import { randomId } from "./ids";

let launch = "";
let slept = 0;
let left: ClockReading | null = null;

export function readClocks(): ClockReading {
  return { launch, slept, monotonic: performance.now(), wall: Date.now() };
}

/** Starts counting sleep. Only time away from the app counts, so setting the clock changes nothing. */
export function watchClocks(): () => void {
  launch = randomId();
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active" && left) slept += sleepBetween(left, readClocks());
    left = state === "active" ? null : (left ?? readClocks());
  });
  return () => subscription.remove();
}
