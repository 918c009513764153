import { randomUUID } from "expo-crypto";

export const randomId = (): string => randomUUID();

/** The rules let a person write only ids that begin with their own. */
export const authoredId = (userId: string): string => `${userId}_${randomId()}`;
