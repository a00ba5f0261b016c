const formatDegrees = (degrees: number): string => `${Math.abs(degrees).toFixed(2)}°`;

export const location = {
  title: "Location",
  subtitle: "For your weather, sunrise and sunset.",
  searchLabel: "City or coordinates",
  searchPlaceholder: "Lisbon, or 38.72, -9.13",
  coordinates: ({ lat, lon }: { lat: number; lon: number }): string =>
    `${formatDegrees(lat)} ${lat < 0 ? "S" : "N"}, ${formatDegrees(lon)} ${lon < 0 ? "W" : "E"}`,
  cityLabel: (name: string, regionName: string): string => `${name}, ${regionName}`,
  useCoordinates: "Use these coordinates",
  coordinateErrors: {
    unreadable: "Type the latitude, a space, then the longitude: 38.72 -9.13 or 38,72 -9,13.",
    latitudeRange: "Latitude comes first and goes from -90 to 90.",
    longitudeRange: "Longitude comes second and goes from -180 to 180.",
  },
  noResultsTitle: "No city by that name",
  noResultsMessage: "Try a larger town nearby, spelled in Latin letters, or type coordinates.",
  credit: "City names from GeoNames. Searching works offline.",

  phoneTitle: "Phone's location",
  phoneNotAllowed: "Not allowed",
  phoneNoFix: "Not found yet. Check that Location is on.",
  usePhone: "Allow",
  usePhoneLabel: "Allow the phone's location",
  manualTitle: "Manual location",
  manualEmpty: "Search above to set one",
  inUse: "In use",
  notSet: "Not set",
  precedenceNote:
    "The manual location is used whenever the phone's isn't allowed or found. Weather requests round it to about 1 km.",
  sun: {
    title: "Today's sun, in your phone's time",
    sunrise: "Sunrise",
    sunset: "Sunset",
    notToday: "Not today",
    polarDay: "The sun stays up all day",
    polarNight: "The sun doesn't rise today",
  },
  removeManual: "Remove manual location",
  saved: (name: string): string => `Location set to ${name}.`,
  savedAsFallback: (name: string): string =>
    `${name} saved. It's used when the phone's location isn't allowed.`,
  removed: "Manual location removed.",
  saveFailed: "Couldn't save the location. Try again.",
};
