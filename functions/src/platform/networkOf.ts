import ipaddr from "ipaddr.js";

/**
 * The caller's network, from X-Forwarded-For. Cloud Run adds the address that it saw to the end,
 * and the caller can make up any before it. Express's `request.ip` is the first.
 */
export function networkOf(forwardedFor = ""): string {
  const last = forwardedFor.slice(forwardedFor.lastIndexOf(",") + 1).trim();
  if (!ipaddr.isValid(last)) return "";
  const address = ipaddr.process(last);
  // One IPv6 subscriber holds every address that shares its first half.
  return address.toByteArray().slice(0, 8).join(".");
}
