export { TimingScreen as default } from "@/features/timers/TimingScreen";
