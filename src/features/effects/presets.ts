import { type EffectSet, NEUTRAL_EFFECTS } from "../../domain/effects";
import type { strings } from "../../i18n";

export const TINT_COLORS = {
  amber: "#FFA63D",
  coral: "#FF6B57",
  rose: "#F76BB0",
  violet: "#9A6BFF",
  blue: "#4C8DFF",
  teal: "#22C3C9",
  green: "#5BC96B",
} satisfies Record<keyof typeof strings.editor.tints, string>;

interface Preset {
  name: keyof typeof strings.editor.presets;
  effects: EffectSet;
}

function createPreset(name: Preset["name"], effects: Partial<EffectSet>): Preset {
  return { name, effects: { ...NEUTRAL_EFFECTS, ...effects } };
}

export const PRESETS = [
  createPreset("original", {}),
  createPreset("vivid", { contrast: 0.2, saturation: 1.4 }),
  createPreset("golden", { brightness: 0.05, contrast: 0.1, tint: TINT_COLORS.amber }),
  createPreset("frost", { brightness: 0.1, saturation: 0.7, tint: TINT_COLORS.blue }),
  createPreset("noir", { contrast: 0.4, vignette: 0.5, grayscale: true }),
  createPreset("dream", { saturation: 1.2, blur: 14 }),
  createPreset("dim", { brightness: -0.5, vignette: 0.3 }),
];
