export { CorrectionScreen as default } from "@/features/logs/CorrectionScreen";
