export const live = {
  picker: {
    loading: "Looking for live wallpapers",
    emptyTitle: "No live wallpapers installed",
    emptyMessage:
      "Live wallpapers are apps that you install from your app store. You can also make one from a video.",
    makeFromVideo: "Make one from a video",
    note: "When you set one, you pick home or lock on Android's own wallpaper screen.",
    addedTo: (categoryName: string): string => `Already in ${categoryName}`,
    alreadyAdded: (name: string, categoryName: string): string =>
      `${name} is already in ${categoryName}.`,
  },

  confirmation: {
    videoTitle: "Android asks you once",
    videoMessage:
      "Android's wallpaper screen opens next. Set Wallvane as your wallpaper there, and choose the home screen or both screens. After that, your videos and pictures change without asking.",
    liveTitle: "Finish on Android's screen",
    liveMessage: (name: string): string =>
      `Android's wallpaper screen opens next. Set ${name} there, and choose the home screen or both screens.`,
  },

  setup: {
    title: "Choose a moving wallpaper",
    message: (themeName: string): string =>
      `${themeName} needs a live wallpaper or a video, and you haven't added one yet.`,
    videoSubtitle: "Trim a clip from your gallery",
    liveSubtitle: "Installed live wallpaper",
  },

  banners: {
    unlockTitle: "Waiting for you to unlock",
    unlockMessage: (name: string): string => `${name} is set when you unlock.`,
    confirmationTitle: "One tap to finish",
    confirmationMessage: (name: string): string => `Android needs you to confirm ${name}.`,
    confirm: "Confirm now",
    replacedTitle: "Your video wallpaper was replaced",
    replacedMessage: "Another wallpaper took its place.",
    applyAgain: "Apply again",
    openFailed: "Couldn't open Android's wallpaper screen. Try again.",
  },

  accessibility: {
    title: "Switch live wallpapers",
    reason:
      "Android needs a tap for each live wallpaper change. Wallvane's accessibility service can make it for you.",
    illustrationButton: "Set wallpaper",
    doesTitle: "What it does",
    tapsTitle: "Taps the button that sets the wallpaper",
    tapsSubtitle: "It reads only Android's wallpaper screen",
    briefTitle: "Acts only when Wallvane asks",
    briefSubtitle: "For a few seconds, when your theme switches",
    cannotTitle: "What it doesn't see",
    otherAppsTitle: "Your other apps",
    otherAppsSubtitle: "No messages, passwords or anything you type",
    noDataTitle: "Nothing is stored or shared",
    noDataSubtitle: "Nothing from your screen leaves your phone",
    optionalNote:
      "Pictures and videos work without it. If it's off, rules with live wallpapers are skipped.",
    agree: "Agree and open settings",
    decline: "No thanks",
    restrictedTitle: "Seeing “Restricted setting”?",
    restrictedMessage:
      "Android blocks this for apps that didn't come from an app store. Open App info, tap the three dots, choose “Allow restricted settings”, then try again.",
    openAppInfo: "Open App info",
    stillOffTitle: "It's still off",
    stillOffMessage:
      "In Android's accessibility settings, find Wallvane under downloaded or installed apps and turn it on.",
    grantedTitle: "Switching is on",
    grantedMessage: "Live wallpapers now change by themselves. You can turn this off at any time.",
    turnOff: "Turn off in settings",
    openFailed: "Couldn't open Android's settings. Try again.",
  },
};
