import { MAX_DIRECTORY_DEPTH, MAX_WALLPAPER_COUNT } from "../domain/limits";
import { formatQuantity } from "./quantity";

const libraryLimit = formatQuantity(MAX_WALLPAPER_COUNT, "wallpaper");

export const addWizard = {
  step: (stepNumber: number, stepCount: number): string => `Step ${stepNumber} of ${stepCount}`,
  title: "Add wallpapers",
  subtitle: "What would you like to add?",
  types: {
    photos: { title: "Photos", description: "Pick one or many from your gallery" },
    directory: { title: "Whole folder", description: "Every picture in it, and new ones too" },
    live: { title: "Live wallpaper", description: "One that's installed on this phone" },
    video: { title: "Video", description: "Create a video wallpaper from a clip" },
  },
  pickFailed: "Couldn't open that. Try again.",

  defaultPhotoTitle: "Photo",
  photosTitle: "Your photos",
  photosSubtitle: (count: number): string => `${formatQuantity(count, "photo")} chosen`,
  addMore: "Choose more",
  removePhoto: (name: string): string => `Leave out ${name}`,
  photosNote: "Wallvane keeps a copy. Your originals aren't touched.",

  directoryTitle: "Your folder",
  directoryContent: (fileCount: number, subdirectoryCount: number): string =>
    [
      fileCount > 0 && formatQuantity(fileCount, "file"),
      subdirectoryCount > 0 && formatQuantity(subdirectoryCount, "folder"),
    ]
      .filter(Boolean)
      .join(" and ") || "Empty for now",
  directoryNote:
    "Includes the folders inside it. Pictures stay where they are, so they take no extra space.",
  emptyDirectoryTitle: "No pictures here yet",
  emptyDirectoryMessage:
    "Monitor this folder in the next step, and pictures are added as they arrive.",
  directoryKnown: "You've added this folder before. Only what isn't in your library will be added.",
  chooseAnotherDirectory: "Choose another folder",

  liveTitle: "Live wallpaper",

  categoryTitle: "Choose a category",
  categoryHeading: "Add to",
  categorySize: (count: number): string =>
    count === 0 ? "Empty" : formatQuantity(count, "wallpaper"),
  newCategory: "New category",
  newCategoryFailed: "Couldn't create the category. Try again.",
  monitor: "Monitor this folder",
  monitorDescription: "Adds new photos for you",
  saveFailed: "Couldn't add this. Try again.",

  savingTitle: "Adding",
  searching: "Looking through the folder",
  adding: "Adding pictures",
  creatingVideo: "Creating your video wallpaper",
  foundCount: (count: number): string => `${formatQuantity(count, "file")} found`,
  progress: (completed: string, total: string): string => `${completed} of ${total}`,
  percent: (percent: number): string => `${percent}%`,
  stopping: "Stopping",

  finishedTitle: "All done",
  stoppedTitle: "Stopped",
  nothingAddedTitle: "Nothing added",
  added: (count: number): string => `${formatQuantity(count, "wallpaper")} added`,
  addedTo: (categoryName: string): string => `Now in your library, under ${categoryName}.`,
  freeUpSpace: "Free up some space, then add the skipped photos again.",
  relinked: (count: number): string => `${formatQuantity(count, "wallpaper")} found again`,
  noPictures: "No new pictures",
  monitoring: "New photos in this folder will appear by themselves.",
  skipped: (count: number): string => `${formatQuantity(count, "file")} skipped`,
  skipReasons: {
    empty: "The file is empty",
    notImage: "Not a picture that this phone can open",
    tooManyBytes: "Larger than the limit of 100 MB",
    tooManyPixels: "Larger than the limit of 250 megapixels",
    duplicate: "Already in your library",
    libraryFull: `The library is at its limit of ${libraryLimit}`,
    storageFull: "Your phone is out of space",
    copyFailed: "Couldn't be copied",
    tooDeep: `This folder is more than ${MAX_DIRECTORY_DEPTH} folders deep`,
    unlistable: "This folder couldn't be opened",
  },
  addMoreWallpapers: "Add more",
};
