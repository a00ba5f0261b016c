import { z } from "zod";

import { MAX_NAME_LENGTH } from "./limits";

export const idSchema = z.string().min(1);
export const dateTimeSchema = z.iso.datetime();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** The name of a theme, list or category. */
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const targetSchema = z.enum(["home", "lock", "both"]);
export type Target = z.infer<typeof targetSchema>;

export const orderSchema = z.enum(["ordered", "random"]);
export type Order = z.infer<typeof orderSchema>;

export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}
