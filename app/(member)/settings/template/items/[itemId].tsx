export { EditItemScreen as default } from "@/features/settings/ItemScreens";
