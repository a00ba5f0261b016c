import type { Color } from "../core/color";
import type { Season } from "../core/stage";

export const SNOW = "#f6f9ff";
export const BARK = "#54392e";
export const LAMP = "#ffc565";

interface Vegetation {
  grass: Color;
  needles: Color;
  leaves: readonly Color[];
  flowers: readonly Color[];
}

export const VEGETATION: Record<Season, Vegetation> = {
  spring: {
    grass: "#8cc956",
    needles: "#3f9466",
    leaves: ["#ffb3cf", "#ffc9dc", "#ff9cc2", "#a9d95e"],
    flowers: ["#ffffff", "#ffd94a", "#ff8fb8", "#c79bff"],
  },
  summer: {
    grass: "#7fb54a",
    needles: "#37845a",
    leaves: ["#69ad45", "#8cbf45", "#4c9a4e"],
    flowers: ["#ffffff", "#ffd24a", "#b79bff"],
  },
  autumn: {
    grass: "#e0a236",
    needles: "#4f7345",
    leaves: ["#f58220", "#e0452a", "#fbb92c", "#f0642a"],
    flowers: ["#f58220", "#fbb92c"],
  },
  winter: { grass: SNOW, needles: "#2c6460", leaves: ["#e6effc"], flowers: [] },
};
