import { strings } from "../../i18n";

type GuideName = keyof typeof strings.permissions.batteryGuides;

/** Brands that share a system share a guide. */
const GUIDE_PATTERNS: readonly [RegExp, GuideName][] = [
  [/samsung/i, "samsung"],
  [/xiaomi|redmi|poco/i, "xiaomi"],
  [/huawei|honor/i, "huawei"],
  [/oneplus|oppo|realme/i, "onePlus"],
];

/** The steps that stop this manufacturer's battery saver from holding Wallvane back. */
export function getBatteryGuide(manufacturer: string | null): { title: string; steps: string[] } {
  const match = GUIDE_PATTERNS.find(([pattern]) => pattern.test(manufacturer ?? ""));
  return strings.permissions.batteryGuides[match?.[1] ?? "android"];
}
