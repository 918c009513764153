export { AppShell as default } from "@/features/shell/AppShell";
export { CrashScreen as ErrorBoundary } from "@/features/shell/CrashScreen";
