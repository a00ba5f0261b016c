import { roundCoordinates } from "../../domain/coordinates";
import type { Coordinates } from "../../domain/fields";
import type { Settings } from "../../domain/settings";
import { strings } from "../../i18n";
import type { Runtime } from "../../store/runtime";

export interface ManualLocation extends Coordinates {
  /** Null for typed coordinates. */
  name: string | null;
}

export function getManualLocation(settings: Settings): ManualLocation | null {
  const { manualLat: lat, manualLon: lon, manualLocationName: name } = settings;
  return lat === null || lon === null ? null : { lat, lon, name };
}

export function describeManualLocation(location: ManualLocation): string {
  return location.name ?? strings.location.coordinates(location);
}

export function setManualLocation(
  { storage }: Runtime,
  location: ManualLocation | null,
): Promise<void> {
  const coordinates = location && roundCoordinates(location);
  return storage.settings.update({
    manualLat: coordinates?.lat ?? null,
    manualLon: coordinates?.lon ?? null,
    manualLocationName: location?.name ?? null,
  });
}
