import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { Snackbar } from "./Snackbar";
import {
  type SnackbarAnchor,
  type SnackbarControls,
  SnackbarControlsContext,
  type SnackbarOptions,
  SnackbarStateContext,
} from "./snackbarContext";

const MIN_DURATION_MS = 4000;
const MIN_ACTION_DURATION_MS = 8000;
const DURATION_PER_CHARACTER_MS = 70;

function getDurationMs({ message, action }: SnackbarOptions): number {
  const minimumMs = action ? MIN_ACTION_DURATION_MS : MIN_DURATION_MS;
  return Math.max(minimumMs, message.length * DURATION_PER_CHARACTER_MS);
}

interface ProviderState {
  snackbar: SnackbarOptions | null;
  /** In mount order, so the last anchor of each kind is the topmost. */
  anchors: ReadonlyMap<string, SnackbarAnchor>;
  /** The anchors that existed when the snackbar was shown. It never covers a later sheet. */
  earlierAnchorIds: readonly string[];
}

const INITIAL_STATE: ProviderState = { snackbar: null, anchors: new Map(), earlierAnchorIds: [] };

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [{ snackbar, anchors, earlierAnchorIds }, setState] = useState(INITIAL_STATE);

  const controls = useMemo<SnackbarControls>(() => {
    function updateState(getChanges: (current: ProviderState) => Partial<ProviderState>): void {
      setState((current) => ({ ...current, ...getChanges(current) }));
    }
    return {
      showSnackbar: (options) =>
        updateState((current) => ({
          snackbar: { ...options },
          earlierAnchorIds: [...current.anchors.keys()],
        })),
      hideSnackbar: () => updateState(() => ({ snackbar: null })),
      setAnchor: (id, anchor) =>
        updateState((current) => ({ anchors: new Map(current.anchors).set(id, anchor) })),
      removeAnchor: (id) =>
        updateState((current) => ({
          anchors: new Map([...current.anchors].filter(([key]) => key !== id)),
        })),
    };
  }, []);

  useEffect(() => {
    if (!snackbar) return undefined;
    const timer = setTimeout(controls.hideSnackbar, getDurationMs(snackbar));
    return () => clearTimeout(timer);
  }, [snackbar, controls]);

  const topmostFirst = [...anchors].reverse().map(([id, anchor]) => ({ id, ...anchor }));
  const sheetId =
    topmostFirst.find(({ id, kind }) => kind === "sheet" && earlierAnchorIds.includes(id))?.id ??
    null;
  const bottomOffset = topmostFirst.find(({ kind }) => kind === "screen")?.bottomOffset ?? 0;
  const state = useMemo(() => ({ snackbar, sheetId }), [snackbar, sheetId]);

  return (
    <SnackbarControlsContext value={controls}>
      <SnackbarStateContext value={state}>
        {children}
        <Snackbar sheetId={null} bottomOffset={bottomOffset} />
      </SnackbarStateContext>
    </SnackbarControlsContext>
  );
}
