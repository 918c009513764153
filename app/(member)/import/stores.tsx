export { StoreImportScreen as default } from "@/features/imports/StoreImportScreen";
