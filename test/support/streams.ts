import { groupBy } from "es-toolkit/array";
import { noop } from "es-toolkit/function";

/** One request to a listen stream. The first learns the stream's id from its reply. */
async function readPost(request) {
  const address = new URL(request.url());
  const form = new URLSearchParams(request.postData());
  const id =
    address.searchParams.get("SID") ??
    /"c","([^"]+)"/.exec(await (await request.response()).text())[1];
  address.search = new URLSearchParams({ VER: 8, SID: id, RID: 0, AID: 0 });
  const messages = [...form]
    .filter(([name]) => name.endsWith("__data__"))
    .map(([, json], position) => [Number(form.get("ofs")) + position, JSON.parse(json)]);
  return { id, address, messages };
}

async function removeListeners(posts) {
  const byOffset = Object.fromEntries(posts.flatMap(({ messages }) => messages));
  const sent = Object.values(byOffset);
  const removals = sent
    .filter(({ addTarget }) => addTarget)
    .map(({ database, addTarget }) => ({ database, removeTarget: addTarget.targetId }))
    .filter((removal) => !sent.some(({ removeTarget }) => removeTarget === removal.removeTarget));
  if (removals.length === 0) return;
  // The page's last messages may or may not have arrived. The emulator skips those that did.
  const fields = [...sent, ...removals].map((message, position) => [
    `req${position}___data__`,
    JSON.stringify(message),
  ]);
  await fetch(posts[0].address, {
    method: "POST",
    body: new URLSearchParams([
      ["count", fields.length],
      ["ofs", Object.keys(byOffset)[0]],
      ...fields,
    ]),
    signal: AbortSignal.timeout(10_000),
  });
}

/**
 * The emulator runs a closed stream's listeners again after every write, for ever, so it slows down
 * as a run goes on. Returns how to remove those of this browser, one by one.
 */
export function trackStreams(context) {
  // The SDK ends a stream with a beacon, after which its listeners cannot be removed.
  void context.addInitScript(() => (navigator.sendBeacon = () => true));
  const posts = [];
  context.on("request", (request) => {
    if (request.url().includes("/Listen/channel") && request.method() === "POST")
      // A stream that never opened has no id.
      readPost(request).then((post) => posts.push(post), noop);
  });
  return async () => {
    const streams = groupBy(posts.splice(0), ({ id }) => id);
    await Promise.allSettled(Object.values(streams).map(removeListeners));
  };
}
