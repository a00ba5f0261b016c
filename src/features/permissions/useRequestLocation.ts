import { strings } from "../../i18n";
import { getLocation } from "../../storage/storedValues";
import { useRuntime } from "../../store/StoreProvider";
import { useDialogs } from "../../ui/useDialogs";
import { useVisitScreen } from "../../ui/useVisitScreen";
import { requestPermission } from "./requestPermission";

/**
 * Returns a function that gets a location if none is known: from the phone, else from the city
 * search. It resolves with false if the user backs out, and true if they go on, with or without one.
 */
export function useRequestLocation(): () => Promise<boolean> {
  const runtime = useRuntime();
  const { chooseAction } = useDialogs();
  const visitScreen = useVisitScreen();
  const hasLocation = (): boolean => getLocation(runtime.storage) !== null;

  return async () => {
    if (hasLocation()) return true;
    const status = await requestPermission(runtime, "location");
    if (hasLocation()) return true;

    const text = strings.permissions.locationOffer;
    const choice = await chooseAction({
      title: text.title,
      message: status === "granted" ? text.noFixMessage : text.refusedMessage,
      actions: [
        { value: "city", icon: "location_city", ...text.chooseCity },
        { value: "skip", icon: "location_off", ...text.skip },
      ],
    });
    if (choice !== "city") return choice === "skip";
    await visitScreen("/settings/location");
    return hasLocation();
  };
}
