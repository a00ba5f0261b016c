import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HiddenWallpapersScreen } from "../../features/library/HiddenWallpapersScreen";

export default function HiddenWallpapersRoute(): ReactElement {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  return <HiddenWallpapersScreen categoryId={categoryId} />;
}
