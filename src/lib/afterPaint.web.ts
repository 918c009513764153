/** A bare timer often fires before the browser's next frame, and would hold it up. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
