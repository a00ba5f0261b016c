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
  grayscale: "filter_b_and_w",
} as const satisfies Record<Tool, IconName>;

export const TOOLS = Object.keys(TOOL_ICONS) as Tool[];

/** A slider shows whole numbers, and 0 is the neutral value of every effect. */
interface SliderScale {
  minimumValue: number;
  maximumValue: number;
  /** The number of slider steps in one unit of the effect. */
  stepsPerUnit: number;
}

export const SLIDER_SCALES: Record<SliderTool, SliderScale> = {
  brightness: { minimumValue: -100, maximumValue: 100, stepsPerUnit: 100 },
  contrast: { minimumValue: -100, maximumValue: 100, stepsPerUnit: 100 },
  saturation: { minimumValue: -100, maximumValue: 100, stepsPerUnit: 100 },
  blur: { minimumValue: 0, maximumValue: 25, stepsPerUnit: 1 },
  vignette: { minimumValue: 0, maximumValue: 100, stepsPerUnit: 100 },
};
