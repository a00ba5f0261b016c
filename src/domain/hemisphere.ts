export type Hemisphere = "north" | "south";

/** ISO 3166-1 codes of the regions where most people live south of the equator. */
const SOUTHERN_REGION_CODES = new Set(
  (
    "AO AQ AR AS AU BI BO BR BW CD CG CK CL EC FJ FK ID KE KM LS MG MU MW MZ NA NC NF NR NU NZ " +
    "PE PF PG PY RE RW SB SC SH SZ TL TO TV TZ UY VU WF WS YT ZA ZM ZW"
  ).split(" "),
);

export function getRegionHemisphere(regionCode: string | null): Hemisphere {
  return regionCode !== null && SOUTHERN_REGION_CODES.has(regionCode) ? "south" : "north";
}

export function getLatitudeHemisphere(lat: number): Hemisphere {
  return lat < 0 ? "south" : "north";
}
