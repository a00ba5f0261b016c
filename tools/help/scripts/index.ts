import type { HelpTopic } from "../../../src/features/help/topics";
import type { HelpScript } from "../types";
import * as homeScripts from "./home";
import * as libraryScripts from "./library";
import * as mediaScripts from "./media";
import * as settingsScripts from "./settings";
import * as themeScripts from "./themes";
import * as wallpaperScripts from "./wallpaper";

export const scripts: { [Topic in HelpTopic]: HelpScript<Topic> } = {
  ...homeScripts,
  ...themeScripts,
  ...libraryScripts,
  ...mediaScripts,
  ...wallpaperScripts,
  ...settingsScripts,
};
