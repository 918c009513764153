/** Both of a device's clocks at one moment. */
export interface ClockReading {
  /** The monotonic clock starts again at each launch. */
  launch: string;
  monotonic: number;
  /** How long the device has slept since the launch. The monotonic clock stands still meanwhile. */
  slept: number;
  wall: number;
}

/** The two clocks drift apart by less than this without any sleep. */
const DRIFT = 1000;

/** How much of a spell in the background the monotonic clock missed. */
export function sleepBetween(left: ClockReading, returned: ClockReading): number {
  const missed = returned.wall - left.wall - (returned.monotonic - left.monotonic);
  return missed > DRIFT ? missed : 0;
}

/** By the monotonic clock. Time spent asleep or killed is bridged by the wall clock, as an estimate. */
export function elapsedBetween(start: ClockReading, end: ClockReading) {
  if (start.launch !== end.launch) return { elapsedMs: end.wall - start.wall, estimated: true };
  const slept = end.slept - start.slept;
  return { elapsedMs: end.monotonic - start.monotonic + slept, estimated: slept > 0 };
}
