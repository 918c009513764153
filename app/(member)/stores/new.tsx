export { AddStoreScreen as default } from "@/features/stores/AddStoreScreen";
