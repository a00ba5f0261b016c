import type { Href } from "expo-router";

import type { Theme } from "../../domain/theme";

export function getEditorHref(themeId: string): Href {
  return { pathname: "/themes/edit", params: { themeId } };
}

export function getTrialHref(themeId: string): Href {
  return { pathname: "/themes/try", params: { themeId } };
}

/** An unsaved theme travels in the route, so that trying it stores nothing. */
export function getDraftTrialHref({ name, rules }: Theme): Href {
  return { pathname: "/themes/try", params: { name: name.trim(), rules: JSON.stringify(rules) } };
}
