export { ItemImportScreen as default } from "@/features/imports/ItemImportScreen";
