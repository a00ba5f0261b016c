import type { Color } from "../core/color";

/** The palette and illumination of a picture. */
export interface Light {
  /** A high sun, a low sun, the moon, or an overcast sky. */
  source: "high" | "low" | "moon" | "diffuse";
  /** From the zenith to the horizon. */
  sky: readonly Color[];
  /** The halo around the sun or moon. */
  glow: Color;
  /** Multiplies surfaces in direct light. */
  key: Color;
  /** Multiplies surfaces in shadow. */
  ambient: Color;
  /** The color of the air, from the viewer to the horizon. */
  haze: readonly Color[];
  /** How much the haze colors the nearest surfaces, from 0 to 1. */
  tint: number;
  /** From the shadow to the highlight of a cloud. */
  cloud: readonly Color[];
}
