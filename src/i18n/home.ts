export const home = {
  activeTheme: "Active theme",
  noneActive: "None active",

  chooseTheme: "Choose a theme to start",
  themes: "Themes",
  library: "Library",
  lists: "Lists",
  settings: "Settings",
  history: "History",

  automaticChanges: "Automatic changes",
  paused: "Paused",
  changedAt: (time: string): string => `Changed ${time}`,
  notChangedYet: "No change yet",
  nextCheckAt: (time: string): string => `Next check ${time}`,
  switchFailed: "Couldn't switch automatic changes. Try again.",
  noRuleMatches: "No rule matches right now",
  whyHint: "Shows why this wallpaper was chosen",

  upNext: "Up next",
  nothingUpNext: "No change is coming up.",
  now: "Now",
  onUnlock: "Unlock",
  onShake: "Shake",
  upcomingItem: (when: string, title: string): string => `${when}: ${title}`,

  changeNow: "Change now",
  next: "Next",
  previous: "Previous",
  currentWallpaper: (title: string): string => `Current wallpaper: ${title}`,
  changeFailed: "Couldn't change the wallpaper. Try again.",
  onlyPicture: "This rule has only one picture.",
  getMore: "Get more",
  nothingToShow: "No rule matches right now, so there is nothing to change to.",

  addToFavourites: "Add to favourites",
  removeFromFavourites: "Remove from favourites",
  addedToFavourites: "Added to Favourites",
  removedFromFavourites: "Removed from Favourites",
  favouriteFailed: "Couldn't update your favourites. Try again.",
  dontShowAgain: "Don't show again",
  hidden: (title: string): string => `${title} won't be shown again`,
  hideFailed: "Couldn't hide this wallpaper. Try again.",

  failedAt: (time: string): string => `The wallpaper didn't change (${time})`,
  addPictures: "Add pictures",
  openLibrary: "Open Library",
  tryAgain: "Try again",

  why: {
    title: "Why this wallpaper",
    message: "The first rule that matches chooses the picture.",
    pausedMessage: "Automatic changes are paused. This is what the rules say right now.",

    conditionResult: (condition: string, result: string): string => `${condition}: ${result}`,
    outranked: "Matches, but a rule above comes first",
  },
};
