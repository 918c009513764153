export { TemplateScreen as default } from "@/features/settings/TemplateScreen";
