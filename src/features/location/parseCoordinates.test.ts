import { parseCoordinates } from "./parseCoordinates";

describe("parseCoordinates", () => {
  test.each([
    ["48.86, 2.35", 48.86, 2.35],
    ["48.86,2.35", 48.86, 2.35],
    ["  48.86\t2.35\n", 48.86, 2.35],
    ["48,86 2,35", 48.86, 2.35],
    ["48,86; 2,35", 48.86, 2.35],
    ["48,86, 2,35", 48.86, 2.35],
    ["48,86,2,35", 48.86, 2.35],
    ["48,86;2,35", 48.86, 2.35],
    ["48,86 2.35", 48.86, 2.35],
    ["48, 2", 48, 2],
    ["0 0", 0, 0],
    ["(−33.87, +151.21)", -33.87, 151.21],
    ["\u200e40.71°\u00a0N, 74.01°\u00a0W", 40.71, -74.01],
    ["33.87s 151.21e", -33.87, 151.21],
    ["N 48.86 E 2.35", 48.86, 2.35],
    ["2.35 E, 48.86 N", 48.86, 2.35],
    ["Latitude: -33.87, Longitude: 151.21", -33.87, 151.21],
    ["lng=2.35 lat=48.86", 48.86, 2.35],
    [`48°51'36"N 2°21'00"E`, 48.86, 2.35],
    ["48° 51′ 36″ N, 2° 21′ 0″ W", 48.86, -2.35],
    ["N48°51,6' E2°21'", 48.86, 2.35],
    ["-0°30', 10°", -0.5, 10],
    ["geo:48.86,2.35?z=12", 48.86, 2.35],
    ["https://maps.example/place/Paris/@48.86,-2.35,12z", 48.86, -2.35],
    ["https://maps.example/?q=48.86%2C2.35", 48.86, 2.35],
  ])("reads %j", (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({
      coordinates: { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) },
    });
  });

  test.each([
    ["48.86", "unreadable"],
    ["48,86", "unreadable"],
    ["48,86,2", "unreadable"],
    ["48.86 N 2.35 S", "unreadable"],
    ["48°61'N 2°21'E", "unreadable"],
    ["https://maps.example/short-link", "unreadable"],
    ["151.21, -33.87", "latitudeRange"],
    ["48.86, 182", "longitudeRange"],
  ])("refuses %j as %s", (text, error) => {
    expect(parseCoordinates(text)).toEqual({ error });
  });

  test.each(["", "Paris", "Long Beach", "Paris 15", "6th of October"])(
    "leaves %j to the city search",
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});
