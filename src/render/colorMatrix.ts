import type { EffectSet } from "../domain/effects";

/** Rec. 709 weights of red, green and blue. */
const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** The share of a pixel's chroma that a tint replaces. */
const TINT_STRENGTH = 0.35;
/** The gain at a value of 1; a value of -1 gives the reciprocal. */
const MAX_BRIGHTNESS_GAIN = 2.5;
const MAX_CONTRAST_GAIN = 2;

/** Returns each channel's distance from the luma of `hexColor`, from -1 to 1. */
function getChroma(hexColor: string): number[] {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
  const luma = channels.reduce((sum, value, index) => sum + value * (LUMA_WEIGHTS[index] ?? 0), 0);
  return channels.map((value) => value - luma);
}

/** Returns the 4x5 matrix that applies saturation or grayscale, tint, contrast and brightness. */
export function createColorMatrix(effects: EffectSet): number[] {
  const saturation = effects.grayscale ? 0 : effects.saturation;
  const chromaGain = effects.tint ? saturation * (1 - TINT_STRENGTH) : saturation;
  const tintChroma = effects.tint ? getChroma(effects.tint) : [0, 0, 0];
  const contrastGain = MAX_CONTRAST_GAIN ** effects.contrast;
  const brightnessGain = MAX_BRIGHTNESS_GAIN ** effects.brightness;

  const colorRows = tintChroma.flatMap((chroma, rowIndex) => {
    const weights = LUMA_WEIGHTS.map(
      (weight, columnIndex) =>
        weight * (1 - chromaGain) + (columnIndex === rowIndex ? chromaGain : 0),
    );
    // Contrast pivots around middle gray.
    const offset = (chroma * TINT_STRENGTH - 0.5) * contrastGain + 0.5;
    return [...weights.map((weight) => weight * contrastGain), 0, offset].map(
      (value) => value * brightnessGain,
    );
  });
  return [...colorRows, 0, 0, 0, 1, 0];
}
