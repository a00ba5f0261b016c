import { type ReactElement, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { strings } from "../../i18n";
import { playHaptic } from "../../ui/haptics";
import { IconButton } from "../../ui/IconButton";
import { sizes } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { WallpaperScreen, type WallpaperScreenProps } from "../../ui/WallpaperScreen";
import { PhoneMockup } from "./PhoneMockup";

const HOLD_DURATION_MS = 300;
/** How far the finger may drift during the hold. */
const HOLD_MAX_DISTANCE = 120;

/**
 * A WallpaperScreen that replaces its controls with the phone mockup while the picture is held.
 * A header button shows the same mockup until the next tap.
 */
export function PictureScreen({
  background,
  actions,
  ...screenProps
}: WallpaperScreenProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const [isPinned, setIsPinned] = useState(false);
  const isMockupShown = isHeld || isPinned;

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(HOLD_MAX_DISTANCE)
    .onStart(() => {
      playHaptic("longPress");
      setIsHeld(true);
    })
    .onFinalize(() => setIsHeld(false));

  return (
    <>
      <WallpaperScreen
        {...screenProps}
        areControlsHidden={isMockupShown}
        background={
          <GestureDetector gesture={hold}>
            <View collapsable={false} style={styles.fill}>
              {background}
              {isMockupShown && <PhoneMockup />}
            </View>
          </GestureDetector>
        }
        actions={
          <>
            <IconButton
              variant="round"
              size={sizes.touchTarget}
              icon="visibility"
              label={strings.detail.mockup.show}
              onPress={() => setIsPinned(true)}
            />
            {actions}
          </>
        }
      />
      {isPinned && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={() => setIsPinned(false)}
        >
          <Touchable
            aria-label={strings.detail.mockup.hide}
            onPress={() => setIsPinned(false)}
            style={styles.fill}
          />
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
