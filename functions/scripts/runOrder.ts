import { parseArgs } from "node:util";
import { mapValues } from "es-toolkit/object";
import { initializeApp } from "firebase-admin/app";
import * as z from "zod/mini";
import { emailField, idField, parseInput } from "@/domain/fields";
import { list, records } from "../src/platform/database";

const TARGET = {
  project: z.string("Give the Firebase project's id as --project."),
  org: z.union([emailField, idField], "Give the organisation's id, or a member's email, as --org."),
};

interface Target {
  orgId: string;
  /** What the operator gave as --org. */
  named: string;
  now: number;
}

/** Runs an operator's command on the organisation that --project and --org name. */
export async function runOrder<Options extends z.core.$ZodShape>(
  usage: string,
  options: Options,
  carryOut: (order: z.output<z.ZodMiniObject<Options>>, target: Target) => Promise<void>,
): Promise<void> {
  try {
    const flags = mapValues({ ...TARGET, ...(options as object) }, () => ({
      type: "string" as const,
    }));
    const { values } = parseArgs({ options: flags });
    const { project, org: named } = parseInput(z.object(TARGET), values);
    const order = parseInput(z.object(options) as z.ZodMiniObject<Options>, values);
    initializeApp({ projectId: project });
    const [member] = await list(records("users").where("email", "==", named).limit(1));
    await carryOut(order, { orgId: member?.orgId ?? named, named, now: Date.now() });
  } catch (error) {
    console.error(`${(error as Error).message}\nUsage: ${usage}`);
    process.exitCode = 1;
  }
}
