import type { help } from "../../i18n/help";

export const HELP_TOPICS = [
  "home",
  "history",
  "themes",
  "themeTrial",
  "themeEditor",
  "library",
  "addWizard",
  "videoTrimmer",
  "detail",
  "imageEditor",
  "globalEffects",
  "lists",
  "directories",
  "backup",
  "permissions",
  "settings",
] as const;
export type HelpTopic = (typeof HELP_TOPICS)[number];

export type HelpCardId<Topic extends HelpTopic> = keyof (typeof help.topics)[Topic]["cards"] &
  string;
