import type { TemplateId } from "../domain/templates";

const templates: Record<TemplateId, { name: string; description: string }> = {
  "time-of-day": { name: "Time of Day", description: "Morning, afternoon, evening, night" },
  weather: { name: "Weather", description: "Rain outside, rain on your screen" },
  "day-night": { name: "Day/Night", description: "Follows your sunrise and sunset" },
  "interval-list": { name: "Interval List", description: "A list of pictures, one after another" },
  seasons: { name: "Seasons", description: "Spring, summer, autumn, winter" },
  charging: { name: "Charging", description: "Comes alive while you charge" },
  weekdays: { name: "Weekdays", description: "A different look each day" },
  events: { name: "Events", description: "Holidays and your birthday" },
};

const packCategoryNames: Record<string, string> = {
  clear: "Clear",
  cloudy: "Cloudy",
  rain: "Rain",
  storm: "Storm",
  snow: "Snow",
  fog: "Fog",
  dawn: "Dawn",
  dusk: "Dusk",
  night: "Night",
  warm: "Warm",
  cold: "Cold",
  spring: "Spring",
  autumn: "Autumn",
  christmas: "Christmas",
  birthday: "Birthday",
  "new-year": "New Year",
  halloween: "Halloween",
  space: "Space",
  abstract: "Abstract",
  "true-black": "True Black",
};

export const builtIns = {
  templates,
  packCategoryNames,
  photosCategoryName: "My photos",
  liveCategoryName: "Live & video",
  starterListName: "The valley",
  favouritesListName: "Favourites",
};
