import type { Coordinates } from "../../domain/fields";

export type CoordinatesError = "unreadable" | "latitudeRange" | "longitudeRange";

export type CoordinatesResult =
  | { coordinates: Coordinates; error?: undefined }
  | { coordinates?: undefined; error: CoordinatesError };

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, then optionally minutes and seconds. */
const ANGLE = String.raw`[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const SEPARATOR = "[ ,;/]";

/** Both capture a hemisphere letter and an angle for each axis. */
const LEADING_LETTERS = new RegExp(`^([NSEW]) ?(${ANGLE})${SEPARATOR}*([NSEW]) ?(${ANGLE})$`);
const TRAILING_LETTERS = new RegExp(`^(${ANGLE}) ?([NSEW])${SEPARATOR}*(${ANGLE}) ?([NSEW])$`);
const PLAIN_PAIR = new RegExp(`^(${ANGLE})${SEPARATOR}+(${ANGLE})$`);

/** The pair in a geo: URI or in a link to a map. */
const LINK_PAIR = new RegExp(`(?:^GEO:|/@|[?&](?:Q|LL|QUERY)=)(-?${NUMBER})(?:,|%2C)(-?${NUMBER})`);

/** Rewrites decimal commas as points. A comma in a word that has a point is a separator. */
function replaceDecimalCommas(text: string): string {
  return text
    .replace(/^([+-]?\d+,\d+),([+-]?\d+,\d+)$/, "$1 $2")
    .replace(/\S+/g, (word) => (word.includes(".") ? word : word.replace(/(\d),(\d)/g, "$1.$2")));
}

/** Reduces typographic variants to ASCII, and the labels "lat" and "lon" to the letters N and E. */
function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\u200b-\u200f\u202a-\u202e()[\]]/g, "")
    .replace(/[−–—]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/，/g, ", ")
    .replace(/\bLAT(?:ITUDE)?\b\s*[:=]?/, "N")
    .replace(/\b(?:LON|LNG|LONG|LONGITUDE)\b\s*[:=]?/, "E")
    .replace(/\s+/g, " ")
    .replace(/^ |[ ,;.]+$/g, "");
}

/** Returns NaN if the minutes or the seconds are 60 or more. */
function parseAngle(angle: string): number {
  const parts = angle.match(new RegExp(NUMBER, "g")) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (angle.startsWith("-") ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Returns each axis as its hemisphere letter and its angle, in the order typed. */
function splitAxes(text: string): [letter: string, angle: string][] {
  const decimalText = replaceDecimalCommas(text);
  const plain = LINK_PAIR.exec(text) ?? PLAIN_PAIR.exec(decimalText);
  const leading = LEADING_LETTERS.exec(decimalText);
  const trailing = TRAILING_LETTERS.exec(decimalText);
  const toAxis = (letter = "", angle = ""): [string, string] => [letter, angle];

  if (plain) return [toAxis("N", plain[1]), toAxis("E", plain[2])];
  if (leading) return [toAxis(leading[1], leading[2]), toAxis(leading[3], leading[4])];
  if (trailing) return [toAxis(trailing[2], trailing[1]), toAxis(trailing[4], trailing[3])];
  return [];
}

/**
 * Reads a latitude and a longitude as decimal degrees (with a point or a comma), as degrees,
 * minutes and seconds, or from a map link. Returns null for text that is no attempt at
 * coordinates, such as a city name.
 */
export function parseCoordinates(input: string): CoordinatesResult | null {
  const text = normalizeText(input);
  const axes = splitAxes(text);
  if (axes.length === 0) {
    const isAttempt = /\d/.test(text) && !/[A-Z]{2}/.test(text);
    return isAttempt || /^(HTTPS?|GEO):/.test(text) ? { error: "unreadable" } : null;
  }

  function readAxis(positiveLetter: string, negativeLetter: string): number {
    const axis = axes.find(([letter]) => letter === positiveLetter || letter === negativeLetter);
    if (!axis) return NaN;
    const degrees = parseAngle(axis[1]);
    return axis[0] === negativeLetter ? -Math.abs(degrees) : degrees;
  }

  const lat = readAxis("N", "S");
  const lon = readAxis("E", "W");
  if (Number.isNaN(lat) || Number.isNaN(lon)) return { error: "unreadable" };
  if (Math.abs(lat) > 90) return { error: "latitudeRange" };
  if (Math.abs(lon) > 180) return { error: "longitudeRange" };
  return { coordinates: { lat, lon } };
}
