export { MissingWallpapersScreen as default } from "../../features/backup/MissingWallpapersScreen";
