export { FoodReadingScreen as default } from "@/features/food/EntryScreens";
