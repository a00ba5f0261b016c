import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement } from "react";

import type { Rule } from "../../domain/theme";
import { FadingPicture } from "../../ui/FadingPicture";
import type { SourceSummary } from "../library/queries";
import { useNextWallpaperQuery } from "./queries";
import { findSource } from "./sources";

interface RulePictureProps {
  rule: Rule | undefined;
  sources: readonly SourceSummary[];
}

/** Fills its parent with the rule's next wallpaper, or the source's cover, and cross-fades. */
export function RulePicture({ rule, sources }: RulePictureProps): ReactElement | null {
  const { data: wallpaper } = useNextWallpaperQuery(
    rule ? { sourceType: rule.sourceType, sourceId: rule.sourceId, order: rule.order } : skipToken,
  );
  if (!rule || wallpaper === undefined) return null;
  const uri = wallpaper?.kind === "static" ? wallpaper.uri : wallpaper?.thumbUri;
  const picture = uri || findSource(sources, rule)?.thumbnails[0];
  return <FadingPicture source={picture} testID="rule-picture" />;
}
