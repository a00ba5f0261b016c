export const permissions = {
  title: "Permissions",
  subtitle: "Each one is optional. Wallvane asks only when a theme needs it.",
  featuresSection: "For your themes",
  backgroundSection: "Background running",
  items: {
    location: {
      title: "Location",
      reason: "For weather, sunrise and sunset. Roughly, and only while the app is open.",
    },
    media: {
      title: "Media access",
      reason:
        "Spots new photos in your watched folders right away, and finds your photos again after a restore.",
    },
    accessibility: {
      title: "Accessibility",
      reason:
        "Android switches live wallpapers only in its own picker. This lets Wallvane tap Set wallpaper there for you.",
    },
    notifications: {
      title: "Notifications",
      reason:
        "A quiet notification with Next and Pause, while a theme listens for unlock, shake, light or charging.",
    },
    battery: {
      title: "Unrestricted battery",
      reason: "Keeps Android's battery saver from delaying or stopping your changes.",
    },
  },
  statuses: {
    granted: "Allowed",
    denied: "Not allowed",
    blocked: "Turned off in Android settings",
  },
  grant: "Grant",
  grantLabel: (title: string): string => `Grant ${title}`,
  manage: "Manage",
  manageLabel: (title: string): string => `Manage ${title}`,
  requestFailed: "That didn't work. Try again.",
  settingsFailed: "Couldn't open Android settings. Look for Wallvane under Settings, Apps.",

  activateAnyway: "Activate anyway",
  locationOffer: {
    title: "This theme needs a location",
    refusedMessage:
      "It follows your weather or sun. A nearby city works as well as the phone's location.",
    noFixMessage:
      "Your phone couldn't find its location. It may be switched off. A nearby city works just as well.",
    chooseCity: { label: "Choose a city", subtitle: "No permission needed" },
    skip: { label: "Continue without", subtitle: "Weather and daylight rules stay off" },
  },

  needs: {
    location: { title: "No location for this theme", action: "Set" },
    accessibility: { title: "Live wallpapers need accessibility access", action: "Turn on" },
    weather: { title: "No weather report yet", action: "Retry" },
    recentWeather: { title: "Weather is over 6 hours old", action: "Retry" },
    notifications: { title: "Next and Pause need notifications", action: "Allow" },
    battery: {
      title: "Your phone is delaying changes",
      action: "Fix",
      message:
        "Its battery saver woke Wallvane late. Let it run unrestricted, and this notice clears once changes are on time again.",
    },
    triggerService: {
      title: "Android stopped the triggers",
      action: "Fix",
      message:
        "Unlock, shake, light and charging need Wallvane to run in the background. Timed changes go on.",
    },
    lightSensor: {
      title: "This phone has no light sensor",
      action: "Edit",
      message: "The theme's light rules will never match. Its other rules still work.",
    },
    accelerometer: {
      title: "This phone has no motion sensor",
      action: "Edit",
      message: "Shake and motion won't change the wallpaper. The theme's other rules still work.",
    },
  },
  moreNeeds: (count: number): string => `${count} more things need attention`,
  showMoreNeeds: "Show",
  weatherFailed: "Still no weather. Check your connection; Wallvane keeps trying.",

  openBatterySettings: "Open battery settings",
  openAppInfo: "Open App info",
  batteryGuideNote: "The names differ a little between Android versions.",
  batteryGuides: {
    android: {
      title: "If changes come late",
      steps: [
        "In App info, tap Battery or App battery usage, and choose Unrestricted.",
        "Turn off Pause app activity if unused.",
      ],
    },
    samsung: {
      title: "If changes come late on Samsung",
      steps: [
        "In App info, tap Battery and choose Unrestricted.",
        "In Settings, Battery, Background usage limits, take Wallvane out of the sleeping apps.",
      ],
    },
    xiaomi: {
      title: "If changes come late on Xiaomi",
      steps: ["In App info, turn on Autostart.", "Tap Battery saver and choose No restrictions."],
    },
    huawei: {
      title: "If changes come late on Huawei or Honor",
      steps: [
        "In App info, tap Power usage details, then App launch.",
        "Turn off Manage automatically, and allow all three options.",
      ],
    },
    onePlus: {
      title: "If changes come late on OnePlus, Oppo or Realme",
      steps: [
        "In App info, tap Battery usage, and allow background activity and auto launch.",
        "In your recent apps, lock Wallvane so that it isn't cleared.",
      ],
    },
  },
};
