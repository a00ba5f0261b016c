import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ThemeEditorScreen } from "../../features/themes/editor/ThemeEditorScreen";

export default function ThemeEditorRoute(): ReactElement {
  const { themeId } = useLocalSearchParams<{ themeId?: string }>();
  return <ThemeEditorScreen key={themeId} themeId={themeId} />;
}
