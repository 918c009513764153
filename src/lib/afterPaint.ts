/** Runs work once the current change is on its way to the screen. A phone draws on another thread. */
export function afterPaint(work: () => void): void {
  setTimeout(work);
}
