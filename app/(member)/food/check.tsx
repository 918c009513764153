export { FoodCheckScreen as default } from "@/features/food/EntryScreens";
