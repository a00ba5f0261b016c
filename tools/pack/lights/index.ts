import { dayLights } from "./day";
import { nightLights } from "./night";
import { overcastLights } from "./overcast";
import { twilightLights } from "./twilight";

export const lights = { ...dayLights, ...twilightLights, ...nightLights, ...overcastLights };

export type LightId = keyof typeof lights;
