/** Each topic's cards are shown in this order. `npm run help:record` illustrates them by key. */
const topics = {
  home: {
    title: "Home",
    cards: {
      upNext: {
        title: "See what's up next",
        text: "The strip shows the coming wallpapers and their times. The switch pauses all changes.",
      },
      skip: {
        title: "Skip it or keep it",
        text: "Swipe the picture to go forward or back. The heart adds it to Favourites, and the eye hides it.",
      },
      changeNow: {
        title: "Change it from anywhere",
        text: "Tap Change now. With the app closed, hold its icon, or add the Next wallpaper tile to Quick Settings.",
      },
      why: {
        title: "Why this wallpaper?",
        text: "Tap the rule under the theme's name to see what matches and what doesn't. The clock at the top opens History.",
      },
    },
  },
  history: {
    title: "History",
    cards: {
      entries: {
        title: "Every change, by day",
        text: "Each line shows the picture, the rule that chose it and what set it off. If a change failed, it says why.",
      },
      open: {
        title: "Bring one back",
        text: "Tap a line to open its wallpaper, then Set now to have it again.",
      },
    },
  },
  themes: {
    title: "Themes",
    cards: {
      trial: {
        title: "Try it first",
        text: "Try shows a theme at any hour and in any weather, without touching your wallpaper.",
      },
      create: {
        title: "Make it yours",
        text: "Tap the plus to build a theme from your own pictures, or tap any theme to change its rules.",
      },
      activate: {
        title: "Activate a theme",
        text: "From then on it changes your wallpaper, even with the app closed. One theme is active at a time.",
      },
    },
  },
  themeTrial: {
    title: "Try a theme",
    cards: {
      time: {
        title: "Slide through the day",
        text: "Drag the slider to see the wallpaper at any hour, and the rule that picks it.",
      },
      conditions: {
        title: "Make it rain",
        text: "Switch the weather, the day or whatever else this theme follows.",
      },
      activate: {
        title: "Like what you see?",
        text: "Trying changes nothing. Your wallpaper follows the theme only once it's saved and active.",
      },
    },
  },
  themeEditor: {
    title: "Editing a theme",
    cards: {
      order: {
        title: "The first match wins",
        text: "Rules are checked from the top. Drag the special ones up, and keep Always last.",
      },
      rule: {
        title: "Say what to show when",
        text: "Tap a rule, or Add rule, to choose its condition, its pictures and how often they change.",
      },
      conditions: {
        title: "Combine conditions",
        text: "A rule can have up to three, such as rain and night. It applies only while they all hold.",
      },
    },
  },
  library: {
    title: "Library",
    cards: {
      add: {
        title: "Add your own",
        text: "Bring in photos, a whole folder, a live wallpaper or a video.",
      },
      select: {
        title: "Tidy up several at once",
        text: "Hold a picture and tap others, then add them to a list, move them or delete them.",
      },
      download: {
        title: "Get more pictures",
        text: "Pick a category at the top and download it. Themes that use it get the new pictures right away.",
      },
    },
  },
  addWizard: {
    title: "Adding wallpapers",
    cards: {
      type: {
        title: "Choose what to add",
        text: "A few photos, a folder that keeps itself up to date, a live wallpaper or a video.",
      },
      review: {
        title: "Check your picks",
        text: "Leave out any you don't want, then tap Next. Your originals are never changed.",
      },
      category: {
        title: "Give them a category",
        text: "Choose one and tap Save. A theme's rules can show any category.",
      },
    },
  },
  videoTrimmer: {
    title: "Trimming a video",
    cards: {
      trim: {
        title: "Keep the best part",
        text: "Drag the two handles to where the clip should start and end. It plays on a loop.",
      },
      scale: {
        title: "Fill or fit",
        text: "Fill covers the screen and crops the edges. Fit shows the whole picture.",
      },
    },
  },
  detail: {
    title: "A wallpaper",
    cards: {
      preview: {
        title: "See it in place",
        text: "The eye shows the picture behind a clock and icons. Swipe sideways for the next one.",
      },
      edit: {
        title: "Edit it or collect it",
        text: "Edit makes a copy with a new look. Add to list gathers it for a theme.",
      },
      set: {
        title: "Set it now",
        text: "Choose the home screen, the lock screen or both. It stays until your theme's next change.",
      },
    },
  },
  imageEditor: {
    title: "Editing a picture",
    cards: {
      presets: {
        title: "Start with a preset",
        text: "One tap gives the picture a new mood.",
      },
      adjust: {
        title: "Fine-tune it",
        text: "Pick a tool and drag its slider. A dot marks each tool that you've changed.",
      },
      compare: {
        title: "Compare, then save",
        text: "Hold this button to see the original. Save as copy keeps both.",
      },
    },
  },
  globalEffects: {
    title: "Global effects",
    cards: {
      enable: {
        title: "One look for everything",
        text: "Turn this on to add the same effects to every still image. The pictures in your Library stay as they are.",
      },
      presets: {
        title: "Help your icons stand out",
        text: "Dim or a little blur makes a busy picture calmer. Tap Save to use it.",
      },
    },
  },
  lists: {
    title: "Lists",
    cards: {
      create: {
        title: "Gather your favourites",
        text: "A list holds wallpapers from any category. Choose it under Show in a theme's rule.",
      },
      order: {
        title: "In order or at random",
        text: "Drag the handles to set the order. Random shows each picture once before any repeats.",
      },
      add: {
        title: "Add and remove",
        text: "Add from Library brings in more. The minus takes one off the list and leaves it in your Library.",
      },
    },
  },
  directories: {
    title: "Folders",
    cards: {
      add: {
        title: "Watch a folder",
        text: "Add a folder such as Camera, and its new photos join your wallpapers by themselves.",
      },
      scan: {
        title: "Missing a new photo?",
        text: "Scan now looks through the folder right away.",
      },
      stop: {
        title: "Stop whenever you like",
        text: "Stop watching keeps the pictures that you already have. The files on your phone are never touched.",
      },
    },
  },
  backup: {
    title: "Backup",
    cards: {
      export: {
        title: "Keep a copy of your setup",
        text: "Export saves your themes, lists and settings in one file. Your photos aren't in it, so keep those too.",
      },
      restore: {
        title: "Bring it back",
        text: "Tap Restore from a backup and choose the file, on this phone or a new one.",
      },
      review: {
        title: "Look before you restore",
        text: "You see what the backup holds and what it replaces. Nothing changes until you tap Restore.",
      },
    },
  },
  permissions: {
    title: "Permissions",
    cards: {
      grant: {
        title: "Allow only what you use",
        text: "Each permission says what it's for. Without it, the rest of the app still works.",
      },
      battery: {
        title: "Are changes coming late?",
        text: "Your phone may be putting Wallvane to sleep. Allow unrestricted battery, then follow the steps below it.",
      },
    },
  },
  settings: {
    title: "Settings",
    cards: {
      weather: {
        title: "Weather your way",
        text: "Choose °C or °F, and how often the weather is refreshed.",
      },
      location: {
        title: "Say where you are",
        text: "Weather, sunrise and sunset need a location. A nearby city works as well as the phone's own.",
      },
      backup: {
        title: "Keep it running",
        text: "Open Permissions if changes come late, and Backup and restore before you switch phones.",
      },
    },
  },
};

export const help = {
  topics,
  step: (stepNumber: number, stepCount: number): string => `Step ${stepNumber} of ${stepCount}`,
  watchVideo: "Watch video",
  showSteps: "Show steps",
  videoLabel: (topicTitle: string): string => `Video: ${topicTitle}`,
  videoProgress: "Video progress",
  play: "Play",
  pause: "Pause",
  replay: "Replay",
  videoFailedTitle: "This video can't be played",
  videoFailedMessage: "The steps show the same things in pictures.",
};
