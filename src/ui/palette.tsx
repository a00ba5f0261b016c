import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { useColorScheme } from "react-native";
import { darkPalette, lightPalette, type Palette, wallpaperPalette } from "./tokens";

export type SurfaceKind = "system" | "wallpaper" | "light" | "dark";

export type ColorName =
  | "text"
  | "secondary"
  | "accent"
  | "onAccent"
  | "error"
  | "onError"
  | "warning"
  | "success";

const PALETTES = { light: lightPalette, dark: darkPalette, wallpaper: wallpaperPalette };

const SurfaceContext = createContext<SurfaceKind>("system");

/** Selects the palette of every component below it. */
export function Surface(props: { kind: SurfaceKind; children: ReactNode }): ReactElement {
  return <SurfaceContext value={props.kind}>{props.children}</SurfaceContext>;
}

export function useSystemPalette(): Palette {
  return useColorScheme() === "dark" ? darkPalette : lightPalette;
}

export function usePalette(): Palette {
  const kind = useContext(SurfaceContext);
  const systemPalette = useSystemPalette();
  return kind === "system" ? systemPalette : PALETTES[kind];
}
