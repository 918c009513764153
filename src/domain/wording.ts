// One for all: a large chain's report words thousands of counts.
const numberFormat = new Intl.NumberFormat("en-US");

export function grouped(value: number): string {
  return numberFormat.format(value);
}

/** "1 store", "3 stores". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${grouped(count)} ${count === 1 ? one : many}`;
}

/** "20 min", "1 h 10 min", "3 days". */
export function durationText(ms: number): string {
  const minutes = Math.max(1, Math.round(Math.abs(ms) / 60_000));
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return counted(Math.floor(hours / 24), "day");
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

const collator = new Intl.Collator("en-US", { numeric: true, sensitivity: "base" });

/** Orders names as people expect: "Store 2" before "Store 10", whatever the case. */
export function compareNames(a: string, b: string): number {
  return collator.compare(a, b);
}

export function percentText(percent: number): string {
  return `${percent.toFixed(1)}%`;
}
