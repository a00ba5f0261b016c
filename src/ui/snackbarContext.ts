import { createContext, useEffect, useId } from "react";
import { useRequiredContext } from "./useRequiredContext";

export interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A mounted screen or sheet, which decides where the snackbar is drawn. */
export interface SnackbarAnchor {
  kind: "screen" | "sheet";
  bottomOffset: number;
}

export interface SnackbarControls {
  showSnackbar: (options: SnackbarOptions) => void;
  hideSnackbar: () => void;
  setAnchor: (id: string, anchor: SnackbarAnchor) => void;
  removeAnchor: (id: string) => void;
}

export interface SnackbarState {
  snackbar: SnackbarOptions | null;
  /** The open sheet that draws the snackbar, because it covers the root view. */
  sheetId: string | null;
}

export const SnackbarControlsContext = createContext<SnackbarControls | null>(null);
export const SnackbarStateContext = createContext<SnackbarState>({ snackbar: null, sheetId: null });

/** Registers an anchor while the caller is mounted, and returns its ID. */
export function useSnackbarAnchor({ kind, bottomOffset }: SnackbarAnchor): string {
  const id = useId();
  const { setAnchor, removeAnchor } = useRequiredContext(SnackbarControlsContext);
  useEffect(() => setAnchor(id, { kind, bottomOffset }), [setAnchor, id, kind, bottomOffset]);
  useEffect(() => () => removeAnchor(id), [removeAnchor, id]);
  return id;
}

/** Keeps the snackbar `bottomOffset` dp above the bottom edge while this screen is on top. */
export function useSnackbarOffset(bottomOffset: number): void {
  useSnackbarAnchor({ kind: "screen", bottomOffset });
}
