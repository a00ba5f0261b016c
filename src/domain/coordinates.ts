import type { Coordinates } from "./fields";

/** Rounds to 2 decimals, about 1 km: the only precision that is stored or sent. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  // Adding 0 turns -0 into 0.
  const roundDegrees = (degrees: number): number => Math.round(degrees * 100) / 100 + 0;
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}
