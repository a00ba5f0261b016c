import type { AccelerationSample } from "../../services/background";
import { containsShake, getMeanLux } from "./sensors";

/** One sample every 20 ms; "#" is 3 g and "." is 1 g. */
function createSamples(pattern: string): AccelerationSample[] {
  return pattern
    .split("")
    .map((symbol, index) => ({ atMs: index * 20, g: symbol === "#" ? 3 : 1 }));
}

describe("containsShake", () => {
  it("adds up short peaks within one second", () => {
    expect(containsShake(createSamples("##...".repeat(5)))).toBe(true);
  });

  it("rejects 180 ms in total", () => {
    expect(containsShake(createSamples("###...".repeat(3)))).toBe(false);
  });

  it("rejects peaks that are spread over more than one second", () => {
    expect(containsShake(createSamples(`##${".".repeat(18)}`.repeat(5)))).toBe(false);
  });
});

describe("getMeanLux", () => {
  it("weights the last 3 s by duration", () => {
    const samples = [
      { atMs: 0, lux: 100, isCovered: false },
      { atMs: 9_000, lux: 400, isCovered: false },
    ];
    expect(getMeanLux(samples, 10_000)).toBe(200);
  });

  it("has no value for a covered sensor", () => {
    expect(getMeanLux([{ atMs: 0, lux: 0, isCovered: true }], 3_000)).toBeNull();
  });
});
