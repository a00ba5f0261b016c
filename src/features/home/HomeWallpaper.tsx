import { skipToken } from "@reduxjs/toolkit/query";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";

import { starterAssets } from "../../../assets/starter";
import type { Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import { FadingPicture } from "../../ui/FadingPicture";
import { WallpaperPicture } from "../detail/WallpaperPicture";
import { useShownImageUriQuery } from "./queries";
import type { SkipActions } from "./useSkipActions";

const text = strings.home;

const SWIPE_START_DISTANCE = 24;
const SWIPE_DISTANCE = 64;

interface HomeWallpaperProps {
  wallpaper: Wallpaper | null;
  /** Absent without an active theme. */
  skipActions?: SkipActions;
}

/** The current wallpaper, or the starter scene before the first change. A swipe skips. */
export function HomeWallpaper({ wallpaper, skipActions }: HomeWallpaperProps): ReactElement {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const { data: imageUri } = useShownImageUriQuery(
    wallpaper?.kind === "static" ? { id: wallpaper.id, uri: wallpaper.uri } : skipToken,
  );
  const swipe = Gesture.Pan()
    .enabled(skipActions !== undefined)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }) => {
      if (translationX < -SWIPE_DISTANCE) skipActions?.showNext();
      if (translationX > SWIPE_DISTANCE) skipActions?.showPrevious();
    });

  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        accessible={wallpaper !== null}
        role="img"
        aria-label={wallpaper ? text.currentWallpaper(wallpaper.title) : undefined}
        accessibilityActions={
          skipActions && [
            { name: "next", label: text.next },
            { name: "previous", label: text.previous },
          ]
        }
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "next" ? skipActions?.showNext() : skipActions?.showPrevious()
        }
        style={StyleSheet.absoluteFill}
      >
        {wallpaper && wallpaper.kind !== "static" ? (
          <WallpaperPicture wallpaper={wallpaper} isPlaying={isFocused && !isMotionReduced} />
        ) : (
          <FadingPicture source={wallpaper ? imageUri : starterAssets.dawn?.image} />
        )}
      </View>
    </GestureDetector>
  );
}
