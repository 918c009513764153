import { omit } from "es-toolkit/object";
import * as z from "zod/mini";
import { settingsAt, type Dated } from "../dated";
import { editOf } from "../edit";
import { serverCall } from "../serverCall";
import { toCelsius } from "../temperature";

export const CHECK_KINDS = [
  "poultry",
  "groundMeat",
  "reheating",
  "wholeCuts",
  "receiving",
] as const;
export const FOOD_KINDS = [...CHECK_KINDS, "cooling"] as const;
export type FoodKind = (typeof FOOD_KINDS)[number];

export const FOOD_KIND_NAMES: Record<FoodKind, string> = {
  poultry: "Poultry",
  groundMeat: "Ground meat",
  wholeCuts: "Fish and whole cuts",
  reheating: "Reheating",
  receiving: "Cold delivery",
  cooling: "Cooling",
};

const NOT_DEGREES = "Enter a temperature from 32 to 212 °F (0 to 100 °C).";
const NOT_MINUTES = "Enter whole minutes, from 10 to 720.";
const degrees = z.number(NOT_DEGREES).check(z.gte(0, NOT_DEGREES), z.lte(100, NOT_DEGREES));
const minutes = z.int(NOT_MINUTES).check(z.gte(10, NOT_MINUTES), z.lte(720, NOT_MINUTES));

/** Temperatures are in °C. Both times run from when the food was last at `coolFrom`. */
const limitsShape = {
  poultry: degrees,
  groundMeat: degrees,
  wholeCuts: degrees,
  reheating: degrees,
  receiving: degrees,
  coolFrom: degrees,
  coolFirst: degrees,
  firstMinutes: minutes,
  coolFinal: degrees,
  finalMinutes: minutes,
};

export const foodLimitsSchema = z.object(limitsShape).check(
  z.refine((limits) => limits.coolFirst < limits.coolFrom, {
    error: "This must be colder than where cooling starts.",
    path: ["coolFirst"],
  }),
  z.refine((limits) => limits.coolFinal < limits.coolFirst, {
    error: "This must be colder than the first stage.",
    path: ["coolFinal"],
  }),
  z.refine((limits) => limits.finalMinutes > limits.firstMinutes, {
    error: "This includes the first stage, so it must be longer.",
    path: ["finalMinutes"],
  }),
);
export type FoodLimits = z.infer<typeof foodLimitsSchema>;

/** Stored under the organisation's id, from its first change on. */
export type ChainFoodLimits = { id: string; orgId: string } & Dated<FoodLimits>;

export const FOOD_CODE_LIMITS: FoodLimits = {
  poultry: toCelsius(165, "F"),
  groundMeat: toCelsius(155, "F"),
  wholeCuts: toCelsius(145, "F"),
  reheating: toCelsius(165, "F"),
  receiving: toCelsius(41, "F"),
  coolFrom: toCelsius(135, "F"),
  coolFirst: toCelsius(70, "F"),
  firstMinutes: 120,
  coolFinal: toCelsius(41, "F"),
  finalMinutes: 360,
};

export const editFoodLimits = serverCall()(
  "editFoodLimits",
  "admin",
  z.object(editOf(limitsShape)),
);

export function foodLimitsAt(chain: ChainFoodLimits | null | undefined, at: number): FoodLimits {
  const inForce = chain && settingsAt(chain.history, at);
  return inForce ? omit(inForce, ["from"]) : FOOD_CODE_LIMITS;
}

export interface CoolingTerms {
  fromC: number;
  firstC: number;
  firstMinutes: number;
  finalMinutes: number;
  /** How long it had been cooling when its first reading was taken. */
  elapsedMinutes: number;
}

/** The limits that one check or batch is held to. */
export interface FoodTerms {
  kind: FoodKind;
  /** For a batch, where it must end up. */
  limitC: number;
  cooling: CoolingTerms | null;
}

export const mustBeCold = (kind: FoodKind) => kind === "receiving" || kind === "cooling";

export function termsFor(kind: FoodKind, limits: FoodLimits): FoodTerms {
  if (kind !== "cooling") return { kind, limitC: limits[kind], cooling: null };
  const { coolFrom: fromC, coolFirst: firstC, coolFinal, firstMinutes, finalMinutes } = limits;
  const cooling = { fromC, firstC, firstMinutes, finalMinutes, elapsedMinutes: 0 };
  return { kind, limitC: coolFinal, cooling };
}

/** A phone may hold stale limits, so food must pass both those it names and those in force. */
export function stricterTerms({ kind, limitC, cooling }: FoodTerms, limits: FoodLimits): FoodTerms {
  return {
    kind,
    limitC: (mustBeCold(kind) ? Math.min : Math.max)(limitC, termsFor(kind, limits).limitC),
    cooling: cooling && {
      fromC: Math.max(cooling.fromC, limits.coolFrom),
      firstC: Math.min(cooling.firstC, limits.coolFirst),
      firstMinutes: Math.min(cooling.firstMinutes, limits.firstMinutes),
      finalMinutes: Math.min(cooling.finalMinutes, limits.finalMinutes),
      elapsedMinutes: cooling.elapsedMinutes,
    },
  };
}
