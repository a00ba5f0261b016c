import { addWizard } from "./addWizard";
import { backup } from "./backup";
import { builtIns } from "./builtIns";
import { common } from "./common";
import { conditions } from "./conditions";
import { detail } from "./detail";
import { directories } from "./directories";
import { downloads } from "./downloads";
import { editor } from "./editor";
import { format } from "./format";
import { help } from "./help";
import { history } from "./history";
import { home } from "./home";
import { library } from "./library";
import { lists } from "./lists";
import { live } from "./live";
import { location } from "./location";
import { notifications } from "./notifications";
import { permissions } from "./permissions";
import { pro } from "./pro";
import { recovery } from "./recovery";
import { rules } from "./rules";
import { settings } from "./settings";
import { themes } from "./themes";
import { video } from "./video";

/** Every user-visible string, by area. A string with parameters is a function. */
export const strings = {
  addWizard,
  backup,
  builtIns,
  common,
  conditions,
  detail,
  directories,
  downloads,
  editor,
  format,
  help,
  history,
  home,
  library,
  lists,
  live,
  location,
  notifications,
  permissions,
  pro,
  recovery,
  rules,
  settings,
  themes,
  video,
};
