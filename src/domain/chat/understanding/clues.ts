import { notFollowed } from "../declined";
import { dimensionsOf, type Dimension } from "../query";
import {
  HINTS,
  isOf,
  type Families,
  type Mark,
  type Meaning,
  type SaidState,
} from "../reading/meaning";

/** What need not be used. */
const TONE: Mark[] = [
  ...HINTS,
  "ask:what",
  "ask:which",
  "ask:whether",
  "ask:how",
  "refer:place",
  "refer:person",
  "refer:records",
  "refer:thing",
];

/**
 * A question's meaning, and a tally of what has been used. Whatever shapes the query is taken, and
 * a question with anything left over is declined.
 */
export class Clues {
  readonly meaning: Meaning;
  private readonly taken = new Set<Mark | "most" | "bounds" | "periods">(TONE);

  constructor(meaning: Meaning) {
    this.meaning = meaning;
  }

  has(...marks: Mark[]): boolean {
    return marks.some((mark) => this.meaning.marks.includes(mark));
  }

  take(...marks: Mark[]): boolean {
    for (const mark of marks) this.taken.add(mark);
    return this.has(...marks);
  }

  all<Family extends keyof Families>(family: Family): Families[Family][] {
    const marks = this.meaning.marks.filter((mark) => isOf(mark, family));
    return marks.map((mark) => mark.slice(family.length + 1) as Families[Family]);
  }

  hasAny(...families: (keyof Families)[]): boolean {
    return families.some((family) => this.all(family).length > 0);
  }

  takeAll<Family extends keyof Families>(family: Family): Families[Family][] {
    this.take(...this.meaning.marks.filter((mark) => isOf(mark, family)));
    return this.all(family);
  }

  takePart<Part extends "most" | "bounds" | "periods">(part: Part): Meaning[Part] {
    this.taken.add(part);
    return this.meaning[part];
  }

  says(...states: SaidState[]): boolean {
    return this.meaning.conditions.some(({ state }) => states.includes(state));
  }

  /** Every dimension that is named, left out or grouped by. */
  dimensions(): Dimension[] {
    const { facets, except } = this.meaning;
    return [...dimensionsOf(facets), ...dimensionsOf(except), ...this.all("by")];
  }

  touches(...dimensions: Dimension[]): boolean {
    return this.dimensions().some((dimension) => dimensions.includes(dimension));
  }

  /** The dimensions of which several things are named, to be set side by side. */
  contrasts(): Dimension[] {
    const { facets } = this.meaning;
    return dimensionsOf(facets).filter(
      (each) => each !== "grade" && (facets[each]?.length ?? 0) > 1,
    );
  }

  requireAllUsed(): void {
    const { marks, most, bounds, periods } = this.meaning;
    const unused =
      marks.some((mark) => !this.taken.has(mark)) ||
      (most !== undefined && !this.taken.has("most")) ||
      (bounds.length > 0 && !this.taken.has("bounds")) ||
      (periods.length > 0 && !this.taken.has("periods"));
    if (unused) notFollowed();
  }
}
