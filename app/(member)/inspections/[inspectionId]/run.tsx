export { RunScreen as default } from "@/features/inspection/RunScreen";
