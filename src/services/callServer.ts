import { httpsCallable } from "firebase/functions";
import type * as z from "zod/mini";
import type { ServerCall } from "@/domain/serverCall";
import { backend } from "@/lib/backend";
import { within } from "@/lib/deadline";
import { closeAccount, refreshToken } from "./accounts";
import { explain } from "./firebaseErrors";

const CALL_WAIT = 45_000;

/** A session that the server turns away even with a new token is over. */
async function afterFreshToken(cause: unknown): Promise<never> {
  const error = explain(cause);
  if (error.code === "signed-out") await closeAccount();
  throw error;
}

export async function callServer<Input extends z.ZodMiniType, Output>(
  { name }: ServerCall<Input, Output>,
  input: z.input<Input>,
): Promise<Output> {
  const send = () =>
    within(CALL_WAIT, httpsCallable<unknown, Output>(backend().functions, "api")({ name, input }));
  const reply = await send().catch(async (cause: unknown) => {
    const error = explain(cause);
    if (error.code !== "signed-out") throw error;
    await refreshToken();
    return send().catch(afterFreshToken);
  });
  return reply.data;
}
