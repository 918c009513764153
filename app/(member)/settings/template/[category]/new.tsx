export { AddItemScreen as default } from "@/features/settings/ItemScreens";
