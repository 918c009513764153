import { hash } from "node:crypto";

export type Dice = ReturnType<typeof diceFor>;

/** The same key always gives the same throws, so a change to one story leaves the others alone. */
export function diceFor(...key: (string | number)[]) {
  const seed = key.join("/");
  let thrown = 0;
  const next = () => parseInt(hash("sha1", `${seed}/${thrown++}`).slice(0, 8), 16) / 2 ** 32;
  return {
    between: (low: number, high: number) => low + next() * (high - low),
    whole: (low: number, high: number) => Math.round(low + next() * (high - low)),
    chance: (odds: number) => next() < odds,
    pick: <Option>(options: readonly Option[]) =>
      options[Math.floor(next() * options.length)] as Option,
  };
}
