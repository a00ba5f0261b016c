import { skipToken } from "@reduxjs/toolkit/query";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Rule } from "../../domain/theme";
import type { SourceSummary } from "../library/queries";
import { useNextWallpaperQuery } from "./queries";
import { findSource } from "./sources";

const CROSS_FADE_DURATION_MS = 350;

interface RulePictureProps {
  rule: Rule | undefined;
  sources: readonly SourceSummary[];
}

/** Fills its parent with the rule's next wallpaper, or the source's cover, and cross-fades. */
export function RulePicture({ rule, sources }: RulePictureProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const { data: wallpaper } = useNextWallpaperQuery(
    rule ? { sourceType: rule.sourceType, sourceId: rule.sourceId, order: rule.order } : skipToken,
  );
  if (!rule || wallpaper === undefined) return null;
  const uri = wallpaper?.kind === "static" ? wallpaper.uri : wallpaper?.thumbUri;
  const picture = uri || findSource(sources, rule)?.thumbnails[0];
  // An Image without a source would keep showing the previous picture.
  if (!picture) return null;
  return (
    <Image
      source={picture}
      accessibilityLabel=""
      contentFit="cover"
      transition={isMotionReduced ? 0 : CROSS_FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
      testID="rule-picture"
    />
  );
}
