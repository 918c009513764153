export { EditPieceScreen as default } from "@/features/stores/PieceScreens";
