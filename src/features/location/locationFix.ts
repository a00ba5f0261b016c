import { roundCoordinates } from "../../domain/coordinates";
import type { Coordinates } from "../../domain/fields";
import { withTimeout } from "../../services/clock";
import { logFailure } from "../../services/logger";
import type { Services } from "../../services/services";
import type { Runtime } from "../../store/runtime";

const FIX_TIMEOUT_MS = 15_000;

async function readCoarseFix({ clock, locator }: Services): Promise<Coordinates | null> {
  try {
    const fix = await withTimeout(
      clock,
      "The location fix",
      FIX_TIMEOUT_MS,
      locator.getCoarseFix(),
    );
    return fix && roundCoordinates(fix);
  } catch (cause) {
    logFailure("Reading the location failed", cause);
    return null;
  }
}

/**
 * Stores a new coarse fix, or clears it without the permission. The old fix stays if the phone
 * has no new one. An unchanged value is not written, because a write makes the engine check.
 */
export async function refreshLocationFix({ services, storage }: Runtime): Promise<void> {
  const isGranted = (await services.permissions.getStatus("location")) === "granted";
  const fix = isGranted ? ((await readCoarseFix(services)) ?? storage.locationFix.get()) : null;
  const storedFix = storage.locationFix.get();
  if (fix?.lat !== storedFix?.lat || fix?.lon !== storedFix?.lon) {
    await storage.locationFix.set(fix);
  }
}
