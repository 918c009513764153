export { NewBatchScreen as default } from "@/features/food/EntryScreens";
