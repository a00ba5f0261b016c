import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DetailScreen } from "../../features/detail/DetailScreen";

export default function DetailRoute(): ReactElement {
  const { wallpaperId, listId } = useLocalSearchParams<{ wallpaperId: string; listId?: string }>();
  return (
    <DetailScreen key={wallpaperId} initialWallpaperId={wallpaperId} listId={listId ?? null} />
  );
}
