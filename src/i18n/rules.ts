function formatQuantity(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? "" : "s"}`;
}

export const rules = {
  when: "When",
  andWhen: "And when",
  show: "Show",
  change: "Change",
  addRule: "Add rule",
  deleteRule: "Delete rule",
  addCondition: "Add another condition",
  removeCondition: (name: string): string => `Remove condition: ${name}`,
  chooseCondition: "Choose a condition",
  conditionType: (name: string): string => `Condition: ${name}`,
  reading: (value: string): string => `Now: ${value}`,
  alwaysHint: "When no rule above applies",
  openFailed: "Couldn't open that. Try again.",

  controls: {
    day: "Day",
    night: "Night",
    dark: "Dark",
    light: "Light",
    cold: "Cold",
    warm: "Warm",
    below: "Below",
    atLeast: "At least",
    above: "Above",
    charging: "Charging",
    notCharging: "Not charging",
    from: "From",
    to: "To",
    date: "Date",
    field: (label: string, value: string): string => `${label}: ${value}`,
    christmas: "Christmas",
    newYear: "New Year",
    everyYearOn: "Every year on",
    halloween: "Halloween",
    daylightHint: "Follows sunrise and sunset where you are.",
    lightHint: "A dim room is about 50 lux, an office 500.",
    motionHint: "Walking is about 1.5 g, running 2.5 g. Holds for a minute.",
    overnightHint: "Runs past midnight, into the next day.",
    newYearHint: "Runs past New Year, into the next year.",
    leapDayHint: "In other years than leap years, this is 28 February.",
    month: "Month",
    dayOfMonth: "Day",
    useDate: (date: string): string => `Use ${date}`,
    firstDay: "First day",
    lastDay: "Last day",
  },

  errors: {
    weather: "Choose at least one kind of weather.",
    weekday: "Choose at least one day.",
    time: "The end must differ from the start.",
    other: "Check this condition.",
  },

  unavailable: {
    location: "This condition needs your location, so it is off for now.",
    setLocation: "Set location",
    lightSensor: "This phone has no light sensor, so this condition never holds.",
    useDaylight: "Use day or night instead",
    accelerometer: "This phone has no motion sensor, so this condition never holds.",
    chooseAnother: "Choose another condition",
    shake: "This phone has no motion sensor",
  },

  source: {
    category: "Category",
    list: "List",
    summary: (type: string, itemCount: string, isOne: boolean): string =>
      `${type} · ${itemCount} ${isOne ? "wallpaper" : "wallpapers"}`,
    option: (name: string, type: string): string => `${name}, ${type.toLowerCase()}`,
    missing: "Deleted",
    empty: "There are no wallpapers here yet, so this rule changes nothing.",
    notDownloaded: "Not downloaded yet. You can download it when you activate the theme.",
    pro: "A Pro category. Activating a theme that uses it needs Pro.",
  },

  order: { label: "Order", ordered: "In order", random: "Random" },

  triggers: {
    unlock: "On unlock",
    shake: "On shake",
    none: "At the start",
    note: "The wallpaper also changes as soon as this rule starts to apply.",
    summary: (order: string, triggers: string): string => `${order} · ${triggers}`,
  },

  interval: {
    quantity: formatQuantity,
    every: (count: number, unit: string): string =>
      `Every ${count === 1 ? unit : formatQuantity(count, unit)}`,
    units: { minute: "minute", hour: "hour", day: "day" },
    unitOptions: { minute: "Minutes", hour: "Hours", day: "Days" },
    unit: "Unit",
    custom: "Custom",
    customTitle: "How often?",
    amount: "Every",
    notANumber: "Enter a number, such as 45 or 1.5.",
    outOfRange: "Choose from 15 minutes to 7 days.",
  },
};
