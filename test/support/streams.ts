/**
 * A closed page says no goodbye, so the emulator goes on answering its listeners after every write,
 * and slows down as a run goes on. Returns how to end all the streams that this browser opened.
 */
export function trackStreams(context) {
  const goodbyes = new Set<string>();
  context.on("request", (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    if (pathname.endsWith("/channel") && searchParams.has("SID"))
      goodbyes.add(
        `${origin}${pathname}?${new URLSearchParams({ VER: "8", SID: searchParams.get("SID"), RID: "0", TYPE: "terminate" })}`,
      );
  });
  return () =>
    Promise.allSettled(
      [...goodbyes].map((url) => fetch(url, { signal: AbortSignal.timeout(5000) })),
    );
}
