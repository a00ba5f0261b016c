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

/** A full-screen picture of each Pro category, as Metro asset IDs by category ID. */
export const proPreviewAssets: Record<string, number> = {
  christmas: require("../starter/christmas.webp"),
  birthday: require("../starter/birthday.webp"),
  "new-year": require("../starter/new-year.webp"),
  halloween: require("../starter/halloween.webp"),
  space: require("./space.preview.webp"),
  abstract: require("./abstract.preview.webp"),
};
