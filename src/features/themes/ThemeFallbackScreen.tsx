import { router } from "expo-router";
import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Screen } from "../../ui/Screen";
import type { ThemeData } from "./useThemeData";

const text = strings.themes;

/** Stands in for a theme's screen while it loads, when loading fails, or when it has no theme. */
export function ThemeFallbackScreen(props: { title: string; themeData: ThemeData }): ReactElement {
  const { data, isError, refetch } = props.themeData;
  return (
    <Screen title={props.title}>
      {!data && (isError ? <ErrorState onRetry={refetch} /> : <LoadingState />)}
      {data && (
        <EmptyState
          icon="palette"
          title={text.notFoundTitle}
          message={text.notFoundMessage}
          action={{ label: text.showThemes, onPress: () => router.dismissTo("/themes") }}
        />
      )}
    </Screen>
  );
}
