export { ResultScreen as default } from "@/features/inspection/ResultScreen";
