import { noop } from "es-toolkit/function";

/** Calls that take effect in order, each when the schedule says. Dropping it is a kill mid-await. */
export function createLane() {
  const lane = {
    steps: [],
    hung: false,
    enter: (effect) =>
      new Promise((resolve, reject) => {
        lane.steps.push(() => Promise.resolve().then(effect).then(resolve, reject));
      }),
  };
  return lane;
}

/** The effect and the news of it are separate steps, so anything can happen in between. */
export const roundTrip = (out, back, effect) => out.enter(effect).finally(() => back.enter(noop));

/** Timers that run out only as the schedule lets time pass, and then wait their turn in the lane. */
export function createTimers(lane) {
  const running = new Set();
  function countDown(timer, ms) {
    timer.left -= ms;
    if (timer.left <= 0) void lane.enter(() => void (running.delete(timer) && timer.work()));
  }
  return {
    setTimeout(work, left = 0) {
      const timer = { work, left };
      running.add(timer);
      countDown(timer, 0);
      return timer;
    },
    clearTimeout: (timer) => running.delete(timer),
    pass: (ms) => running.forEach((timer) => countDown(timer, ms)),
  };
}
