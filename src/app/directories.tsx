export { DirectoriesScreen as default } from "../features/directories/DirectoriesScreen";
