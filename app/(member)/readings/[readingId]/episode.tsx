export { EpisodeScreen as default } from "@/features/logs/EpisodeScreen";
