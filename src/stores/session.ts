import { isEqual } from "es-toolkit/predicate";
import { AppError, toAppError } from "@/domain/errors";
import type { User } from "@/domain/people";
import { clearCaches, DEVICE, openShelf } from "@/lib/deviceStorage";
import { inTurn } from "@/lib/inTurn";
import { closeAccount, openAccountId, watchAccount, type Account } from "@/services/accounts";
import { reopenStreams } from "@/services/keepListening";
import { ensureClaims, readProfile, watchProfile } from "@/services/membership";
import type { OperatorServices } from "@/services/operatorServices";
import { freeUnusedTemplates, queueDrafts } from "./draftSync";
import { finishFounding, forgetFounding } from "./founding";
import { closeShift, openShift } from "./shift";
import { watchDevice, watchReconnection } from "./useDeviceStore";
import { useSessionStore } from "./useSessionStore";
import { wipePerson } from "./wipePerson";

const READMIT_AFTER = 30_000;

const { getState, setState } = useSessionStore;
const savedProfile = openShelf<User>(DEVICE, "session");
// Signing in, signing out and Auth's own news must never interleave.
const turn = inTurn();
const admissions = new Map<string, Promise<void>>();

let services: OperatorServices = {};
let stopProfile = () => {};

async function begin(me: User) {
  setState({ me, account: { uid: me.id, email: me.email }, problem: null });
  try {
    await openShift(me, services);
  } catch (cause) {
    closeShift();
    return setState({ phase: "unreadable", problem: toAppError(cause) });
  }
  setState({ phase: "member" });
  stopProfile = watchProfile(me.id, (latest) => {
    if (latest?.orgId === me.orgId && !latest.disabled) return keepProfile(latest);
    if (latest?.deletionRequestedAt) return void signOutForGood(me.id);
    // They joined another organisation, perhaps in a tab that shares this one's Auth and still needs it.
    if (latest && !latest.disabled) return void turn(() => leave(new AppError("signed-out")));
    void signOut(new AppError(latest?.disabled ? "account-disabled" : "signed-out"));
  });
}

function keepProfile(me: User) {
  if (!isEqual(me, getState().me)) setState({ me });
  // Without the saved copy the app still works, but its next start waits for the server.
  savedProfile.write("me", me).catch(() => {});
}

/** Stops the shift and clears what came from the server. Unsent work stays, under its author. */
async function end() {
  stopProfile();
  await queueDrafts();
  await freeUnusedTemplates();
  closeShift();
  await Promise.allSettled([savedProfile.remove(["me"]), clearCaches()]);
}

async function leave(problem: AppError | null) {
  if (getState().phase !== "signedOut") setState({ phase: "signedOut", account: null, problem });
  await end();
}

async function enter(account: Account) {
  const { phase, me } = getState();
  if (phase === "member" && me?.id === account.uid) return;
  if (phase === "member") await leave(null);
  let profile = await readProfile(account.uid);
  if (!profile && (await finishFounding(account.email))) profile = await readProfile(account.uid);
  if (!profile) return setState({ phase: "unaffiliated", account, problem: null });
  if (profile.disabled) {
    await closeAccount();
    throw new AppError("account-disabled");
  }
  await ensureClaims(profile);
  await forgetFounding(account.email);
  keepProfile(profile);
  await begin(profile);
}

/** Takes a signed-in account to its organisation, or to the screen that sets one up. */
export function admit(account: Account): Promise<void> {
  // The form and Auth's listener both report a sign-in, and must get the same answer.
  const admission =
    admissions.get(account.uid) ??
    turn(() => enter(account)).finally(() => admissions.delete(account.uid));
  admissions.set(account.uid, admission);
  return admission;
}

/** Admits the account that Auth holds. For want of a connection it tries again, until stopped. */
function keepAdmitting(account: Account): () => void {
  let stopped = false;
  let endWait = () => {};
  function again() {
    endWait();
    if (getState().phase !== "signedOut") return;
    void reopenStreams();
    admit(account).catch(refused);
  }
  function refused(cause: unknown) {
    const problem = toAppError(cause);
    setState({ problem });
    if (stopped || problem.code !== "offline") return;
    const timer = setTimeout(again, READMIT_AFTER);
    const stopWatching = watchReconnection(again);
    endWait = () => {
      clearTimeout(timer);
      stopWatching();
    };
  }
  admit(account).catch(refused);
  return () => {
    stopped = true;
    endWait();
  };
}

export function signOut(problem: AppError | null = null): Promise<void> {
  return turn(async () => {
    await leave(problem);
    await closeAccount();
  });
}

/** Ends the session of someone who asked for deletion, and leaves nothing of theirs on the device. */
export async function signOutForGood(userId: string): Promise<void> {
  const problem = new AppError("account-deleted");
  await turn(async () => {
    // After a slow reply, the device may be in the next person's hands.
    if ((openAccountId() ?? getState().account?.uid ?? userId) !== userId) return;
    await leave(problem);
    await closeAccount();
    // Auth can notice the closed account first, and end the session without knowing why.
    setState({ problem });
  });
  await wipePerson(userId);
}

/** Opens the saved session, if there is one, without waiting for Auth or the network. */
export function resumeSession(): Promise<void> {
  return turn(() =>
    savedProfile.read("me").then(
      (me) => (me ? begin(me) : setState({ phase: "signedOut" })),
      (cause: unknown) => setState({ phase: "unreadable", problem: toAppError(cause) }),
    ),
  );
}

export function startSession(chosen: OperatorServices): () => void {
  services = chosen;
  void resumeSession();
  const stopDevice = watchDevice();
  let stopAdmitting = () => {};
  const stopAccount = watchAccount((account) => {
    stopAdmitting();
    if (account) stopAdmitting = keepAdmitting(account);
    else void turn(async () => getState().account && leave(new AppError("signed-out")));
  });
  return () => {
    stopAccount();
    stopAdmitting();
    stopDevice();
    stopProfile();
    closeShift();
    setState({ phase: "starting" });
  };
}
