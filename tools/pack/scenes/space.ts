import {
  applyAlpha,
  BLACK,
  type Color,
  createRampLookup,
  mixColors,
  sampleRamp,
  WHITE,
} from "../core/color";
import { FULL_TURN, getLength, lerp, linspace, type Point, smoothstep } from "../core/math";
import { Noise } from "../core/noise";
import { drawShader } from "../core/raster";
import {
  createVerticalGradient,
  drawEmissive,
  drawGlow,
  fillEllipse,
  fillRect,
} from "../core/shapes";
import { getBand, getHazeColor, HEIGHT, shadeColor, type Stage, WIDTH } from "../core/stage";
import { createProfile, drawHill, drawRock } from "../land/hills";
import { drawTerrain } from "../land/terrain";
import {
  drawPlanet,
  drawPlanetWithHalo,
  drawRings,
  OCEAN_COLORS,
  type Planet,
  ROCK_COLORS,
} from "../props/planets";
import { drawAstronaut, drawRocket } from "../props/spacecraft";
import { drawSparkle, drawStars } from "../sky/celestial";
import { drawCumulus } from "../sky/clouds";

const VOID = "#040412";

export function getSpectrum(stage: Stage): Color[] {
  return [...stage.light.sky, stage.light.glow];
}

/** Fills the stage with stars and a gas cloud of `intensity` from 0 to 1. */
export function drawDeepSpace(stage: Stage, intensity: number): void {
  const noise = new Noise(stage.random);
  const slope = stage.random.float(-0.9, 0.9);
  const zenith = mixColors(VOID, sampleRamp(stage.light.sky, 0), 0.3);
  fillRect(
    stage,
    createVerticalGradient(stage, 0, HEIGHT, [VOID, zenith, zenith]),
    getBand(0, HEIGHT),
  );
  const getColor = createRampLookup([zenith, ...getSpectrum(stage)]);
  drawShader(stage, getBand(0, HEIGHT), 0.5, (x, y, pixel) => {
    const warp = noise.sampleFractal(x / 330 + 11, y / 330, 3);
    const envelope = smoothstep(950, 0, Math.abs(y - 1300 - (x - 450) * slope + warp * 240));
    const gas = noise.sampleFractal(x / 260 + warp * 0.6, y / 260 - warp * 0.6, 5);
    const density = envelope * (0.62 + gas * 0.62) * intensity;
    pixel.set(getColor(density), smoothstep(0, 0.45, density));
  });
  drawStars(stage, HEIGHT * 1.6, 1200);
}

export function drawSmallMoon(stage: Stage, center: Point, radius: number): void {
  drawPlanet(stage, {
    ...center,
    radius,
    surface: "rocky",
    colors: ROCK_COLORS,
    atmosphere: stage.light.glow,
    tilt: 0,
    phase: 0.2,
  });
}

export function drawGasGiant(stage: Stage, center: Point, radius: number): void {
  const noise = new Noise(stage.random);
  const tilt = stage.random.pick([-1, 1]) * stage.random.float(0.25, 0.55);
  const colors = getSpectrum(stage).slice(1);
  const planet: Planet = {
    ...center,
    radius,
    surface: "banded",
    colors,
    atmosphere: sampleRamp(colors, 0.6),
    tilt,
    phase: 0.45,
  };
  drawRings(stage, planet, noise, "far");
  drawPlanet(stage, planet);
  drawRings(stage, planet, noise, "near");
}

export function drawRingedPlanet(stage: Stage): void {
  const { random } = stage;
  drawDeepSpace(stage, 0.42);
  drawSmallMoon(
    stage,
    { x: random.float(120, 300), y: random.float(720, 840) },
    random.float(24, 40),
  );
  drawGasGiant(
    stage,
    { x: random.float(420, 560), y: random.float(1200, 1340) },
    random.float(210, 320),
  );
  drawSmallMoon(
    stage,
    { x: random.float(160, 740), y: random.float(1740, 1840) },
    random.float(56, 90),
  );
}

export function drawNebula(stage: Stage): void {
  const { random } = stage;
  drawDeepSpace(stage, 1);
  const star = { x: random.float(240, 420), y: random.float(950, 1150) };
  drawEmissive(stage, () => drawGlow(stage, sampleRamp(stage.light.sky, 0.75), star, 420, 0.8));
  drawSparkle(stage, WHITE, star, 80);
  const dustStage = {
    ...stage,
    light: { ...stage.light, cloud: [VOID, VOID, ...stage.light.sky.slice(0, 3)] },
  };
  drawCumulus(dustStage, {
    x: random.float(640, 800),
    baseY: 2250,
    width: 760,
    height: random.float(950, 1150),
  });
  drawCumulus(dustStage, {
    x: random.float(60, 220),
    baseY: 2250,
    width: 800,
    height: random.float(600, 760),
  });
  for (let index = 0; index < 9; index++) {
    drawSparkle(
      stage,
      WHITE,
      { x: random.float(0, WIDTH), y: random.float(700, 1800) },
      random.float(10, 28),
    );
  }
}

export function drawGalaxy(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const center = { x: random.float(420, 480), y: random.float(1180, 1300) };
  const tilt = random.float(-1.1, -0.5);
  const flatness = random.float(0.42, 0.7);
  const winding = random.float(5, 7.5);
  const armCount = random.integer(2, 3);
  const radius = 700;
  const [cosine, sine] = [Math.cos(tilt), Math.sin(tilt)];
  const getColor = createRampLookup([...getSpectrum(stage), WHITE]);
  drawDeepSpace(stage, 0.22);
  drawEmissive(stage, () => {
    drawShader(stage, getBand(center.y - radius, center.y + radius), 0.8, (x, y, pixel) => {
      const u = ((x - center.x) * cosine + (y - center.y) * sine) / radius;
      const v = ((y - center.y) * cosine - (x - center.x) * sine) / radius / flatness;
      const distance = getLength(u, v);
      if (distance > 1) return;
      const dust = noise.sampleFractal(u * 7, v * 7, 5);
      const arm =
        0.5 +
        0.5 *
          Math.cos(Math.atan2(v, u) * armCount - Math.log(distance + 0.05) * winding + dust * 1.3);
      const density =
        smoothstep(1.05, 0, distance) * (0.2 + arm ** 2 * 0.52 + dust * 0.2) +
        Math.exp(-distance * 8) * 0.8;
      pixel.set(getColor(density), smoothstep(0, 0.3, density));
    });
    for (let index = 0; index < 1100; index++) {
      const distance = random.float(0.08, 0.85);
      const angle =
        (Math.log(distance + 0.05) * winding + FULL_TURN * index) / armCount + random.jitter(0.45);
      const [u, v] = [
        Math.cos(angle) * distance * radius,
        Math.sin(angle) * distance * radius * flatness,
      ];
      const star = { x: center.x + u * cosine - v * sine, y: center.y + u * sine + v * cosine };
      fillEllipse(
        stage,
        applyAlpha(WHITE, random.float(0.3, 0.9)),
        star,
        0.7 + random.next() ** 4 * 1.8,
      );
    }
  });
}

/** A rocket that leaves the limb of a planet at sunrise. */
export function drawOrbit(stage: Stage): void {
  const { random } = stage;
  const radius = random.float(800, 1100);
  const limbY = random.float(1330, 1450);
  const x = random.float(520, 760);
  const isOcean = random.chance(0.5);
  const atmosphere = isOcean ? "#8cd0ff" : sampleRamp(stage.light.sky, 0.9);
  drawDeepSpace(stage, 0.5);
  drawSmallMoon(
    stage,
    { x: random.float(120, 260), y: random.float(760, 940) },
    random.float(40, 66),
  );
  for (const thickness of linspace(64, 2, 26)) {
    fillEllipse(
      stage,
      applyAlpha(atmosphere, 0.02 + 0.3 / thickness),
      { x, y: limbY + radius },
      radius + thickness,
    );
  }
  drawPlanet(stage, {
    x,
    y: limbY + radius,
    radius,
    surface: isOcean ? "ocean" : "banded",
    colors: isOcean ? OCEAN_COLORS : getSpectrum(stage).slice(1),
    atmosphere,
    tilt: -0.3,
    phase: 0.1,
  });
  const sun = { x: x - radius * Math.sin(0.42), y: limbY + radius * (1 - Math.cos(0.42)) - 12 };
  drawEmissive(stage, () => drawGlow(stage, stage.light.glow, sun, 380, 0.9));
  drawSparkle(stage, WHITE, sun, 130);
  drawRocket(
    stage,
    { x: random.float(540, 640), y: limbY - random.float(260, 380), size: 170 },
    random.float(0.25, 0.55),
  );
}

function drawCrater(stage: Stage, center: Point, radius: number, depth: number): void {
  const shade = (exposure: number): Color => shadeColor(stage, "#c4bcc8", depth, exposure);
  fillEllipse(stage, shade(0.95), center, radius * 1.12, radius * 0.27);
  fillEllipse(stage, shade(0), center, radius, radius * 0.21);
  fillEllipse(
    stage,
    shade(0.45),
    { x: center.x + radius * 0.18, y: center.y + radius * 0.05 },
    radius * 0.78,
    radius * 0.15,
  );
}

/** An astronaut on a cratered moon, below its planet. */
export function drawMoonscape(stage: Stage): void {
  const { random } = stage;
  const noise = new Noise(random);
  const center = { x: random.float(380, 560), y: random.float(960, 1080) };
  drawDeepSpace(stage, 0.55);
  if (random.chance(0.5)) drawGasGiant(stage, center, random.float(190, 250));
  else
    drawPlanetWithHalo(stage, {
      ...center,
      radius: random.float(220, 300),
      surface: "ocean",
      colors: OCEAN_COLORS,
      atmosphere: "#6cc4ff",
      tilt: 0.3,
      phase: 0.5,
    });
  const getHeight = (x: number, z: number): number =>
    1 +
    noise.sampleRidged(x / 330, z / 330, 4) ** 2 *
      270 *
      smoothstep(0, 200, z) *
      (0.45 + Math.abs(x - 450) / 600);
  drawTerrain(stage, {
    baseY: 1600,
    length: 300,
    tilt: 0.1,
    maxHeight: 340,
    getHeight,
    strata: ["#c4bcc8"],
    depth: 0.35,
    baseMist: 0.45,
  });
  drawHill(stage, createProfile(stage, 1570, 1580, 20), 0.25, "#c4bcc8");
  for (const nearness of linspace(0, 1, 8)) {
    const y = lerp(1615, 1970, nearness ** 1.4);
    drawCrater(
      stage,
      { x: ((nearness * 4.3 + 0.2) % 1) * WIDTH, y },
      lerp(40, 140, nearness) * random.float(0.6, 1),
      0.2 * (1 - nearness),
    );
    drawRock(stage, { x: random.float(0, WIDTH), y, size: lerp(8, 30, nearness), depth: 0.1 });
  }
  const vignette = [applyAlpha(BLACK, 0), applyAlpha(getHazeColor(stage, 0), 0.6)];
  fillRect(stage, createVerticalGradient(stage, 1700, HEIGHT, vignette), getBand(1700, HEIGHT));
  drawAstronaut(stage, { x: random.float(520, 660), y: 1800, size: 230 });
}
