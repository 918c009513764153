export { AddPieceScreen as default } from "@/features/stores/PieceScreens";
