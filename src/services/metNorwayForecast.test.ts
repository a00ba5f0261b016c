import { getWeatherState, parseForecast } from "./metNorwayForecast";

describe("getWeatherState", () => {
  test.each([
    ["clearsky_day", "clear"],
    ["fair_polartwilight", "clear"],
    ["partlycloudy_night", "cloudy"],
    ["cloudy", "cloudy"],
    ["fog", "fog"],
    ["lightrainshowers_day", "rain"],
    ["heavysleet", "snow"],
    ["snowshowers_night", "snow"],
    ["heavyrainandthunder", "storm"],
    ["lightssleetshowersandthunder_day", "storm"],
    ["lightssnowshowersandthunder_night", "storm"],
    ["sandstorm", null],
  ])("maps %s to %s", (symbolCode, expected) => {
    expect(getWeatherState(symbolCode)).toBe(expected);
  });
});

describe("parseForecast", () => {
  const rain = { summary: { symbol_code: "rain" } };
  const fog = { summary: { symbol_code: "fog" } };

  function listStates(periods: object): string[] {
    const data = { instant: { details: { air_temperature: 4 } }, ...periods };
    const body = { properties: { timeseries: [{ time: "2027-05-03T08:00:00Z", data }] } };
    return parseForecast(JSON.stringify(body)).map((entry) => entry.weatherState);
  }

  test("prefers the 1-hour symbol", () => {
    expect(listStates({ next_1_hours: rain, next_6_hours: fog })).toEqual(["rain"]);
  });

  test("uses the 6-hour symbol of a later entry", () => {
    expect(listStates({ next_6_hours: fog })).toEqual(["fog"]);
  });

  test("omits the last entry, which has no symbol", () => {
    expect(listStates({})).toEqual([]);
  });
});
