import type { EffectSet } from "../../domain/effects";
import type { IconName } from "../../ui/Icon";

export type SliderTool = "brightness" | "contrast" | "saturation" | "blur" | "vignette";
export type Tool = "presets" | keyof EffectSet;

/** In toolbar order. */
export const TOOL_ICONS = {
  presets: "auto_awesome",
  brightness: "light_mode",
  contrast: "contrast",
  saturation: "water_drop",
  blur: "blur_on",
  vignette: "vignette",
  tint: "colorize",
  grayscale: "invert_colors_off",
} as const satisfies Record<Tool, IconName>;

export const TOOLS = Object.keys(TOOL_ICONS) as Tool[];

interface SliderScale {
  minValue: number;
  maxValue: number;
  /** The number of slider steps in one unit of the effect. */
  stepsPerUnit: number;
}

export const SLIDER_SCALES: Record<SliderTool, SliderScale> = {
  brightness: { minValue: -1, maxValue: 1, stepsPerUnit: 100 },
  contrast: { minValue: -1, maxValue: 1, stepsPerUnit: 100 },
  saturation: { minValue: 0, maxValue: 2, stepsPerUnit: 100 },
  blur: { minValue: 0, maxValue: 25, stepsPerUnit: 1 },
  vignette: { minValue: 0, maxValue: 1, stepsPerUnit: 100 },
};
