import type { Coordinates } from "../../domain/fields";
import { toSearchKey } from "./searchKey";

/** The format of assets/cities.json, which `npm run cities:build` writes. */
export interface CityIndex {
  /** A country or a US state: its display name, and search keys that each start with a space. */
  regions: [name: string, searchKeys: string][];
  /**
   * One line per spelling, most populous first: `\n searchKey\tname\tregionIndex\tlat\tlon`.
   * It is one string so that a search is a native `indexOf` and no loop over every city.
   */
  lines: string;
}

export interface City extends Coordinates {
  name: string;
  regionName: string;
}

const MAX_RESULT_COUNT = 20;
const MAX_QUERY_LENGTH = 100;

function loadCityIndex(): CityIndex {
  // Required on the first search, which keeps the file off the start-up path.
  return require("../../../assets/cities.json") as CityIndex;
}

function* findCities(index: CityIndex, needle: string, regionKey: string): Generator<City> {
  const { lines, regions } = index;
  const regionWords = regionKey.split(" ");
  const isRegionMatch = regions.map(([, searchKeys]) =>
    regionWords.every((word) => searchKeys.includes(` ${word}`)),
  );
  if (!isRegionMatch.includes(true)) return;

  let matchOffset = lines.indexOf(needle);
  while (matchOffset !== -1) {
    const lineEnd = lines.indexOf("\n", matchOffset + 1);
    const line = lines.slice(lines.lastIndexOf("\n", matchOffset), lineEnd);
    const [, name = "", regionIndex, lat, lon] = line.split("\t");
    const region = regions[Number(regionIndex)];
    if (region && isRegionMatch[Number(regionIndex)]) {
      yield { name, regionName: region[0], lat: Number(lat), lon: Number(lon) };
    }
    matchOffset = lines.indexOf(needle, lineEnd);
  }
}

/**
 * Finds cities by name, ignoring case and accents: whole names, then prefixes, then later words.
 * Trailing words may name the country or US state, as in "Paris, Texas".
 */
export function searchCities(query: string): City[] {
  const queryKey = toSearchKey(query.slice(0, MAX_QUERY_LENGTH));
  if (queryKey === "") return [];
  const index = loadCityIndex();
  const words = queryKey.split(" ");
  const citiesByKey = new Map<string, City>();

  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount--) {
    const nameKey = words.slice(0, nameWordCount).join(" ");
    const regionKey = words.slice(nameWordCount).join(" ");
    // Before a region the name's last word is complete; at the end it may still be a prefix.
    const needles =
      regionKey === ""
        ? [`\n ${nameKey}\t`, `\n ${nameKey}`, ` ${nameKey}`]
        : [`\n ${nameKey}\t`, `\n ${nameKey} `];
    for (const needle of needles) {
      for (const city of findCities(index, needle, regionKey)) {
        const key = `${city.lat},${city.lon}`;
        if (!citiesByKey.has(key)) citiesByKey.set(key, city);
        if (citiesByKey.size === MAX_RESULT_COUNT) return [...citiesByKey.values()];
      }
    }
  }
  return [...citiesByKey.values()];
}
