/** "up 4.1 points on", "level with": to be followed by what it is compared with. */
export function movementText(change: number): string {
  if (change === 0) return "level with";
  return `${change > 0 ? "up" : "down"} ${Math.abs(change).toFixed(1)} points on`;
}
