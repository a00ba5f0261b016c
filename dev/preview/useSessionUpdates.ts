import { useEffect, useReducer } from "react";

import type { Session } from "./session";

/** Renders the component again after each update, since the fakes' state is mutable. */
export function useSessionUpdates(session: Session): void {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => session.onUpdate(rerender), [session]);
}
