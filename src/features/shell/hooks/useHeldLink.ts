import { useLinkingURL } from "expo-linking";
import { router, type Href } from "expo-router";
import { useEffect, useRef } from "react";
import { useSessionStore } from "@/stores/useSessionStore";

/** What comes before the path: a web origin, a development server's address, or the app's scheme. */
const ORIGIN = /^((https?|exps?):\/\/[^/]+(\/--)?|[\w+.-]+:)\/*/;
const ENTRANCE = /^\/(sign-in|sign-up|set-up|email-link|link|expo-development-client)?([/?#]|$)/;

/** Holds a link that was opened while signed out, and follows it after sign-in. */
export function useHeldLink(): void {
  const url = useLinkingURL();
  const phase = useSessionStore((session) => session.phase);
  const seen = useRef<string | null>(null);
  const held = useRef<string | null>(null);
  useEffect(() => {
    if (phase === "starting") return;
    if (phase === "member") {
      if (held.current) router.navigate(held.current as Href, { withAnchor: true });
      held.current = null;
    } else if (url && url !== seen.current) {
      const path = url.replace(ORIGIN, "/");
      if (!ENTRANCE.test(path)) held.current = path;
    }
    seen.current = url;
  }, [phase, url]);
}
