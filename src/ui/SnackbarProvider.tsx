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

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  // In mount order, so the last anchor of each kind is the topmost.
  const [anchors, setAnchors] = useState<ReadonlyMap<string, SnackbarAnchor>>(new Map());

  const controls = useMemo<SnackbarControls>(
    () => ({
      showSnackbar: (options) => setSnackbar({ ...options }),
      hideSnackbar: () => setSnackbar(null),
      setAnchor: (id, anchor) => setAnchors((current) => new Map(current).set(id, anchor)),
      removeAnchor: (id) =>
        setAnchors((current) => new Map([...current].filter(([key]) => key !== id))),
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) return undefined;
    const timer = setTimeout(controls.hideSnackbar, getDurationMs(snackbar));
    return () => clearTimeout(timer);
  }, [snackbar, controls]);

  const topmostFirst = [...anchors].reverse().map(([id, anchor]) => ({ id, ...anchor }));
  const sheetId = topmostFirst.find(({ kind }) => kind === "sheet")?.id ?? null;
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
