import { useEffect } from "react";

import { logFailure } from "../../services/logger";
import { useRuntime } from "../../store/StoreProvider";
import { useForegroundTask } from "../../store/useForegroundTask";
import { restorePro, revokePro } from "./purchases";

/** For the root layout: picks up payments that completed, and refunds, since the last visit. */
export function usePurchaseSync(): void {
  const runtime = useRuntime();
  useEffect(
    () =>
      runtime.services.billing.onRevoked(() => {
        revokePro(runtime).catch((cause: unknown) => logFailure("Revoking Pro failed", cause));
      }),
    [runtime],
  );
  useForegroundTask("The purchase sync", restorePro);
}
