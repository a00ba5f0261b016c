import { createContext } from "react";
import type { UiComponents } from "../services/components";
import { useRequiredContext } from "./useRequiredContext";

export const UiComponentsContext = createContext<UiComponents | null>(null);

/** The components that the entry point injects. */
export function useUiComponents(): UiComponents {
  return useRequiredContext(UiComponentsContext);
}
