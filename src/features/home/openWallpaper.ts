import { router } from "expo-router";

export function openWallpaper(wallpaperId: string): void {
  router.push({ pathname: "/wallpaper/[wallpaperId]", params: { wallpaperId } });
}
