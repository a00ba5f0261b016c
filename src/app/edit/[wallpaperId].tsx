import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ImageEditorScreen } from "../../features/effects/ImageEditorScreen";

export default function ImageEditorRoute(): ReactElement {
  const { wallpaperId } = useLocalSearchParams<{ wallpaperId: string }>();
  return <ImageEditorScreen wallpaperId={wallpaperId} />;
}
