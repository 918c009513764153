export { BinderScreen as default } from "@/features/binder/BinderScreen";
