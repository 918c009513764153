export { EditStoreScreen as default } from "@/features/stores/EditStoreScreen";
