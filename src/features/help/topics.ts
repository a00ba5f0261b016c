export const HELP_TOPICS = [
  "home",
  "themes",
  "themeEditor",
  "library",
  "addWizard",
  "detail",
  "imageEditor",
  "globalEffects",
  "lists",
  "permissions",
  "settings",
] as const;
export type HelpTopic = (typeof HELP_TOPICS)[number];
