export { EquipmentScreen as default } from "@/features/stores/EquipmentScreen";
