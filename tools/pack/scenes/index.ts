import { drawContours, drawFacets, drawOrbs, drawSilk, drawTiles, drawWaves } from "./abstract";
import { drawCity } from "./city";
import { drawHeadland, drawIcebergs, drawIslands } from "./coasts";
import { drawFields, drawLoneTree, drawVillage } from "./countryside";
import { drawBlackHole, drawComet, drawPlanetarySystem } from "./deepSky";
import { drawCanyon, drawDunes } from "./deserts";
import { drawForest } from "./forest";
import { drawBalloonFlight, drawCastleCrag, drawLookout, drawPeaks } from "./highlands";
import { drawLake } from "./lake";
import { drawBloom, drawFerns, drawMoonPhases, drawStarTrails } from "./luminous";
import { drawDiscs, drawFlutedGlass } from "./optics";
import { drawGalaxy, drawMoonscape, drawNebula, drawOrbit, drawRingedPlanet } from "./space";
import {
  drawEclipse,
  drawJellyfish,
  drawRibbon,
  drawRidgelines,
  drawWindowView,
} from "./trueBlack";
import { drawRiver, drawTemple, drawViaduct, drawWaterfall } from "./valleys";

export const scenes = {
  lake: drawLake,
  peaks: drawPeaks,
  lookout: drawLookout,
  castle: drawCastleCrag,
  balloons: drawBalloonFlight,
  lighthouse: drawHeadland,
  islands: drawIslands,
  icebergs: drawIcebergs,
  dunes: drawDunes,
  canyon: drawCanyon,
  village: drawVillage,
  fields: drawFields,
  tree: drawLoneTree,
  forest: drawForest,
  city: drawCity,
  river: drawRiver,
  waterfall: drawWaterfall,
  viaduct: drawViaduct,
  temple: drawTemple,
  rings: drawRingedPlanet,
  nebula: drawNebula,
  galaxy: drawGalaxy,
  orbit: drawOrbit,
  moonscape: drawMoonscape,
  blackHole: drawBlackHole,
  system: drawPlanetarySystem,
  comet: drawComet,
  waves: drawWaves,
  silk: drawSilk,
  contours: drawContours,
  orbs: drawOrbs,
  tiles: drawTiles,
  facets: drawFacets,
  glass: drawFlutedGlass,
  discs: drawDiscs,
  ridgelines: drawRidgelines,
  ribbon: drawRibbon,
  eclipse: drawEclipse,
  jellyfish: drawJellyfish,
  window: drawWindowView,
  bloom: drawBloom,
  ferns: drawFerns,
  trails: drawStarTrails,
  moon: drawMoonPhases,
};

export type SceneId = keyof typeof scenes;
