import { formatQuantity } from "./quantity";

export const themes = {
  title: "Themes",
  ownSection: "Your themes",
  readyMadeSection: "Ready-made",
  newTheme: "New theme",
  build: { title: "Build your own", subtitle: "Your pictures, your rules" },
  ruleCount: (count: number): string =>
    count === 0 ? "No rules yet" : formatQuantity(count, "rule"),
  summary: (ruleCount: string, conditions: string): string => `${ruleCount} · ${conditions}`,
  notFoundTitle: "This theme is gone",
  notFoundMessage: "It has been deleted. Choose another one.",
  showThemes: "Show themes",

  card: {
    activate: "Activate",
    active: "Active",
    pro: "Pro",
    try: "Try",
    editLabel: (name: string): string => `Edit ${name}`,
    activateLabel: (name: string): string => `Activate ${name}`,
    unlockLabel: (name: string): string => `Activate ${name}, needs Pro`,
    turnOffLabel: (name: string): string => `${name} is active. Turn off`,
    tryLabel: (name: string): string => `Try ${name}`,
    menuLabel: (name: string): string => `More options for ${name}`,
    download: (count: string): string => `Get ${count} more wallpapers`,
  },

  menu: {
    duplicate: "Duplicate",
    reset: "Reset to original",
    delete: "Delete theme",
    turnOff: "Turn off",
    failed: "Couldn't change the theme. Try again.",
    copyName: (name: string): string => `${name} copy`,
    resetTitle: (name: string): string => `Reset ${name}?`,
    resetMessage: "Its name and rules go back to how they came. Your wallpapers stay.",
    resetDone: (name: string): string => `${name} is back to the original`,
    deleteTitle: (name: string): string => `Delete ${name}?`,
    deleteMessage: "Its rules are deleted. Your wallpapers and lists stay.",
    deleteActiveMessage:
      "It is the active theme, so the wallpaper stops changing. Your wallpapers and lists stay.",
    deleteDone: (name: string): string => `Deleted ${name}`,
    turnOffTitle: (name: string): string => `Turn off ${name}?`,
    turnOffMessage: "The wallpaper stays as it is until you activate a theme.",
  },

  activation: {
    failed: "Couldn't activate the theme. Try again.",
    needsRule: "Add at least one rule before you activate this theme.",
    done: (name: string): string => `${name} is on`,
    doneWithOffer: (name: string, count: string, size: string): string =>
      `${name} is on. It has ${count} more wallpapers (${size}).`,
    getMore: "Get them",
    noMatch: (name: string): string =>
      `${name} is on. No rule applies right now, so the wallpaper stays as it is.`,
    pending: (name: string): string => `${name} is on. Confirm the wallpaper when Android asks.`,
    changeFailed: (name: string): string => `${name} is on, but the wallpaper couldn't be changed.`,
    sourceEmpty: (name: string): string =>
      `${name} is on, but the rule that applies has no wallpapers yet.`,
    firstChangeAt: (time: string): string => `Your wallpaper stays for now. First change: ${time}.`,
    firstChangeOn: (triggers: string): string =>
      `Your wallpaper stays for now. The first change comes ${triggers}.`,
    firstChangeAtOrOn: (time: string, triggers: string): string =>
      `Your wallpaper stays for now. First change: ${time}, or sooner ${triggers}.`,
    changeNow: "Change now",
    wait: "I'll wait",
  },

  birthday: {
    title: "When is your birthday?",
    message: "You get a birthday wallpaper on that day. The date stays on this phone.",
    skip: "Skip",
  },

  hemisphere: {
    title: "Where do you live?",
    message: "The seasons are opposite on the two sides of the equator.",
    north: { label: "Northern hemisphere", subtitle: "Winter starts in December" },
    south: { label: "Southern hemisphere", subtitle: "Summer starts in December" },
  },

  editor: {
    title: "Edit theme",
    namePlaceholder: "For example, My sky",
    nameRequired: "Give the theme a name.",
    checkName: "The theme isn't saved yet. Check its name.",
    showOn: "Show on",
    targets: { home: "Home", lock: "Lock", both: "Both" },
    rules: "Rules, first match wins",

    now: "Now",
    noRulesTitle: "No rules yet",
    noRulesMessage: "A rule says what to show when, such as Rain when it rains.",
    activeNeedsRule: "The active theme needs at least one rule.",
    tooManyRules: (maxCount: number): string =>
      `A theme can have up to ${maxCount} rules. Delete one to add another.`,
    unreachable: "Never applies: Always is above it",
    missingInputs: {
      location: "Off until you set a location",
      lightSensor: "Never applies: no light sensor",
      accelerometer: "Never applies: no motion sensor",
    },

    sourceEmpty: "No wallpapers here yet",
    needsLocation: "Weather, temperature and day or night rules are off until you set a location.",
    needsPro: "You can edit and try this theme. Activating it needs Pro.",
    duplicateRule: "Duplicate rule",
    ruleDeleted: "Rule deleted",
    saved: (name: string): string => `Saved ${name}`,
    saveFailed: "Couldn't save the theme. Your changes are still here.",
  },

  trial: {
    title: "Try a theme",
    unlock: "Unlock with Pro",
    timeOfDay: "Time of day",
    today: "Today",
    moving: "Moving",
    noMatch: "No rule applies",
    noMatchMessage: "The wallpaper would stay as it is.",
    sourceEmpty: (sourceName: string): string => `${sourceName} has no wallpapers yet`,
    sourceEmptyMessage: "Add some in the Library, and they show here.",
    liveSourceEmptyMessage: "You choose a live wallpaper or a video when you activate the theme.",
    noRulesMessage: "Add a rule, then try the theme.",
    assumedSun: "Without a location, sunrise and sunset are a guess.",
  },
};
