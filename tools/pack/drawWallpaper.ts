import { type Canvas, createCanvas } from "@napi-rs/canvas";
import { Random } from "./core/random";
import { HEIGHT, type Occasion, type Season, type Stage, type Weather, WIDTH } from "./core/stage";
import { drawForegroundDecorations } from "./events/occasions";
import { type LightId, lights } from "./lights";
import { type SceneId, scenes } from "./scenes";
import { drawNearWeather } from "./sky/weather";

/** Everything that determines a picture. The scene and seed alone determine its layout. */
export interface Recipe {
  scene: SceneId;
  seed: number;
  light: LightId;
  weather: Weather;
  season: Season;
  occasion?: Occasion;
}

/** Draws `recipe` at 9:20, `width` pixels wide. Equal arguments give equal pixels. */
export function drawWallpaper(recipe: Recipe, width: number): Canvas {
  const scale = width / WIDTH;
  const canvas = createCanvas(width, Math.round(HEIGHT * scale));
  const context = canvas.getContext("2d");
  const { weather, season, occasion } = recipe;
  const random = new Random(recipe.seed);
  const stage: Stage = {
    context,
    scale,
    random,
    light: lights[recipe.light],
    weather,
    season,
    occasion,
  };

  const isMirrored = recipe.seed % 2 === 1;
  context.setTransform(isMirrored ? -scale : scale, 0, 0, scale, isMirrored ? width : 0, 0);
  context.lineCap = "round";
  context.lineJoin = "round";
  scenes[recipe.scene](stage);
  drawForegroundDecorations(stage);
  drawNearWeather(stage);
  return canvas;
}
