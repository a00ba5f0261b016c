import { createServer, type IncomingMessage, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import { HOUR_MS, toIsoString } from "../domain/time";
import { conditionSnapshotSchema } from "../domain/weather";
import { type Clock, TimeoutError } from "./clock";
import { type ConditionSource, WeatherRefusedError } from "./conditionSource";
import { createMetNorwaySource } from "./metNorway";

const FORECAST_START_MS = Date.parse("2027-05-03T08:00:00Z");
const LAST_MODIFIED = "Mon, 03 May 2027 08:10:00 GMT";
const USER_AGENT = "Wallvane/1.0.0 test@example.com";

/** 72 hourly entries: clear in the first hour and rain afterwards, at 10 °C plus the hour. */
const BODY = JSON.stringify({
  properties: {
    timeseries: Array.from({ length: 72 }, (_, hour) => ({
      time: toIsoString(FORECAST_START_MS + hour * HOUR_MS),
      data: {
        instant: { details: { air_temperature: 10 + hour } },
        next_1_hours: { summary: { symbol_code: hour === 0 ? "clearsky_day" : "rain" } },
      },
    })),
  },
});

let nowMs: number;
let timer: { callback: () => void; delayMs: number } | undefined;
let requests: IncomingMessage[];
let handleRequest: RequestListener;

const clock: Clock = {
  now: () => nowMs,
  setTimeout(callback, delayMs) {
    timer = { callback, delayMs };
    return () => (timer = undefined);
  },
};

const server = createServer((request, response) => {
  requests.push(request);
  handleRequest(request, response);
});

function respondWith(status: number, body: string, headers: Record<string, string> = {}): void {
  handleRequest = (_, response) => response.writeHead(status, headers).end(body);
}

function createSource(userAgent: string | null = USER_AGENT): ConditionSource {
  const { port } = server.address() as AddressInfo;
  return createMetNorwaySource({ clock, baseUrl: `http://127.0.0.1:${port}/`, userAgent });
}

const getSnapshot = (previous?: Parameters<ConditionSource["getSnapshot"]>[2]) =>
  createSource().getSnapshot(48.856614, 2.352222, previous);

beforeAll(() => new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve)));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
afterEach(() => jest.restoreAllMocks());
beforeEach(() => {
  jest.spyOn(Math, "random").mockReturnValue(0);
  nowMs = FORECAST_START_MS + HOUR_MS / 2;
  requests = [];
  respondWith(200, BODY, {
    Expires: "Mon, 03 May 2027 09:00:00 GMT",
    "Last-Modified": LAST_MODIFIED,
  });
});

describe("the request", () => {
  test("has coordinates rounded to 2 decimals", async () => {
    await getSnapshot();

    expect(requests[0]?.url).toBe("/weatherapi/locationforecast/2.0/compact?lat=48.86&lon=2.35");
  });

  test("identifies the app", async () => {
    await getSnapshot();

    expect(requests[0]?.headers["user-agent"]).toBe(USER_AGENT);
  });

  test("is not sent without a contact", async () => {
    await expect(createSource(null).getSnapshot(0, 0)).rejects.toThrow(
      "EXPO_PUBLIC_WEATHER_CONTACT",
    );
    expect(requests).toEqual([]);
  });

  test("is conditional while the stored forecast covers the present", async () => {
    await getSnapshot(await getSnapshot());

    expect(requests[1]?.headers["if-modified-since"]).toBe(LAST_MODIFIED);
  });

  test("is unconditional once the stored forecast has ended", async () => {
    const previous = await getSnapshot();
    nowMs += 60 * HOUR_MS;

    await getSnapshot(previous);

    expect(requests[1]?.headers["if-modified-since"]).toBeUndefined();
  });
});

describe("a successful response", () => {
  test("becomes a valid snapshot", async () => {
    expect(conditionSnapshotSchema.parse(await getSnapshot())).toMatchObject({
      weatherState: "clear",
      tempC: 10,
      isDay: true,
      lat: 48.86,
      lon: 2.35,
      fetchedAt: "2027-05-03T08:30:00.000Z",
      expiresAt: "2027-05-03T09:00:00.000Z",
      lastModified: LAST_MODIFIED,
    });
  });

  test("expires up to 2 minutes after its Expires header", async () => {
    jest.spyOn(Math, "random").mockReturnValue(0.75);

    expect((await getSnapshot()).expiresAt).toBe("2027-05-03T09:01:30.000Z");
  });

  test("may have status 203 and no cache headers", async () => {
    respondWith(203, BODY);

    expect(await getSnapshot()).toMatchObject({ tempC: 10, expiresAt: null, lastModified: null });
  });

  test("keeps 48 hours from the entry that covers the present", async () => {
    nowMs += 2 * HOUR_MS;

    const { forecast } = await getSnapshot();

    expect(forecast[0]?.at).toBe("2027-05-03T10:00:00.000Z");
    expect(forecast.at(-1)?.at).toBe("2027-05-05T10:00:00.000Z");
  });

  test("gives its first entry to a clock that runs late", async () => {
    nowMs = FORECAST_START_MS - 1;

    expect(await getSnapshot()).toMatchObject({ tempC: 10 });
  });

  test("with status 304 takes the present from the stored forecast", async () => {
    const previous = await getSnapshot();
    nowMs += HOUR_MS;
    respondWith(304, "", { Expires: "Mon, 03 May 2027 10:00:00 GMT" });

    expect(await getSnapshot(previous)).toMatchObject({
      weatherState: "rain",
      tempC: 11,
      fetchedAt: "2027-05-03T09:30:00.000Z",
      expiresAt: "2027-05-03T10:00:00.000Z",
      lastModified: LAST_MODIFIED,
    });
  });
});

describe("a failure", () => {
  test.each([403, 429])("with status %i is a refusal", async (status) => {
    respondWith(status, "<html>Refused</html>");

    await expect(getSnapshot()).rejects.toThrow(WeatherRefusedError);
  });

  test.each([
    ["a server error", 502, "<html>Bad gateway</html>", "status 502"],
    ["an unrequested 304", 304, "", "status 304"],
    ["an HTML body", 200, "<html>Sign in to Wi-Fi</html>", "not JSON"],
    ["truncated JSON", 200, BODY.slice(0, 500), "not JSON"],
    ["JSON of another shape", 200, '{"properties":{}}', "properties.timeseries"],
    ["an empty forecast", 200, '{"properties":{"timeseries":[]}}', "no entry"],
  ])("from %s names its cause", async (_, status, body, expectedMessage) => {
    respondWith(status, body);

    await expect(getSnapshot()).rejects.toThrow(expectedMessage);
  });

  test("from no answer is a timeout of 10 s that closes the connection", async () => {
    let timeoutMs: number | undefined;
    const connectionClosed = new Promise((resolve) => {
      handleRequest = (_, response) => {
        response.on("close", resolve);
        timeoutMs = timer?.delayMs;
        timer?.callback();
      };
    });

    await expect(getSnapshot()).rejects.toThrow(TimeoutError);
    await connectionClosed;
    expect(timeoutMs).toBe(10_000);
  });
});
