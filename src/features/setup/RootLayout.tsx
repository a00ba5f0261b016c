import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { Runtime } from "../../store/runtime";
import { useForegroundTask } from "../../store/useForegroundTask";
import { usePalette } from "../../ui/palette";
import { useDownloadFailureNotice } from "../downloads/useDownloadFailureNotice";
import { usePermissionSync } from "../permissions/usePermissionSync";
import { usePurchaseSync } from "../pro/usePurchaseSync";

function runForegroundCheck({ engine }: Runtime): Promise<void> {
  return engine.handleEvent({ type: "foreground" });
}

/** The navigator, and the tasks that run while the app is open. */
export function RootLayout(): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  useForegroundTask("Foreground check", runForegroundCheck);
  usePermissionSync();
  usePurchaseSync();
  useDownloadFailureNotice();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? "none" : "default",
        contentStyle: { backgroundColor: palette.background },
      }}
    />
  );
}
