export { MemberStack as default } from "@/features/shell/MemberStack";

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };
