/** The picture shown for a category before its download, as Metro asset IDs by category ID. */
export const coverAssets: Record<string, number> = {
  clear: require("./clear.webp"),
  cloudy: require("./cloudy.webp"),
  rain: require("./rain.webp"),
  storm: require("./storm.webp"),
  snow: require("./snow.webp"),
  fog: require("./fog.webp"),
  dawn: require("./dawn.webp"),
  dusk: require("./dusk.webp"),
  night: require("./night.webp"),
  warm: require("./warm.webp"),
  cold: require("./cold.webp"),
  spring: require("./spring.webp"),
  autumn: require("./autumn.webp"),
  christmas: require("./christmas.webp"),
  birthday: require("./birthday.webp"),
  "new-year": require("./new-year.webp"),
  halloween: require("./halloween.webp"),
  space: require("./space.webp"),
  abstract: require("./abstract.webp"),
  "true-black": require("./true-black.webp"),
};

/** Four more pictures of each category side by side, as Metro asset IDs by category ID. */
export const sampleStripAssets: Record<string, number> = {
  clear: require("./clear.samples.webp"),
  cloudy: require("./cloudy.samples.webp"),
  rain: require("./rain.samples.webp"),
  storm: require("./storm.samples.webp"),
  snow: require("./snow.samples.webp"),
  fog: require("./fog.samples.webp"),
  dawn: require("./dawn.samples.webp"),
  dusk: require("./dusk.samples.webp"),
  night: require("./night.samples.webp"),
  warm: require("./warm.samples.webp"),
  cold: require("./cold.samples.webp"),
  spring: require("./spring.samples.webp"),
  autumn: require("./autumn.samples.webp"),
  christmas: require("./christmas.samples.webp"),
  birthday: require("./birthday.samples.webp"),
  "new-year": require("./new-year.samples.webp"),
  halloween: require("./halloween.samples.webp"),
  space: require("./space.samples.webp"),
  abstract: require("./abstract.samples.webp"),
  "true-black": require("./true-black.samples.webp"),
};

/** A full-screen picture of each Pro category, as Metro asset IDs by category ID. */
export const proPreviewAssets: Record<string, number> = {
  christmas: require("../starter/christmas.webp"),
  birthday: require("../starter/birthday.webp"),
  "new-year": require("../starter/new-year.webp"),
  halloween: require("../starter/halloween.webp"),
  space: require("./space.preview.webp"),
  abstract: require("./abstract.preview.webp"),
};
