import { type SkImage, SkiaPictureView } from "@shopify/react-native-skia";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "../../domain/fields";
import { recordPreview } from "../../render/recordPreview";
import { useRuntime } from "../../store/StoreProvider";
import { type EffectDraft, useDraftSelector } from "./effectDraft";

interface EffectPreviewProps {
  image: SkImage;
  draft: EffectDraft;
  areEffectsShown: boolean;
}

/**
 * Fills its parent with `image` under the draft's effects. A slider reports to the JavaScript
 * thread, so the few drawing commands are recorded there, and the native view replays them on the
 * GPU. No worklet is involved.
 */
export function EffectPreview({ image, draft, areEffectsShown }: EffectPreviewProps): ReactElement {
  const { graphics } = useRuntime().services;
  const [size, setSize] = useState<Size | null>(null);
  const effects = useDraftSelector(draft, (state) =>
    areEffectsShown && !state.isComparing ? state.effects : null,
  );
  // The garbage collector frees a replaced picture: the view may still be drawing it.
  const picture = useMemo(
    () => size && recordPreview(graphics, { image, size, effects }),
    [graphics, image, size, effects],
  );

  return (
    <View
      testID="effect-preview"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={styles.frame}
    >
      {picture && <SkiaPictureView picture={picture} style={styles.canvas} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, pointerEvents: "none" },
  canvas: { flex: 1 },
});
