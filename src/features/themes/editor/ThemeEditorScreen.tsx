import { type ReactElement, useState } from "react";

import type { Theme } from "../../../domain/theme";
import { strings } from "../../../i18n";
import { createEmptyTheme } from "../themeDrafts";
import { ThemeFallbackScreen } from "../ThemeFallbackScreen";
import { useThemeData } from "../useThemeData";
import { ThemeForm } from "./ThemeForm";

/** Without `themeId` it edits a new theme. */
export function ThemeEditorScreen({ themeId }: { themeId?: string }): ReactElement {
  const themeData = useThemeData();
  const storedEntry = themeData.data?.entries.find(({ theme }) => theme.id === themeId);
  // Kept from the first load, so that the form stays on screen while a deleted theme closes.
  const [initialTheme, setInitialTheme] = useState<Theme | undefined>(() =>
    themeId === undefined ? createEmptyTheme() : undefined,
  );
  if (!initialTheme && storedEntry) setInitialTheme(storedEntry.theme);

  const title = themeId === undefined ? strings.themes.newTheme : strings.themes.editor.title;
  if (!initialTheme || !themeData.data) {
    return <ThemeFallbackScreen title={title} themeData={themeData} />;
  }
  return (
    <ThemeForm
      title={title}
      initialTheme={initialTheme}
      storedEntry={storedEntry}
      sources={themeData.data.sources}
    />
  );
}
