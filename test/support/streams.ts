/** Notes what one request to a listen stream added and removed, once the emulator has taken it. */
async function noteRequest(streams, response) {
  const address = new URL(response.url());
  const id = address.searchParams.get("SID") ?? /"c","([^"]+)"/.exec(await response.text())[1];
  const stream = streams.get(id) ?? { address, targets: new Set(), sent: 0 };
  streams.set(id, stream);
  const form = new URLSearchParams(response.request().postData());
  stream.sent = Math.max(stream.sent, Number(form.get("ofs")) + Number(form.get("count")));
  for (const [name, message] of form) {
    if (!name.endsWith("__data__")) continue;
    const { database, addTarget, removeTarget } = JSON.parse(message);
    stream.database = database;
    if (addTarget) stream.targets.add(addTarget.targetId);
    else stream.targets.delete(removeTarget);
  }
}

async function endStream([SID, { address, database, targets, sent }]) {
  if (targets.size === 0) return;
  const removals = [...targets].map((removeTarget, position) => [
    `req${position}___data__`,
    JSON.stringify({ database, removeTarget }),
  ]);
  await fetch(new URL(`?${new URLSearchParams({ VER: 8, SID, RID: 0, AID: 0 })}`, address), {
    method: "POST",
    body: new URLSearchParams([["count", removals.length], ["ofs", sent], ...removals]),
    signal: AbortSignal.timeout(10_000),
  });
}

/**
 * The emulator runs a closed page's listeners again after every write, for ever, so it slows down
 * as a run goes on. Closing the stream does not stop that. Returns how to remove this browser's
 * listeners one by one, as the page would have.
 */
export function trackStreams(context) {
  const streams = new Map();
  const notes = [];
  context.on("response", (response) => {
    if (response.url().includes("/Listen/channel") && response.request().method() === "POST")
      // A page can close before its reply is read.
      notes.push(noteRequest(streams, response).catch(() => {}));
  });
  return async () => {
    await Promise.all(notes.splice(0));
    const open = [...streams];
    streams.clear();
    await Promise.allSettled(open.map(endStream));
  };
}
