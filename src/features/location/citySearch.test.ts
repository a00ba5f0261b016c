import { searchCities } from "./citySearch";

function listLabels(query: string): string[] {
  return searchCities(query).map(({ name, regionName }) => `${name}, ${regionName}`);
}

describe("searchCities", () => {
  test("returns a city with its coordinates", () => {
    expect(searchCities("Paris")[0]).toEqual({
      name: "Paris",
      regionName: "France",
      lat: 48.85,
      lon: 2.35,
    });
  });

  test.each([
    ["  SAO   paulo ", "São Paulo, Brazil"],
    ["Sa\u0303o Paulo", "São Paulo, Brazil"],
    ["tromso", "Tromsø, Norway"],
    ["lodz", "Łódź, Poland"],
    ["İSTANBUL", "Istanbul, Türkiye"],
    ["zuerich", "Zürich, Switzerland"],
    ["München", "Munich, Germany"],
    ["saint louis mo", "St. Louis, Missouri, United States"],
    ["st etienne", "Saint-Étienne, France"],
    ["xi'an", "Xi’an, China"],
    ["longyear", "Longyearbyen, Svalbard & Jan Mayen"],
    ["Paris, Texas", "Paris, Texas, United States"],
    ["portland me", "Portland, Maine, United States"],
    ["Washington, D.C.", "Washington, D.C., District of Columbia, United States"],
    ["london canada", "London, Canada"],
    ["New York, NY, USA", "New York City, New York, United States"],
  ])("ranks the expected city first for %j", (query, expected) => {
    expect(listLabels(query)[0]).toBe(expected);
  });

  test("ranks a whole name above a larger city that contains the word", () => {
    const labels = listLabels("york");

    expect(labels[0]).toBe("York, United Kingdom");
    expect(labels).toContain("New York City, New York, United States");
  });

  test("lists a city once when several of its spellings match", () => {
    expect(listLabels("mil").filter((label) => label === "Milan, Italy")).toHaveLength(1);
  });

  test("returns at most 20 cities", () => {
    expect(searchCities("s")).toHaveLength(20);
  });

  test.each(["", " ,.", ".*", "zzzzqx", "paris atlantis"])("finds nothing for %j", (query) => {
    expect(searchCities(query)).toEqual([]);
  });
});
