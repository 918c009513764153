export { MainTabs as default } from "@/features/shell/MainTabs";
