import { z } from "zod";

export const effectSetSchema = z.object({
  brightness: z.number().min(-1).max(1),
  contrast: z.number().min(-1).max(1),
  saturation: z.number().min(0).max(2),
  blur: z.int().min(0).max(25),
  vignette: z.number().min(0).max(1),
  tint: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .nullable(),
  grayscale: z.boolean(),
});
export type EffectSet = z.infer<typeof effectSetSchema>;

export const NEUTRAL_EFFECTS: EffectSet = {
  brightness: 0,
  contrast: 0,
  saturation: 1,
  blur: 0,
  vignette: 0,
  tint: null,
  grayscale: false,
};
