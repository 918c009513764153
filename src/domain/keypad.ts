export type Key =
  "0" | "1" | "2" | "3" | "4" | "5" | "6" | "7" | "8" | "9" | "." | "sign" | "erase";

/** The typed reading after a key. A key that would make it malformed does nothing. */
export function afterKey(typed: string, key: Key): string {
  if (key === "erase") return typed.slice(0, -1);
  if (key === "sign") return typed.startsWith("-") ? typed.slice(1) : `-${typed}`;
  const next = (typed + key).replace(/^(-?)\./, "$10.").replace(/^(-?)0(?=\d)/, "$1");
  return /^-?\d{1,3}(\.\d{0,2})?$/.test(next) ? next : typed;
}
