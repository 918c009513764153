export { TimersScreen as default } from "@/features/timers/TimersScreen";
