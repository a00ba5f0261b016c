import { useRuntime } from "../../store/StoreProvider";
import { useVisitScreen } from "../../ui/useVisitScreen";

/** Returns a function that opens Purchase if Pro is locked, and resolves with whether it is owned. */
export function useRequirePro(): () => Promise<boolean> {
  const { settings } = useRuntime().storage;
  const visitScreen = useVisitScreen();
  return async () => {
    if (!settings.get().proUnlocked) await visitScreen("/purchase");
    return settings.get().proUnlocked;
  };
}
