export { CopyEquipmentScreen as default } from "@/features/stores/CopyEquipmentScreen";
