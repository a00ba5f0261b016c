export const settings = {
  title: "Settings",
  saveFailed: "Couldn't save that setting. Try again.",

  proLocked: "More themes and art, no ads",
  proUnlocked: "Thank you for your support",
  proUnlockedTag: "Unlocked",
  seePro: "See Pro",

  weatherSection: "Weather and sun",
  weatherNote: "Fetched only when a rule needs it. Data from MET Norway.",
  unit: "Temperature",
  units: { C: "°C", F: "°F" },
  weatherInterval: "Refresh weather",

  wallpapersSection: "Wallpapers",
  effects: "Global effects",
  effectsStates: { on: "On", off: "Off" },
  directories: "Watched folders",
  history: "History",

  appSection: "App",
  permissions: "Permissions",
  permissionCount: (grantedCount: number, totalCount: number): string =>
    `${grantedCount} of ${totalCount} allowed`,
  backup: "Backup and restore",

  about: {
    title: "About",
    appName: "Wallvane",

    version: (version: string): string => `Version ${version}`,
    privacySection: "Privacy",
    privacy: {
      account: {
        title: "No account, no tracking",
        subtitle: "Your photos, themes and history stay on this phone.",
      },
      weather: {
        title: "Weather",
        subtitle: "MET Norway gets your location, rounded to about 1 km, and your IP address.",
      },
      downloads: {
        title: "Wallpaper downloads",
        subtitle: "The file host sees your IP address and which collections you download.",
      },
      purchases: {
        title: "Purchases",
        subtitle: "Google Play handles the payment. Wallvane never sees your card or your name.",
      },
    },
    creditsSection: "Credits",
    credits: {
      weather: { title: "Data from MET Norway", subtitle: "Forecasts, simplified to six states" },
      cities: { title: "GeoNames", subtitle: "City names and coordinates, shortened" },
      license: { title: "CC BY 4.0", subtitle: "The license of both" },
      sun: { title: "SunCalc", subtitle: "Sunrise and sunset, worked out on your phone" },
    },
    linkFailed: "Couldn't open the link. Is a browser installed?",
  },
};
