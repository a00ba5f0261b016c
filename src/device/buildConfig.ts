/** The values of .env.example. Expo inlines them, so each is read by its full name. */
export const buildConfig = {
  packUrl: process.env.EXPO_PUBLIC_PACK_URL?.trim() || null,
  proProductId: process.env.EXPO_PUBLIC_PRO_PRODUCT_ID?.trim() || "wallvane_pro",
  weatherContact: process.env.EXPO_PUBLIC_WEATHER_CONTACT?.trim() || null,
  weatherUrl: process.env.EXPO_PUBLIC_WEATHER_URL?.trim() || "https://api.met.no",
};
