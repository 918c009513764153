export { DeletionScreen as default } from "@/features/profile/DeletionScreen";
